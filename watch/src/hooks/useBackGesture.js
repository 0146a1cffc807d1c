import { useEffect, useMemo } from "react";
import { PanResponder } from "react-native";
import { useWatchClient } from "./useWatchClient";

// In dp.
const SWIPE_START_DISTANCE = 12;
const SWIPE_END_DISTANCE = 48;

/** Calls the stable `onBack` for the back button and for a swipe to the right. Returns a view's props. */
export const useBackGesture = (onBack) => {
  const { device } = useWatchClient();

  useEffect(() => device.subscribeToBackButton(onBack), [device, onBack]);

  return useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          dx > SWIPE_START_DISTANCE && dx > 2 * Math.abs(dy),
        onPanResponderRelease: (_, { dx }) => {
          if (dx > SWIPE_END_DISTANCE) onBack();
        },
      }).panHandlers,
    [onBack],
  );
};
