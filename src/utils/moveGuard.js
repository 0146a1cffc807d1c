import { ROW_MOVE_GUARD_MS } from "../constants/durations";

/** Tracks when the rows of one list last moved or appeared. */
export const createMoveGuard = () => {
  let trackedRows = [];
  let trackedLayoutKey;

  /**
   * @param {{ key: string, hasButtons: boolean }[]} rows From top to bottom.
   * @param layoutKey Anything that changes when the whole list shifts, such as under a banner.
   * @param {number} now
   */
  const setRows = (rows, layoutKey, now) => {
    let hasMoved = layoutKey !== trackedLayoutKey;
    trackedRows = rows.map((row, index) => {
      const previousRow = trackedRows[index];
      if (row.key !== previousRow?.key) hasMoved = true;
      const moveTime = hasMoved ? now : previousRow.moveTime;
      // Gaining or losing buttons moves only the rows below.
      if (row.hasButtons !== previousRow?.hasButtons) hasMoved = true;
      return { ...row, moveTime };
    });
    trackedLayoutKey = layoutKey;
  };

  const canPress = (key, now) => {
    const row = trackedRows.find((trackedRow) => trackedRow.key === key);
    // The absolute value keeps a clock that was set back from locking the row.
    return row !== undefined && Math.abs(now - row.moveTime) >= ROW_MOVE_GUARD_MS;
  };

  return { setRows, canPress };
};
