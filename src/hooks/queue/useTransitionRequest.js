import { useCallback } from "react";
import { useSession } from "../useSession";
import { useResultToast } from "./useResultToast";

// The card shows the result of these actions, and a toast would cover the next card.
const ACTIONS_WITHOUT_TOAST = ["ack", "claim"];

/** Returns a stable `transitionRequest(request, action, payload)` that also shows the result in a toast. */
export const useTransitionRequest = () => {
  const session = useSession();
  const showResultToast = useResultToast();

  return useCallback(
    async ({ clientId }, action, payload) => {
      const entryId = await session.transitionRequest(clientId, action, { payload });
      if (entryId !== null && !ACTIONS_WITHOUT_TOAST.includes(action)) await showResultToast(entryId);
    },
    [session, showResultToast],
  );
};
