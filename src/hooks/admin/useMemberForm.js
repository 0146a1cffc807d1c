import { z } from "zod";
import { canAccessAccount } from "../../domain/memberAdministration";
import { createNameSchema, emailSchema } from "../../domain/validation";
import { updateMember } from "../../services/memberService";
import { useEditForm } from "../useEditForm";
import { useSession } from "../useSession";
import { useRemovalConfirmation } from "./useRemovalConfirmation";

// A room's computer has no `email`.
const memberSchema = z.looseObject({
  displayName: createNameSchema("Enter a name"),
  email: emailSchema.nullable(),
});

const SELF_DEMOTION_CONFIRMATION = {
  title: "Stop being an admin?",
  message: "Only another admin can make you one again.",
  confirmLabel: "Change my role",
  isDestructive: true,
};

const createDemotionConfirmation = (displayName) => ({
  title: `Remove ${displayName} as an admin?`,
  message: "They’ll no longer manage the office.",
  confirmLabel: "Change their role",
  isDestructive: true,
});

export const useMemberForm = (member) => {
  const { id, displayName, email, role, isProvider } = member;
  const adminId = useSession().memberId;
  const confirmRemoval = useRemovalConfirmation(member);
  const editForm = useEditForm({
    schema: memberSchema,
    savedValues: { displayName, email, role, isProvider },
    saveValues: (httpClient, { changes }) => updateMember(httpClient, id, changes),
    getSuccessMessage: (values) => `Saved ${values.displayName}`,
    getErrorField: ({ code, details }) => (code === "last_admin" ? "role" : details.field),
  });

  const submitForm = async () => {
    const isDemotion = role === "admin" && editForm.draft.role !== "admin";
    if (isDemotion) {
      const confirmation =
        id === adminId ? SELF_DEMOTION_CONFIRMATION : createDemotionConfirmation(displayName);
      const isConfirmed = await confirmRemoval(confirmation);
      if (!isConfirmed) return;
    }
    await editForm.submitForm();
  };

  return { ...editForm, submitForm, canChangeEmail: !member.roomId && canAccessAccount(adminId, member) };
};
