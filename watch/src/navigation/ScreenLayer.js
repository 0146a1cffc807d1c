import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { HAS_NATIVE_DRIVER } from "../../../src/constants/animation";
import { IsCoveredContext } from "../hooks/useIsCovered";
import { useIsMotionReduced } from "../hooks/useWatchClient";

const DURATION_MS = 160;
const SLIDE_DISTANCE = 32;

/** One screen of the stack. It slides in when it mounts, and with reduced motion only fades in. */
const ScreenLayer = ({ isCovered = false, children }) => {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));
  const translateX = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : SLIDE_DISTANCE, 0],
  });

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      inert={isCovered}
      style={[styles.layer, isCovered && styles.covered]}
    >
      <Animated.View
        testID="watch-screen"
        style={[styles.screen, { opacity: progress, transform: [{ translateX }] }]}
      >
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0 },
  covered: { opacity: 0, pointerEvents: "none" },
  screen: { flex: 1 },
});

export default ScreenLayer;
