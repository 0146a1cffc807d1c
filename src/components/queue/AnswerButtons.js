import { StyleSheet, View } from "react-native";
import { size } from "../../constants/theme";
import { formatAssignee, formatUnconfirmedAction } from "../../domain/requestProgress";
import { useLateness } from "../../hooks/queue/useLateness";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { useTimedSessionState } from "../../hooks/useServerTime";
import ThemedText from "../common/ThemedText";
import RequestActionButton from "./RequestActionButton";

/** The answer replaces "On my way" and Done keeps its position, so a double tap cannot finish the request. */
const AnswerButtons = ({ request }) => {
  const isStacked = useIsStackedLayout();
  const isWaiting = request.status === "waiting";
  const itemStyle = !isStacked && styles.half;
  // The tonal fill has too little contrast with the fill of a late card.
  const waitingDoneVariant = useLateness(request) === "normal" ? "successTonal" : "successOutlined";
  const answerText = useTimedSessionState(
    ({ directory, member }, now) =>
      formatUnconfirmedAction(request) ?? formatAssignee(request, directory, member.id, now),
  );

  return (
    <View style={[styles.buttons, !isStacked && styles.row]}>
      {isWaiting ? (
        <RequestActionButton request={request} action="ack" style={itemStyle} />
      ) : (
        <View style={[styles.answer, itemStyle]}>
          <ThemedText
            variant={isStacked ? "heading" : "label"}
            color={request.isUnconfirmed ? "mutedText" : "info"}
            isLive
            style={styles.answerText}
          >
            {answerText}
          </ThemedText>
        </View>
      )}
      {request.status !== "done" && (
        <RequestActionButton
          request={request}
          action="done"
          variant={isWaiting ? waitingDoneVariant : "success"}
          style={itemStyle}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  row: { flexDirection: "row", alignItems: "center" },
  half: { flex: 1 },
  // Has the height and the horizontal insets of the button that it replaces.
  answer: { minHeight: size.button, justifyContent: "center", paddingHorizontal: 5 },
  answerText: { textAlign: "center" },
});

export default AnswerButtons;
