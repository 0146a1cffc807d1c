import { useEffect, useState } from "react";
import { Animated, StyleSheet } from "react-native";
import { HAS_NATIVE_DRIVER } from "../../../src/constants/animation";
import { useIsMotionReduced } from "../hooks/useWatchClient";

const DURATION_MS = 160;
const SLIDE_DISTANCE = 32;

/** Slides its screen in when it mounts; with reduced motion it only fades. */
const ScreenTransition = ({ children }) => {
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
    <Animated.View
      testID="watch-screen"
      style={[styles.screen, { opacity: progress, transform: [{ translateX }] }]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default ScreenTransition;
