import { createContext, useEffect, useRef, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { HAS_NATIVE_DRIVER } from "../../../src/constants/animation";
import { watchColors } from "../../../src/constants/watchTheme";
import { useIsCovered } from "../hooks/useIsCovered";
import { useFace, useWatchClient } from "../hooks/useWatchClient";
import TitleHeader from "./TitleHeader";

/** `scrollOffset` is an animated value in dp, and `contentRef` is the view that it scrolls. */
export const ScrollContext = createContext(null);

// Fractions of the face's size. A round face needs padding to scroll the last item out of its narrow bottom.
const ROUND_PADDING = { horizontal: 0.08, listBottom: 0.22 };
const SQUARE_PADDING = { horizontal: 0.04, listBottom: 0.06 };
const BOTTOM_PADDING = 0.09;

export const ITEM_GAP = 5;

/** The frame of every screen: `header`, then `children`, scrolled by touch and by the crown. */
const WatchLayout = ({ header = <TitleHeader />, isList, children }) => {
  const { device } = useWatchClient();
  const { size, isRound } = useFace();
  const isCovered = useIsCovered();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const contentHeightRef = useRef(0);
  const offsetRef = useRef(0);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const padding = isRound ? ROUND_PADDING : SQUARE_PADDING;
  const paddingStyle = {
    paddingHorizontal: size * padding.horizontal,
    paddingBottom: size * (isList ? padding.listBottom : BOTTOM_PADDING),
  };

  useEffect(() => {
    const listenerId = scrollOffset.addListener(({ value }) => (offsetRef.current = value));
    return () => scrollOffset.removeListener(listenerId);
  }, [scrollOffset]);

  useEffect(() => {
    if (isCovered) return undefined;
    return device.subscribeToRotation((distance) => {
      offsetRef.current = Math.max(
        0,
        Math.min(offsetRef.current + distance, contentHeightRef.current - size),
      );
      scrollViewRef.current.scrollTo({ y: offsetRef.current, animated: false });
    });
  }, [device, isCovered, size]);

  return (
    <>
      <Animated.ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
          useNativeDriver: HAS_NATIVE_DRIVER,
        })}
        onContentSizeChange={(_, height) => (contentHeightRef.current = height)}
        contentContainerStyle={styles.scrollContent}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, paddingStyle]}>
          {header}
          <ScrollContext value={{ scrollOffset, contentRef }}>{children}</ScrollContext>
        </View>
      </Animated.ScrollView>
      {isList && <View style={styles.bottomFade} />}
    </>
  );
};

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: ITEM_GAP, paddingTop: 7 },
  bottomFade: {
    position: "absolute",
    top: "100%",
    width: "100%",
    height: 40,
    pointerEvents: "none",
    boxShadow: `0 0 22px 14px ${watchColors.background}`,
  },
});

export default WatchLayout;
