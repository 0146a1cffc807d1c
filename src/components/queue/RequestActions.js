import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useGuardedTransition } from "../../hooks/queue/useGuardedTransition";
import ActionButton from "../common/ActionButton";
import DoubleTapGuard from "../common/DoubleTapGuard";
import AnswerButtons from "./AnswerButtons";

/** The detail screen's buttons, for the allowed `actions`. */
const RequestActions = ({ request, labels, actions }) => {
  // "Cancel request" takes the position of "Return to queue", so a change of status counts as a move.
  const requests = useMemo(() => [request], [request]);
  const transitionRequest = useGuardedTransition(requests, request.status);

  return (
    <DoubleTapGuard style={styles.actions}>
      {actions.includes("release") && (
        <ActionButton
          label="Return to queue"
          icon="arrow-undo"
          variant="outlined"
          onPress={() => transitionRequest(request, "release")}
        />
      )}
      {actions.includes("cancel") && (
        <ActionButton
          label="Cancel request"
          icon="close-circle"
          variant="destructiveTonal"
          onPress={() => transitionRequest(request, "cancel")}
        />
      )}
      {actions.includes("done") && (
        <AnswerButtons request={request} labels={labels} onAction={transitionRequest} />
      )}
    </DoubleTapGuard>
  );
};

const styles = StyleSheet.create({
  actions: { gap: 8 },
});

export default RequestActions;
