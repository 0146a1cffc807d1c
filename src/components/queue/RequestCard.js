import { StyleSheet, View } from "react-native";
import { radius } from "../../constants/theme";
import { LATENESS_FILLS, useLateness } from "../../hooks/queue/useLateness";
import { useRequestLabels } from "../../hooks/queue/useRequests";
import { useIsCompactLayout } from "../../hooks/useLayout";
import { useSessionState } from "../../hooks/useSession";
import { createStylesHook, useColors, useSignalColor } from "../../hooks/useTheme";
import Panel from "../common/Panel";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import Addressee from "./Addressee";
import CardHeader from "./CardHeader";
import CardHeadline from "./CardHeadline";
import RequestSummary from "./RequestSummary";
import StatusBadge from "./StatusBadge";

const VIEWS_WITH_ADDRESSEE_LINE = ["sender", "office", "detail"];

/**
 * What is ready, where, for whom and for how long. `view` is a `CardView`. `labels` replaces fields of
 * `getRequestLabels`, and `children` are the buttons.
 */
const RequestCard = ({ request, view = "recipient", labels: labelOverrides, onPress, children }) => {
  const styles = useStyles();
  const colors = useColors();
  const labels = { ...useRequestLabels(request), ...labelOverrides };
  const lateness = useLateness(request);
  const fillName = LATENESS_FILLS[lateness];
  const stripeColor = useSignalColor(labels.signalColor);
  const isCompact = useIsCompactLayout() && view !== "room" && view !== "detail";
  // A patient can see a room's computer.
  const isNoteVisible = useSessionState(({ member }) => Boolean(request.note) && !member.roomId);
  const Body = onPress ? Touchable : View;

  const summary = (
    <>
      {VIEWS_WITH_ADDRESSEE_LINE.includes(view) && <Addressee request={request} />}
      <RequestSummary request={request} view={view} />
    </>
  );

  return (
    <Panel style={[styles.card, { backgroundColor: colors[fillName] }]}>
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <Body accessibilityHint={onPress && "Opens the request"} onPress={onPress} style={styles.body}>
        <CardHeader
          request={request}
          labels={labels}
          fillName={fillName}
          roomName={isCompact ? labels.roomName : null}
          isCompact={isCompact}
        />
        <View style={[styles.fields, isCompact && styles.compactFields]}>
          {isCompact ? (
            <View style={styles.compactLine}>
              <View style={styles.compactSummary}>{summary}</View>
              <StatusBadge request={request} />
            </View>
          ) : (
            <>
              <CardHeadline
                request={request}
                roomName={view === "room" ? null : labels.roomName}
                locationHint={labels.locationHint}
              />
              {summary}
            </>
          )}
          {isNoteVisible && <ThemedText style={!isCompact && styles.note}>{request.note}</ThemedText>}
        </View>
      </Body>
      {children && <View style={[styles.buttons, isCompact && styles.compactButtons]}>{children}</View>}
      {lateness === "critical" && <View style={styles.lateOutline} />}
    </Panel>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    // In a grid, a card fills the height of its row, and its buttons stay at the bottom.
    card: { flexGrow: 1 },
    body: { flexGrow: 1 },
    stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
    fields: { gap: 2, paddingTop: 2, paddingBottom: 10, paddingLeft: 16, paddingRight: 12 },
    compactFields: { paddingBottom: 4 },
    compactLine: { flexDirection: "row", alignItems: "center", gap: 8 },
    compactSummary: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 10 },
    note: {
      marginTop: 4,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: radius.control,
      backgroundColor: colors.overlayFill,
    },
    buttons: { gap: 8, paddingBottom: 12, paddingLeft: 16, paddingRight: 12 },
    compactButtons: { paddingBottom: 8 },
    // An overlay, because a border would move the content when the request becomes late.
    lateOutline: {
      position: "absolute",
      inset: 0,
      borderWidth: 2,
      borderRadius: radius.card,
      borderColor: colors.error,
      pointerEvents: "none",
    },
  }),
);

export default RequestCard;
