import { StyleSheet } from "react-native";
import { getWaitMs, getWaitSeverity } from "../../../src/domain/lateness";
import { formatWaitTime } from "../../../src/utils/time";
import { useClock } from "../hooks/useClock";
import WatchText from "./WatchText";

const SEVERITY_COLORS = { normal: "text", warning: "warning", critical: "error" };

const WatchTimer = ({ row }) => {
  const waitMs = getWaitMs(row, useClock().serverTime);
  const color = SEVERITY_COLORS[getWaitSeverity(row.status, waitMs)];
  return (
    <WatchText role="timer" variant="label" color={color} style={styles.timer}>
      {formatWaitTime(waitMs)}
    </WatchText>
  );
};

const styles = StyleSheet.create({
  timer: { flexShrink: 0, fontVariant: ["tabular-nums"] },
});

export default WatchTimer;
