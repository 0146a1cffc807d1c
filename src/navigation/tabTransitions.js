import { Easing } from "react-native";

const TRANSITION_SPEC = { animation: "timing", config: { duration: 220, easing: Easing.out(Easing.cubic) } };

/** Returns the tab options for a slide across `screenWidth`, or for a fade when motion is reduced. */
export const createTabTransition = ({ isMotionReduced, screenWidth }) => ({
  transitionSpec: TRANSITION_SPEC,
  // `progress` is 0 for the current tab, and -1 or 1 for a tab before or after it. Both properties are
  // always set, because a natively driven value would otherwise not be reset when `isMotionReduced` changes.
  sceneStyleInterpolator: ({ current: { progress } }) => {
    const interpolate = (outputRange) => progress.interpolate({ inputRange: [-1, 0, 1], outputRange });
    const distance = isMotionReduced ? 0 : screenWidth;
    return {
      sceneStyle: {
        opacity: interpolate(isMotionReduced ? [0, 1, 0] : [1, 1, 1]),
        transform: [{ translateX: interpolate([-distance, 0, distance]) }],
      },
    };
  },
});
