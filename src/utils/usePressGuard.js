import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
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
export const usePressGuard = ({ style, children, ...options }) => {
  const isPressBlocked = useIsPressBlocked(options);
  return {
    "aria-disabled": isPressBlocked,
    // Android would otherwise flatten the view when it stops blocking, and reattach its children.
    collapsable: false,
    style: [style, isPressBlocked && styles.blocking],
    children: (
      <>
        {children}
        {isPressBlocked && <View style={styles.overlay} />}
      </>
    ),
  };
};

const styles = StyleSheet.create({
  blocking: {
    opacity: BLOCKED_OPACITY,
    // In a browser, "box-only" restyles every descendant but does not block all of them. `overlay` does.
    pointerEvents: Platform.select({ native: "box-only" }),
  },
  overlay: { position: "absolute", inset: 0, zIndex: 2, pointerEvents: "auto" },
});
