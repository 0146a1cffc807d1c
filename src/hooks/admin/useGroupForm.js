import { useController } from "react-hook-form";
import { z } from "zod";
import { createGroup, deleteGroup, listGroups, updateGroup } from "../../services/groupService";
import { createNameSchema } from "../../utils/validation";
import { useDirectory, useSession } from "../useSession";
import { useCatalogForm } from "./useCatalogForm";

// `memberChanges` maps a member's id to true (added) or false (removed). It is applied to the group's latest
// members, so that it keeps what another admin changed while the form was open.
const groupSchema = z.object({
  name: createNameSchema("Enter the group’s name"),
  memberChanges: z.record(z.string(), z.boolean()),
});

const applyMemberChanges = (group, memberChanges) => {
  const memberIds = new Set([...(group?.memberIds ?? []), ...Object.keys(memberChanges)]);
  return [...memberIds].filter((memberId) => memberChanges[memberId] !== false);
};

export const useGroupForm = (groupId) => {
  const { httpClient } = useSession();

  const getBody = async ({ memberChanges, ...fields }, cachedGroup) => {
    if (!memberChanges) return fields;
    // The server replaces the whole list, and the cache can be a poll interval behind it.
    const latestGroup = groupId && (await listGroups(httpClient)).find(({ id }) => id === groupId);
    return { ...fields, memberIds: applyMemberChanges(latestGroup ?? cachedGroup, memberChanges) };
  };

  const groupForm = useCatalogForm({
    item: useDirectory().groupsById[groupId],
    schema: groupSchema,
    getValues: (group) => ({ name: group?.name ?? "", memberChanges: {} }),
    getBody,
    createItem: createGroup,
    updateItem: updateGroup,
    deleteItem: deleteGroup,
  });
  const { field } = useController({ control: groupForm.control, name: "memberChanges" });
  const selectedIds = new Set(applyMemberChanges(groupForm.lastKnownItem, field.value));

  const toggleMember = (memberId) => {
    const isSavedMember = groupForm.lastKnownItem?.memberIds.includes(memberId) ?? false;
    const memberChanges = { ...field.value, [memberId]: !selectedIds.has(memberId) };
    if (memberChanges[memberId] === isSavedMember) delete memberChanges[memberId];
    field.onChange(memberChanges);
  };

  return { ...groupForm, selectedIds, toggleMember };
};
