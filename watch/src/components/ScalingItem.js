import { useContext, useEffect, useRef, useState } from "react";
import { Animated } from "react-native";
import { useFace, useIsMotionReduced } from "../hooks/useWatchClient";
import { ScrollContext } from "./WatchLayout";

// An item's centre as a fraction of the face's height, from the bottom edge up, and its scale there.
const CENTER_POSITIONS = [1.2, 0.95, 0.7, 0.28, 0.03, -0.2];
const SCALES = [0.6, 0.76, 1, 1, 0.76, 0.6];

/** An item in `WatchLayout` that shrinks towards the narrow top and bottom of a round face. */
const ScalingItem = ({ children }) => {
  const { scrollOffset, contentRef } = useContext(ScrollContext);
  const { size, isRound } = useFace();
  const isScaled = !useIsMotionReduced() && isRound;
  const itemRef = useRef(null);
  const [top, setTop] = useState(null);
  const [height, setHeight] = useState(0);

  // Any render of the list may have moved this item.
  useEffect(() => {
    itemRef.current.measureLayout(contentRef.current, (x, y, width, measuredHeight) => {
      setTop(y);
      setHeight(measuredHeight);
    });
  });

  const createTransform = () => {
    const inputRange = CENTER_POSITIONS.map((position) => top + height / 2 - position * size);
    const interpolate = (outputRange) =>
      scrollOffset.interpolate({ inputRange, outputRange, extrapolate: "clamp" });
    // Keeps the edge that faces the middle where it is, so the gap to the next item does not grow.
    const shifts = SCALES.map(
      (scale, index) => (Math.sign(0.5 - CENTER_POSITIONS[index]) * (1 - scale) * height) / 2,
    );
    return [{ translateY: interpolate(shifts) }, { scale: interpolate(SCALES) }];
  };

  return (
    <Animated.View ref={itemRef} style={isScaled && top !== null && { transform: createTransform() }}>
      {children}
    </Animated.View>
  );
};

export default ScalingItem;
