import { useCallback } from "react";
import { useSession } from "../useSession";
import { useResultToast } from "./useResultToast";

// The row itself confirms these, and a toast would cover the row below it.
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
