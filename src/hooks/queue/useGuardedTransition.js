import { useCallback, useLayoutEffect, useRef } from "react";
import { getAllowedActions } from "../../domain/requestActions";
import { createMoveGuard } from "../../utils/moveGuard";
import { useCurrentMember, useSession } from "../useSession";

/**
 * Returns a stable `(request, action)` handler that ignores a press on a row that has just moved or
 * appeared. `layoutKey` is as for `createMoveGuard`.
 */
export const useGuardedTransition = (requests, layoutKey) => {
  const session = useSession();
  const member = useCurrentMember();
  const guardRef = useRef(null);

  useLayoutEffect(() => {
    // The rows of the first layout have not moved.
    const moveTime = guardRef.current ? session.getServerTime() : -Infinity;
    const rows = requests.map((request) => ({
      key: request.clientId,
      hasButtons: getAllowedActions(request, member).includes("done"),
    }));
    guardRef.current ??= createMoveGuard();
    guardRef.current.setRows(rows, layoutKey, moveTime);
  }, [layoutKey, member, requests, session]);

  return useCallback(
    ({ clientId }, action) => {
      if (guardRef.current.canPress(clientId, session.getServerTime()))
        session.transitionRequest(clientId, action);
    },
    [session],
  );
};
