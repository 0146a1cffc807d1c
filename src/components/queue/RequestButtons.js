import { StyleSheet } from "react-native";
import PressGuard from "../common/PressGuard";
import AnswerButtons from "./AnswerButtons";
import RequestActionButton from "./RequestActionButton";

/** The buttons of `actions`, one below the other. The action "done" stands for both answer buttons. */
const RequestButtons = ({ request, actions }) => (
  // The guard restarts when `actions` change, because Done replaces "I’ll take it" at the same position.
  <PressGuard positionKey={actions.join()} style={styles.buttons}>
    {actions.map((action) =>
      action === "done" ? (
        <AnswerButtons key={action} request={request} />
      ) : (
        <RequestActionButton key={action} request={request} action={action} variant="outlined" />
      ),
    )}
  </PressGuard>
);

const styles = StyleSheet.create({
  buttons: { gap: 8 },
});

export default RequestButtons;
