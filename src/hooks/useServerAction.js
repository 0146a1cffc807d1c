import { getErrorMessage } from "../domain/errorMessages";
import { useConfirm } from "./useConfirm";
import { useServerMutation } from "./useServerMutation";
import { useToast } from "./useToast";

/**
 * For a change that needs a connection and has no form. `runAction` shows the optional `confirmation`, awaits
 * `callServer(httpClient)`, and shows the message that it resolves to, or its error, as a toast.
 */
export const useServerAction = () => {
  const confirmAction = useConfirm();
  const showToast = useToast();

  const { mutate, isPending } = useServerMutation((httpClient, callServer) => callServer(httpClient), {
    onSuccess: (message) => message && showToast({ message }),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });

  const runAction = async ({ confirmation, callServer, onSuccess }) => {
    if (isPending || (confirmation && !(await confirmAction(confirmation)))) return;
    mutate(callServer, { onSuccess });
  };

  return { runAction, isRunning: isPending };
};
