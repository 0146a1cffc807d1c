import { getRejectionLabels } from "../../domain/rejectionLabels";
import { useToastRejection } from "../alerts/useToastRejection";
import { useDirectory, useSession } from "../useSession";

/** Returns the toast of the oldest unreported rejection, or null. Its dismissal marks it as reported. */
export const useRejectionToast = () => {
  const session = useSession();
  const directory = useDirectory();
  const result = useToastRejection();
  if (!result) return null;

  const { title, reason } = getRejectionLabels(result, directory);
  return {
    id: result.clientId,
    message: reason,
    detail: title,
    onDismiss: () => session.markResultReported(result.clientId),
  };
};
