import { StyleSheet, View } from "react-native";
import { radius, typography } from "../../constants/theme";
import { getLateness, getWaitMs } from "../../domain/lateness";
import { isTimed } from "../../domain/requestRules";
import { useServerTime } from "../../hooks/useServerTime";
import { useColors } from "../../hooks/useTheme";
import { formatWaitTime } from "../../utils/time";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";

const LINE_HEIGHT_RATIO = 1.3;

const APPEARANCES = {
  countdown: { color: "mutedText", icon: "timer-outline" },
  normal: { color: "text" },
  warning: { color: "warning", icon: "alarm" },
  critical: { color: "onPrimary", icon: "alarm", fill: "destructive" },
};

const BAND_APPEARANCES = {
  normal: { color: "onPrimary" },
  warning: { color: "onPrimary", icon: "alarm" },
  critical: { color: "destructive", icon: "alarm", fill: "onPrimary" },
};

const describeTimer = (request, now) => {
  if (!isTimed(request))
    return { text: formatWaitTime(getWaitMs(request, now)), phase: getLateness(request, now) };
  const remainingMs = Math.max(0, Date.parse(request.createdAt) - now);
  return { text: `in ${formatWaitTime(remainingMs)}`, phase: "countdown" };
};

/** The wait, or a timed request's countdown. It is the only part of a card that renders on each clock tick. */
const WaitTimer = ({ request, fontSize = typography.title.fontSize, isOnBand }) => {
  const colors = useColors();
  const { text, phase } = useServerTime((now) => describeTimer(request, now));
  const { color, icon, fill } = (isOnBand ? BAND_APPEARANCES : APPEARANCES)[phase];

  return (
    <View style={[styles.timer, fill && [styles.pill, { backgroundColor: colors[fill] }]]}>
      {icon && <Icon name={icon} size={fontSize - 3} color={color} />}
      <ThemedText
        role="timer"
        variant="title"
        color={color}
        style={[styles.text, { fontSize, lineHeight: LINE_HEIGHT_RATIO * fontSize }]}
      >
        {text}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  timer: { flexDirection: "row", alignItems: "center", gap: 4 },
  pill: { paddingHorizontal: 6, borderRadius: radius.control },
  text: { fontVariant: ["tabular-nums"] },
});

export default WaitTimer;
