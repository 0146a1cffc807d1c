import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useRuntime } from "../../hooks/useRuntime";

/** Android's `ViewConfiguration.getDoubleTapTimeout()`: from the end of one tap to the start of the next. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Blocks touches just after it mounts, so that the second half of a double tap presses none of `children`. */
const DoubleTapGuard = ({ style, children }) => {
  const { scheduler } = useRuntime().adapters;
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => scheduler.schedule(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS), [scheduler]);

  return (
    // Without `collapsable`, Android would flatten the view when it stops blocking, and reattach `children`.
    <View collapsable={false} style={[style, isBlocking && styles.blocking]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  blocking: { pointerEvents: "box-only" },
});

export default DoubleTapGuard;
