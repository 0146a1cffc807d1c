import { getErrorMessage } from "../utils/errorMessages";
import { useConfirm } from "./useConfirm";
import { useServerMutation } from "./useServerMutation";
import { useToast } from "./useToast";

/**
 * For a change that needs a connection and has no form. `runAction` asks the optional `question`, awaits
 * `perform(httpClient)`, and shows the message that it resolves to, or its error, as a toast.
 */
export const useServerAction = () => {
  const confirm = useConfirm();
  const showToast = useToast();

  const { mutate, isPending } = useServerMutation((httpClient, perform) => perform(httpClient), {
    onSuccess: (message) => message && showToast({ message }),
    onError: (error) => showToast({ message: getErrorMessage(error) }),
  });

  const runAction = async ({ question, perform, onSuccess }) => {
    if (isPending || (question && !(await confirm(question)))) return;
    mutate(perform, { onSuccess });
  };

  return { runAction, isRunning: isPending };
};
