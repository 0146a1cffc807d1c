import { useRef } from "react";
import { findDuplicateRequest } from "../../domain/recentSends";
import { formatRequestTitle, getMemberName } from "../../domain/requestLabels";
import { useCancelRequest } from "../queue/useCancelRequest";
import { useConfirm } from "../useConfirm";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

const DOUBLE_TAP_INTERVAL_MS = 600;

const createDuplicateConfirmation = (duplicate, { directory, member }) => {
  const senderName = duplicate.senderId === member.id ? "You" : getMemberName(duplicate.senderId, directory);
  return {
    title: "Already waiting",
    message: `${senderName} already sent ${formatRequestTitle(duplicate, directory)}, and nobody has answered yet.`,
    confirmLabel: "Send anyway",
    cancelLabel: "Don’t send",
  };
};

/** Returns a function that sends a draft, after a confirmation if it is a duplicate, and resolves to whether it did. */
export const useSendSignal = () => {
  const session = useSession();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const cancelRequest = useCancelRequest();
  const lastTapTimeRef = useRef(-Infinity);

  return async (draft) => {
    const tapTime = session.getServerTime();
    if (Math.abs(tapTime - lastTapTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return false;
    lastTapTimeRef.current = tapTime;

    const state = session.store.getState();
    const duplicate = findDuplicateRequest(state.openRequests, draft);
    if (duplicate && !(await confirmAction(createDuplicateConfirmation(duplicate, state)))) return false;

    const clientId = await session.sendSignal(draft);
    const title = formatRequestTitle(draft, state.directory);
    showToast({
      message:
        state.connectionStatus === "offline" ? `${title} will go out when you’re online` : `Sent ${title}`,
      action: { label: "Undo", onPress: () => cancelRequest({ ...draft, clientId }) },
    });
    return true;
  };
};
