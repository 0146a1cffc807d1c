import { useCallback, useLayoutEffect, useRef } from "react";
import { ROW_MOVE_GUARD_MS } from "../constants/durations";
import { getAllowedActions } from "../utils/requestRules";
import { useCurrentMember, useSession } from "./useSession";

/**
 * Returns a stable `(request, action)` handler that ignores a press on a row that has just moved or
 * appeared. `layoutKey` is anything that changes when the whole list shifts, such as under a banner.
 */
export const useGuardedTransition = (requests, layoutKey) => {
  const session = useSession();
  const member = useCurrentMember();
  const rowsRef = useRef(null);

  useLayoutEffect(() => {
    const previousRows = rowsRef.current;
    const moveTime = previousRows ? session.getServerTime() : -Infinity;
    const rows = new Map();
    // A row also moves when one above it gains or loses its buttons.
    let buttonRowCount = 0;
    requests.forEach((request, index) => {
      const position = `${layoutKey}/${index}/${buttonRowCount}`;
      const previousRow = previousRows?.get(request.clientId);
      rows.set(request.clientId, previousRow?.position === position ? previousRow : { position, moveTime });
      if (getAllowedActions(request, member).includes("done")) buttonRowCount += 1;
    });
    rowsRef.current = rows;
  }, [layoutKey, member, requests, session]);

  return useCallback(
    ({ clientId }, action) => {
      const row = rowsRef.current.get(clientId);
      // The absolute value keeps a clock that was set back from locking the row.
      if (!row || Math.abs(session.getServerTime() - row.moveTime) < ROW_MOVE_GUARD_MS) return;
      session.transitionRequest(clientId, action);
    },
    [session],
  );
};
