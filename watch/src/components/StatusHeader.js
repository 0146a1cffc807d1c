import { StyleSheet, View } from "react-native";
import { AVAILABILITY_STYLES } from "../../../src/constants/availability";
import { watchColors } from "../../../src/constants/watchTheme";
import { AVAILABILITY_SUBJECT_KEY } from "../../../src/watchProtocol/constants";
import { useIsSending } from "../hooks/useWatchClient";
import TimeOfDay from "./TimeOfDay";
import WatchPressable from "./WatchPressable";
import WatchText from "./WatchText";

const PENDING_STYLE = { label: "Pending", intent: "warning" };
const UNKNOWN_STYLE = { label: "Status", intent: "neutral" };

/** Returns the `label` and the `intent` of a snapshot's `availability`. */
export const getAvailabilityStyle = ({ status, isPending }) =>
  isPending ? PENDING_STYLE : (AVAILABILITY_STYLES[status] ?? UNKNOWN_STYLE);

/**
 * The time, the list's `title` and the member's status. They form one button, which gives the small status
 * chip a full touch target without moving the first request down.
 */
const StatusHeader = ({ title, availability, onPress }) => {
  const isSending = useIsSending(AVAILABILITY_SUBJECT_KEY);
  const { label, intent } = isSending ? PENDING_STYLE : getAvailabilityStyle(availability);
  const statusLabel = `Your status: ${label}`;
  return (
    <WatchPressable
      aria-label={title ? `${title}. ${statusLabel}` : statusLabel}
      style={styles.header}
      onPress={onPress}
    >
      <TimeOfDay />
      <View style={styles.line}>
        {title && <WatchText variant="heading">{title}</WatchText>}
        <View style={[styles.chip, { backgroundColor: watchColors[`${intent}Fill`] }]}>
          <WatchText variant="chip" color={intent}>
            {label}
          </WatchText>
        </View>
      </View>
    </WatchPressable>
  );
};

const styles = StyleSheet.create({
  // The negative margins extend the touch target over the layout's top padding and gap.
  header: { marginTop: -7, marginBottom: -5, paddingTop: 7, paddingBottom: 5, gap: 2 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 5,
  },
  chip: { borderRadius: 20, paddingHorizontal: 7, paddingVertical: 2 },
});

export default StatusHeader;
