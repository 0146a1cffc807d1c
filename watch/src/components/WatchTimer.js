import { StyleSheet } from "react-native";
import { getLateness, getWaitMs } from "../../../src/domain/lateness";
import { formatWaitTime } from "../../../src/utils/time";
import { useClock } from "../hooks/useClock";
import WatchText from "./WatchText";

export const LATENESS_COLORS = { normal: "text", warning: "warning", critical: "error" };

const WatchTimer = ({ row }) => {
  const waitText = useClock(({ serverTime }) => formatWaitTime(getWaitMs(row, serverTime)));
  const lateness = useClock(({ serverTime }) => getLateness(row, serverTime));
  return (
    <WatchText role="timer" variant="label" color={LATENESS_COLORS[lateness]} style={styles.timer}>
      {waitText}
    </WatchText>
  );
};

const styles = StyleSheet.create({
  timer: { flexShrink: 0, fontVariant: ["tabular-nums"] },
});

export default WatchTimer;
