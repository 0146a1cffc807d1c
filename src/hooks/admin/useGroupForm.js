import { useController } from "react-hook-form";
import { z } from "zod";
import { createNameSchema } from "../../domain/validation";
import { createGroup, deleteGroup, updateGroup } from "../../services/groupService";
import { useDirectory } from "../useSession";
import { useCatalogForm } from "./useCatalogForm";

// `memberChanges` maps a member's id to true (added) or false (removed). Only these changes are saved, which
// keeps what another admin changed while the form was mounted.
const groupSchema = z.object({
  name: createNameSchema("Enter the group’s name"),
  memberChanges: z.record(z.string(), z.boolean()),
});

const applyMemberChanges = (group, memberChanges) => {
  const memberIds = new Set([...(group?.memberIds ?? []), ...Object.keys(memberChanges)]);
  return [...memberIds].filter((memberId) => memberChanges[memberId] !== false);
};

const getCreateBody = ({ name, memberChanges }, deletedGroup) => ({
  name,
  memberIds: applyMemberChanges(deletedGroup, memberChanges),
});

const getUpdateBody = ({ name, memberChanges = {} }) => ({
  name,
  addedMemberIds: Object.keys(memberChanges).filter((memberId) => memberChanges[memberId]),
  removedMemberIds: Object.keys(memberChanges).filter((memberId) => !memberChanges[memberId]),
});

export const useGroupForm = (groupId) => {
  const groupForm = useCatalogForm({
    item: useDirectory().groupsById[groupId],
    schema: groupSchema,
    getValues: (group) => ({ name: group?.name ?? "", memberChanges: {} }),
    getCreateBody,
    getUpdateBody,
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
