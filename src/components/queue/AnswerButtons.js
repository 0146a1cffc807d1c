import { StyleSheet, View } from "react-native";
import { ANSWER_LABELS } from "../../constants/answers";
import { size } from "../../constants/theme";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { useSession } from "../../hooks/useSession";
import ActionButton from "../common/ActionButton";
import ThemedText from "../common/ThemedText";

/** Done stays where it is after "On my way", so a double tap cannot finish the request. */
const AnswerButtons = ({ request, labels }) => {
  const session = useSession();
  const isStacked = useIsStackedLayout();
  const isWaiting = request.status === "waiting";
  const subject = `${labels.signalLabel}, ${labels.roomName}`;
  const itemStyle = !isStacked && styles.half;

  return (
    <View style={[styles.buttons, !isStacked && styles.row]}>
      {isWaiting ? (
        <ActionButton
          label={ANSWER_LABELS.ack}
          aria-label={`${ANSWER_LABELS.ack}: ${subject}`}
          icon="walk"
          onPress={() => session.transitionRequest(request.clientId, "ack")}
          style={itemStyle}
        />
      ) : (
        <View style={[styles.assignee, itemStyle]}>
          <ThemedText
            variant={isStacked ? "heading" : "label"}
            color="info"
            isLive
            style={styles.assigneeText}
          >
            {labels.assigneeText}
          </ThemedText>
        </View>
      )}
      <ActionButton
        label={ANSWER_LABELS.done}
        aria-label={`${ANSWER_LABELS.done}: ${subject}`}
        icon="checkmark"
        variant={isWaiting ? "successTonal" : "success"}
        onPress={() => session.transitionRequest(request.clientId, "done")}
        style={itemStyle}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  row: { flexDirection: "row", alignItems: "center" },
  half: { flex: 1 },
  // As high as the button that it replaces.
  assignee: { minHeight: size.button, justifyContent: "center", paddingHorizontal: 6, paddingVertical: 8 },
  assigneeText: { textAlign: "center" },
});

export default AnswerButtons;
