import { z } from "zod";
import { createNameSchema } from "../../domain/validation";
import { updateMember } from "../../services/memberService";
import { useConfirm } from "../useConfirm";
import { useEditForm } from "../useEditForm";
import { useSession } from "../useSession";

const memberSchema = z.looseObject({ displayName: createNameSchema("Enter a name") });

const SELF_DEMOTION_CONFIRMATION = {
  title: "Stop being an admin?",
  message: "Only another admin can make you one again.",
  confirmLabel: "Change my role",
  isDestructive: true,
};

export const useMemberForm = ({ id, displayName, role, isProvider }) => {
  const isSelf = useSession().memberId === id;
  const confirmAction = useConfirm();
  const editForm = useEditForm({
    schema: memberSchema,
    savedValues: { displayName, role, isProvider },
    saveValues: (httpClient, { changes }) => updateMember(httpClient, id, changes),
    getSuccessMessage: (values) => `Saved ${values.displayName}`,
    getErrorField: ({ code, details }) => (code === "last_admin" ? "role" : details.field),
  });

  const submitForm = async () => {
    const isSelfDemotion = isSelf && editForm.draft.role !== "admin";
    if (!isSelfDemotion || (await confirmAction(SELF_DEMOTION_CONFIRMATION))) await editForm.submitForm();
  };

  return { ...editForm, submitForm };
};
