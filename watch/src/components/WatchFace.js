import { useEffect, useMemo } from "react";
import { PanResponder, StyleSheet, View } from "react-native";
import { watchColors } from "../../../src/constants/watchTheme";
import { useWatchClient } from "../hooks/useWatchClient";

// In dp.
const SWIPE_START_DISTANCE = 12;
const SWIPE_END_DISTANCE = 48;

/** The root view. It calls `onBack`, which has to be memoized, for the back button and a swipe to the right. */
const WatchFace = ({ onBack, children }) => {
  const { device } = useWatchClient();

  useEffect(() => device.subscribeToBackButton(onBack), [device, onBack]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          dx > SWIPE_START_DISTANCE && dx > 2 * Math.abs(dy),
        onPanResponderRelease: (_, { dx }) => {
          if (dx > SWIPE_END_DISTANCE) onBack();
        },
      }),
    [onBack],
  );

  return (
    <View style={styles.face} {...panHandlers}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  face: { flex: 1, overflow: "hidden", userSelect: "none", backgroundColor: watchColors.background },
});

export default WatchFace;
