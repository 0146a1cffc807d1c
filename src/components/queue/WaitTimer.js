import { StyleSheet, View } from "react-native";
import { getWaitMs, getWaitSeverity } from "../../domain/lateness";
import { useServerTime } from "../../hooks/useServerTime";
import { formatWaitTime } from "../../utils/time";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";

const SEVERITY_COLORS = { normal: "text", warning: "warning", critical: "error" };

/** The only part of a row that renders on a clock tick. */
const WaitTimer = ({ request }) => {
  const { text, severity } = useServerTime((now) => {
    const waitMs = getWaitMs(request, now);
    return { text: formatWaitTime(waitMs), severity: getWaitSeverity(request.status, waitMs) };
  });
  const color = SEVERITY_COLORS[severity];

  return (
    <View style={styles.timer}>
      {severity !== "normal" && <Icon name="alarm" size={18} color={color} />}
      <ThemedText role="timer" variant="title" color={color} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  timer: { flexDirection: "row", alignItems: "center", gap: 4 },
  text: { fontVariant: ["tabular-nums"] },
});

export default WaitTimer;
