import { StyleSheet, View } from "react-native";
import { useIsSending, useWatchClient } from "../hooks/useWatchClient";
import ButtonPair from "./ButtonPair";
import PillButton from "./PillButton";
import WatchText from "./WatchText";

const findButton = (row, action) => row.actions.find((button) => button.action === action);

/** False for a request that a teammate has acknowledged. */
export const hasAnswerButtons = (row) => row.isPending || findButton(row, "done") !== undefined;

/** Returns the buttons of `row` that `WatchAnswerButtons` does not show. */
export const getOtherButtons = (row) => {
  const shownActions = row.isPending ? ["done"] : ["ack", "done"];
  return row.actions.filter(({ action }) => !shownActions.includes(action));
};

const PendingStatus = ({ actionLabel }) => (
  <View style={styles.status}>
    <WatchText variant="label" color="warning" isCentered>
      Pending
    </WatchText>
    {actionLabel && (
      <WatchText color="warning" isCentered numberOfLines={2}>
        “{actionLabel}”
      </WatchText>
    )}
  </View>
);

/** The status replaces "On my way" and Done keeps its position, so a double tap cannot finish the request. */
const WatchAnswerButtons = ({ row }) => {
  const { transitionRequest } = useWatchClient();
  const isSending = useIsSending(row.clientId);
  const acknowledgeButton = findButton(row, "ack");
  const doneButton = findButton(row, "done");

  const renderButton = ({ action, label }, variant) => (
    <PillButton
      label={label}
      aria-label={`${label}: ${row.signalLabel}, ${row.roomName}`}
      variant={isSending ? "neutral" : variant}
      disabled={isSending}
      onPress={() => transitionRequest(row, action)}
    />
  );

  const renderStatusOrButton = () => {
    if (isSending || row.isPending) return <PendingStatus actionLabel={row.pendingLabel} />;
    if (acknowledgeButton) return renderButton(acknowledgeButton, "primary");
    return (
      <WatchText variant="label" color="info" isCentered style={styles.status}>
        {row.assigneeText}
      </WatchText>
    );
  };

  return (
    <ButtonPair
      first={renderStatusOrButton()}
      second={doneButton && renderButton(doneButton, row.status === "waiting" ? "successTonal" : "success")}
    />
  );
};

const styles = StyleSheet.create({
  status: { alignSelf: "center", maxWidth: "88%" },
});

export default WatchAnswerButtons;
