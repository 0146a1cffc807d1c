import { StyleSheet, View } from "react-native";
import { MAX_URGENCY } from "../../constants/signals";
import { radius } from "../../constants/theme";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { createStylesHook, useSignalColor } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import Panel from "../common/Panel";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import StatusBadge from "./StatusBadge";
import WaitTimer from "./WaitTimer";

const LONG_ROOM_NAME_LENGTH = 24;

/**
 * What is ready, where, and for how long. `labels` comes from `getRequestLabels`; `summary` is the line
 * below the room, and `children` are the buttons.
 */
const RequestCard = ({ request, labels, summary, onPress, children }) => {
  const styles = useStyles();
  const signalColor = useSignalColor(labels.signalColor);
  const lineStyle = useIsStackedLayout() ? styles.stackedLine : styles.line;
  const isRoomNameLong = labels.roomName.length > LONG_ROOM_NAME_LENGTH;
  const isUrgent = request.urgency === MAX_URGENCY && request.status === "waiting";

  const fields = (
    <>
      <View style={lineStyle}>
        <View style={styles.signal}>
          <Icon name={labels.signalIcon} size={18} color={signalColor} />
          <ThemedText variant="heading" color={signalColor} style={styles.shrinkingText}>
            {labels.signalLabel}
          </ThemedText>
        </View>
        <WaitTimer request={request} />
      </View>
      <View style={isRoomNameLong ? styles.stackedLine : lineStyle}>
        <View style={styles.room}>
          <ThemedText variant={isRoomNameLong ? "title" : "display"} style={styles.shrinkingText}>
            {labels.roomName}
          </ThemedText>
          {Boolean(labels.locationHint) && (
            <ThemedText color="mutedText" style={styles.shrinkingText}>
              {labels.locationHint}
            </ThemedText>
          )}
        </View>
        <StatusBadge request={request} />
      </View>
      <ThemedText color="mutedText">{summary}</ThemedText>
      {Boolean(request.note) && <ThemedText style={styles.note}>{request.note}</ThemedText>}
    </>
  );

  return (
    <Panel style={[styles.card, isUrgent && styles.urgentCard]}>
      <View style={[styles.stripe, { backgroundColor: signalColor }]} />
      {onPress ? (
        <Touchable accessibilityHint="Opens the request" onPress={onPress} style={styles.fields}>
          {fields}
        </Touchable>
      ) : (
        <View style={styles.fields}>{fields}</View>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </Panel>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { paddingLeft: 4 },
    urgentCard: { backgroundColor: colors.surfaceUrgent },
    stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
    fields: { gap: 2, padding: 12 },
    line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
    stackedLine: { alignItems: "flex-start", gap: 2 },
    signal: { maxWidth: "100%", flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
    room: {
      maxWidth: "100%",
      flexShrink: 1,
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "baseline",
      columnGap: 8,
    },
    shrinkingText: { flexShrink: 1, maxWidth: "100%" },
    note: {
      marginTop: 4,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: radius.control,
      backgroundColor: colors.background,
    },
    actions: { paddingHorizontal: 12, paddingBottom: 12 },
  }),
);

export default RequestCard;
