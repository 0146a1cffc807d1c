import dayjs from "dayjs";
import { createContext, useEffect, useRef, useState } from "react";
import { Animated, StyleSheet } from "react-native";
import { useClock } from "../hooks/useClock";
import { useFace, useWatchClient } from "../hooks/useWatchClient";
import WatchText from "./WatchText";

/** The scroll offset in dp, as an animated value. */
export const ScrollOffsetContext = createContext(null);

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
  const contentHeightRef = useRef(0);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const padding = isRound ? ROUND_PADDING : SQUARE_PADDING;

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
    <Animated.ScrollView
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
        useNativeDriver: true,
      })}
      onContentSizeChange={(_, height) => (contentHeightRef.current = height)}
      contentContainerStyle={[
        styles.content,
        {
          paddingHorizontal: size * padding.horizontal,
          paddingBottom: size * (isList ? padding.listBottom : BOTTOM_PADDING),
        },
      ]}
    >
      <TimeOfDay />
      {title && (
        <WatchText role="heading" variant="heading" isCentered>
          {title}
        </WatchText>
      )}
      <ScrollOffsetContext value={scrollOffset}>{children}</ScrollOffsetContext>
    </Animated.ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 5, paddingTop: 7 },
  time: { marginBottom: -3 },
});

export default WatchLayout;
