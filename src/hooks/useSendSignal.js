import { useCallback, useMemo, useRef } from "react";
import { findDuplicateRequest, getRecentSends } from "../utils/recentSends";
import { formatRequestTitle, getMemberName } from "../utils/requestLabels";
import { useConfirm } from "./useConfirm";
import { useOwnRequests } from "./useRequests";
import { useServerMinute } from "./useServerTime";
import { useSession, useSessionState } from "./useSession";
import { useToast } from "./useToast";

const DOUBLE_TAP_INTERVAL_MS = 600;

const createDuplicateQuestion = (duplicate, { directory, member }) => {
  const senderName = duplicate.senderId === member.id ? "You" : getMemberName(duplicate.senderId, directory);
  return {
    title: "Already waiting",
    message: `${senderName} already sent ${formatRequestTitle(duplicate, directory)}, and nobody has answered yet.`,
    confirmLabel: "Send anyway",
    cancelLabel: "Don’t send",
  };
};

/** Returns a stable function that cancels a request and says so, because its row disappears. */
export const useCancelRequest = () => {
  const session = useSession();
  const showToast = useToast();
  return useCallback(
    (request) => {
      const { directory, connectionStatus } = session.store.getState();
      const title = formatRequestTitle(request, directory);
      session.transitionRequest(request.clientId, "cancel");
      showToast({
        message:
          connectionStatus === "offline"
            ? `${title} will be cancelled when you’re online`
            : `Cancelled ${title}`,
      });
    },
    [session, showToast],
  );
};

/** Returns a function that sends a draft, after a question if it is a duplicate, and resolves to whether it did. */
export const useSendSignal = () => {
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const cancelRequest = useCancelRequest();
  const lastTapTimeRef = useRef(-Infinity);

  return async (draft) => {
    const tapTime = session.getServerTime();
    if (Math.abs(tapTime - lastTapTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return false;
    lastTapTimeRef.current = tapTime;

    const state = session.store.getState();
    const duplicate = findDuplicateRequest(state.openRequests, draft);
    if (duplicate && !(await confirm(createDuplicateQuestion(duplicate, state)))) return false;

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

export const useRecentSends = () => {
  const state = useSessionState(({ sendHistory, directory, member }) => ({ sendHistory, directory, member }));
  const requests = useOwnRequests();
  const now = useServerMinute();
  return useMemo(() => getRecentSends({ ...state, requests }, now), [now, requests, state]);
};
