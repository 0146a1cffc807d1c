import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useRequestLabels } from "../../hooks/queue/useRequests";
import { useRetrySend } from "../../hooks/queue/useRetrySend";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { useSession } from "../../hooks/useSession";
import ActionButton from "../common/ActionButton";
import CardLine from "./CardLine";
import RequestCard from "./RequestCard";

/** The card of a `RejectedSend`, which stays until the member tries again or dismisses it. */
const RejectedSendCard = ({ rejectedSend }) => {
  const { clientId, draft, reason } = rejectedSend;
  const session = useSession();
  const retrySend = useRetrySend();
  const isStacked = useIsStackedLayout();
  const request = { ...draft, clientId, senderId: session.memberId, status: "rejected" };
  const { signalLabel, roomName } = useRequestLabels(request);
  const buttonStyle = !isStacked && styles.half;

  return (
    <RequestCard request={request} view="sender">
      <CardLine icon="alert-circle" intent="error">
        {reason}
      </CardLine>
      <View style={[styles.buttons, !isStacked && styles.row]}>
        <ActionButton
          label="Try again"
          aria-label={`Try again: ${signalLabel}, ${roomName}`}
          icon="refresh"
          onPress={() => retrySend(rejectedSend)}
          style={buttonStyle}
        />
        <ActionButton
          label="Dismiss"
          aria-label={`Dismiss: ${signalLabel}, ${roomName}`}
          variant="outlined"
          onPress={() => session.dismissSend(clientId)}
          style={buttonStyle}
        />
      </View>
    </RequestCard>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  row: { flexDirection: "row" },
  half: { flex: 1 },
});

export default memo(RejectedSendCard);
