import { getErrorMessage } from "../../domain/errorMessages";
import { appendIssuedAccess } from "../../domain/memberAdministration";
import { getIssuedAccess } from "../../services/memberService";
import { useConfirm } from "../useConfirm";
import { useDirectory, useSession } from "../useSession";
import { useToast } from "../useToast";

/**
 * Like `useConfirm`, for the deactivation or demotion of `member`. For an admin, the dialog also names the
 * invites, codes and sessions that end.
 */
export const useRemovalConfirmation = (member) => {
  const { httpClient } = useSession();
  const directory = useDirectory();
  const confirmAction = useConfirm();
  const showToast = useToast();

  return async (confirmation) => {
    if (member.role !== "admin") return confirmAction(confirmation);
    try {
      const issuedAccess = await getIssuedAccess(httpClient, member.id);
      const message = appendIssuedAccess(confirmation.message, issuedAccess, directory);
      return confirmAction({ ...confirmation, message });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
      return false;
    }
  };
};
