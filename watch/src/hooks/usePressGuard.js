import { useLayoutEffect, useState } from "react";
import { createMoveGuard } from "../../../src/utils/moveGuard";
import { useWatchClient } from "./useWatchClient";

const SCREEN_ROW = { key: "screen" };

/**
 * Returns `guardPress(key, onPress)`, whose result ignores a press on a row that has just moved or appeared.
 * A new screen's rows count as such, so the second half of a double tap does nothing there.
 */
export const useRowPressGuard = (rows, layoutKey) => {
  const { scheduler } = useWatchClient();
  const [moveGuard] = useState(createMoveGuard);

  useLayoutEffect(() => moveGuard.setRows(rows, layoutKey, scheduler.getTime()));

  return (key, onPress) =>
    (...values) => {
      if (moveGuard.canPress(key, scheduler.getTime())) onPress(...values);
    };
};

/** The same for a screen that is not a list: returns `guardPress(onPress)`. */
export const useScreenPressGuard = (layoutKey) => {
  const guardPress = useRowPressGuard([SCREEN_ROW], layoutKey);
  return (onPress) => guardPress(SCREEN_ROW.key, onPress);
};
