import { findDuplicateRequest } from "../../domain/recentSends";
import { describeDuplicate, formatAlertTime } from "../../domain/sendLabels";
import { useResultToast } from "../queue/useResultToast";
import { useTransitionRequest } from "../queue/useTransitionRequest";
import { useConfirm } from "../useConfirm";
import { useSession } from "../useSession";

const createDuplicateConfirmation = (duplicate, state) => ({
  title: "Already waiting",
  message: describeDuplicate(duplicate, state),
  confirmLabel: "Send anyway",
  cancelLabel: "Don’t send",
});

/**
 * Returns a function that enqueues a draft, after a confirmation if it is a duplicate, and resolves to whether it
 * did. It does not wait for the server's result, which a toast reports.
 */
export const useSendSignal = () => {
  const session = useSession();
  const confirmAction = useConfirm();
  const showResultToast = useResultToast();
  const transitionRequest = useTransitionRequest();

  return async (draft) => {
    const state = session.store.getState();
    const duplicate = findDuplicateRequest(state.openRequests, draft, state.directory);
    if (duplicate && !(await confirmAction(createDuplicateConfirmation(duplicate, state)))) return false;

    const signal = state.directory.signalsById[draft.signalTypeId];
    const clientId = await session.sendSignal(draft);
    const undoAction = { label: "Undo", onPress: () => transitionRequest({ clientId }, "cancel") };
    showResultToast(clientId, undoAction, formatAlertTime(signal, session.getServerTime()));
    return true;
  };
};
