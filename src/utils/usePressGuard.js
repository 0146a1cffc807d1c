import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { PRESS_GUARD_MS } from "./pressGuard";

export const BLOCKED_OPACITY = 0.6;

/** True for `durationMs` after the component mounts, and again after each change of `positionKey`. */
export const useIsPressBlocked = ({ scheduler, positionKey, durationMs = PRESS_GUARD_MS }) => {
  const [guard, setGuard] = useState({ positionKey, isBlocking: true });
  // Set during the render, so that the commit which moves the control also blocks it.
  if (guard.positionKey !== positionKey) setGuard({ positionKey, isBlocking: true });

  useEffect(
    () => scheduler.schedule(() => setGuard({ positionKey, isBlocking: false }), durationMs),
    [durationMs, positionKey, scheduler],
  );

  return guard.isBlocking;
};

/**
 * Returns the props of a `View` that is dimmed and blocks touches while `useIsPressBlocked(options)`. A keyboard
 * or a screen reader is not blocked, because its focus follows the control.
 */
export const usePressGuard = ({ style, ...options }) => {
  const isPressBlocked = useIsPressBlocked(options);
  return {
    "aria-disabled": isPressBlocked,
    // Android would otherwise flatten the view when it stops blocking, and reattach its children.
    collapsable: false,
    style: [style, isPressBlocked && styles.blocking],
  };
};

/**
 * For a list whose rows have `keys`, from top to bottom. `positionKeys[index]` changes when that row moves or
 * changes its height. Each row passes its `onLayout` event to `recordLayout(key, event)`.
 */
export const useRowPositions = (keys) => {
  const [heightsByKey, setHeightsByKey] = useState({});

  const recordLayout = (key, { nativeEvent: { layout } }) => {
    const height = Math.round(layout.height);
    // A browser reports a height of 0 while another screen covers the list.
    if (height === 0 || height === heightsByKey[key]) return;
    setHeightsByKey((heights) => ({ ...pickKeys(heights, keys), [key]: height }));
  };

  const positionKeys = [];
  let offset = 0;
  for (const [index, key] of keys.entries()) {
    const height = heightsByKey[key] ?? 0;
    positionKeys.push(`${index}/${offset}/${height}`);
    offset += height;
  }
  return { positionKeys, heightsByKey, recordLayout };
};

const pickKeys = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

const styles = StyleSheet.create({
  blocking: { opacity: BLOCKED_OPACITY, pointerEvents: "box-only" },
});
