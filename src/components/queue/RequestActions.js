import { StyleSheet } from "react-native";
import { useSession } from "../../hooks/useSession";
import ActionButton from "../common/ActionButton";
import PressGuard from "../common/PressGuard";
import AnswerButtons from "./AnswerButtons";

/** The detail screen's buttons, for the allowed `actions`. */
const RequestActions = ({ request, labels, actions }) => {
  const session = useSession();

  return (
    <PressGuard positionKey={request.status} style={styles.actions}>
      {actions.includes("release") && (
        <ActionButton
          label="Return to queue"
          icon="arrow-undo"
          variant="outlined"
          onPress={() => session.transitionRequest(request.clientId, "release")}
        />
      )}
      {actions.includes("cancel") && (
        <ActionButton
          label="Cancel request"
          icon="close-circle"
          variant="destructiveTonal"
          onPress={() => session.transitionRequest(request.clientId, "cancel")}
        />
      )}
      {actions.includes("done") && <AnswerButtons request={request} labels={labels} />}
    </PressGuard>
  );
};

const styles = StyleSheet.create({
  actions: { gap: 8 },
});

export default RequestActions;
