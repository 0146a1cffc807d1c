import dayjs from "dayjs";
import { createContext, useEffect, useRef, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { HAS_NATIVE_DRIVER } from "../../../src/constants/animation";
import { watchColors } from "../../../src/constants/watchTheme";
import { useClock } from "../hooks/useClock";
import { useFace, useWatchClient } from "../hooks/useWatchClient";
import WatchText from "./WatchText";

/** `scrollOffset` is an animated value in dp, and `contentRef` is the view that it scrolls. */
export const ScrollContext = createContext(null);

// Fractions of the face's size. A round face needs room to scroll the last item out of its narrow bottom.
const ROUND_PADDING = { horizontal: 0.08, listBottom: 0.22 };
const SQUARE_PADDING = { horizontal: 0.04, listBottom: 0.06 };
const BOTTOM_PADDING = 0.09;

const TimeOfDay = () => (
  <WatchText color="mutedText" isCentered style={styles.time}>
    {dayjs(useClock().watchTime).format("h:mm")}
  </WatchText>
);

/** The frame of every screen: the time, then `children`, scrolled by touch and by the crown. */
const WatchLayout = ({ title, isList, children }) => {
  const { device } = useWatchClient();
  const { size, isRound } = useFace();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const contentHeightRef = useRef(0);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const padding = isRound ? ROUND_PADDING : SQUARE_PADDING;
  const paddingStyle = {
    paddingHorizontal: size * padding.horizontal,
    paddingBottom: size * (isList ? padding.listBottom : BOTTOM_PADDING),
  };

  useEffect(() => {
    let offset = 0;
    const listenerId = scrollOffset.addListener(({ value }) => (offset = value));
    const unsubscribe = device.subscribeToRotation((distance) => {
      offset = Math.max(0, Math.min(offset + distance, contentHeightRef.current - size));
      scrollViewRef.current.scrollTo({ y: offset, animated: false });
    });
    return () => {
      unsubscribe();
      scrollOffset.removeListener(listenerId);
    };
  }, [device, scrollOffset, size]);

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
          <TimeOfDay />
          {title && (
            <WatchText role="heading" variant="heading" isCentered>
              {title}
            </WatchText>
          )}
          <ScrollContext value={{ scrollOffset, contentRef }}>{children}</ScrollContext>
        </View>
      </Animated.ScrollView>
      {isList && <View style={styles.bottomFade} />}
    </>
  );
};

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 5, paddingTop: 7 },
  bottomFade: {
    position: "absolute",
    top: "100%",
    width: "100%",
    height: 40,
    pointerEvents: "none",
    boxShadow: `0 0 22px 14px ${watchColors.background}`,
  },
  time: { marginBottom: -3 },
});

export default WatchLayout;
