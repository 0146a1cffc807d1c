import { updateMember } from "../../services/memberService";
import { useServerAction } from "../useServerAction";
import { useSession } from "../useSession";
import { useRemovalConfirmation } from "./useRemovalConfirmation";

const getDeactivationMessage = (member, isSelf) => {
  if (member.roomId) return "The room’s computer is signed out now. Signals that it sent stay in the queue.";
  return isSelf
    ? "You’ll be signed out everywhere, and only another admin can reactivate you. Requests you’re on the way to go back to Waiting, and those sent only to you go to your office’s providers."
    : "They’ll be signed out everywhere. Requests they’re on the way to go back to Waiting, and those sent only to them go to your office’s providers. You can reactivate them later.";
};

/** The changes to `member` that take effect at once, without the form's Save button. */
export const useMemberActions = (member, { onDeactivated, onReactivated }) => {
  const isSelf = useSession().memberId === member.id;
  const { runAction, isRunning } = useServerAction();
  const confirmRemoval = useRemovalConfirmation(member);
  const { displayName } = member;

  const applyChanges = (changes, message, onSuccess) =>
    runAction({
      onSuccess,
      callServer: async (httpClient) => {
        await updateMember(httpClient, member.id, changes);
        return message;
      },
    });

  const deactivateMember = async () => {
    const isConfirmed = await confirmRemoval({
      title: `Deactivate ${displayName}?`,
      message: getDeactivationMessage(member, isSelf),
      confirmLabel: "Deactivate",
      isDestructive: true,
    });
    if (isConfirmed) applyChanges({ active: false }, `Deactivated ${displayName}`, onDeactivated);
  };

  return {
    isRunning,
    deactivateMember,
    reactivateMember: () => applyChanges({ active: true }, `Reactivated ${displayName}`, onReactivated),
    startOffDuty: (offDutyUntil) => applyChanges({ offDutyUntil }, `${displayName} is off duty`),
    endOffDuty: () => applyChanges({ offDutyUntil: null }, `${displayName} is back on duty`),
  };
};
