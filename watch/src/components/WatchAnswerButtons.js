import { StyleSheet } from "react-native";
import { ANSWER_LABELS } from "../../../src/constants/answers";
import { useIsSending } from "../hooks/useWatchClient";
import ButtonPair from "./ButtonPair";
import PillButton from "./PillButton";
import WatchText from "./WatchText";

/** The answer takes the position of "On my way" and Done stays, so a double tap cannot finish the request. */
const WatchAnswerButtons = ({ row, onAction }) => {
  const isSending = useIsSending(row.clientId);
  const isPending = isSending || row.isPending;
  const subject = `${row.signalLabel}, ${row.roomName}`;

  const acknowledgeButton = (
    <PillButton
      label={ANSWER_LABELS.ack}
      aria-label={`${ANSWER_LABELS.ack}: ${subject}`}
      onPress={() => onAction(row, "ack")}
    />
  );
  const answer = (
    <WatchText variant="label" color={isPending ? "warning" : "info"} isCentered style={styles.answer}>
      {isPending ? "Pending" : row.assigneeText}
    </WatchText>
  );
  const doneVariant = row.status === "waiting" ? "successTonal" : "success";

  return (
    <ButtonPair
      first={row.actions.includes("ack") && !isSending ? acknowledgeButton : answer}
      second={
        <PillButton
          label={ANSWER_LABELS.done}
          aria-label={`${ANSWER_LABELS.done}: ${subject}`}
          variant={isSending ? "neutral" : doneVariant}
          disabled={isSending}
          onPress={() => onAction(row, "done")}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  answer: { alignSelf: "center", maxWidth: "80%" },
});

export default WatchAnswerButtons;
