import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { size } from "../../constants/theme";
import { REQUEST_ACTIONS } from "../../domain/requestActions";
import { getRoomAnswerers } from "../../domain/roomAnswers";
import { useRequestLabels } from "../../hooks/queue/useRequests";
import { useTransitionRequest } from "../../hooks/queue/useTransitionRequest";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { useSessionState } from "../../hooks/useSession";
import ActionButton from "../common/ActionButton";
import PressGuard from "../common/PressGuard";
import DialogLayout from "../layouts/DialogLayout";
import MemberOption from "../members/MemberOption";

const QUESTIONS = { ack: "Who is here?", done: "Who finished it?" };

const formatLabel = (action, members) => {
  if (members.length > 1) return action === "ack" ? "I’m here…" : "Done…";
  return action === "ack" ? `${members[0].displayName} is here` : "Done";
};

const RoomAnswerButton = ({ request, action, variant, style }) => {
  const members = useSessionState((state) => getRoomAnswerers(request, action, state));
  const { signalLabel } = useRequestLabels(request);
  const transitionRequest = useTransitionRequest();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  // Done keeps its position after the other button is gone, so a double tap cannot finish the request.
  if (members.length === 0) return <View style={[styles.placeholder, style]} />;

  const label = formatLabel(action, members);

  const answerAs = (member) => {
    setIsDialogVisible(false);
    transitionRequest(request, action, { memberId: member.id });
  };

  return (
    <>
      <ActionButton
        label={label}
        aria-label={`${label}: ${signalLabel}`}
        icon={REQUEST_ACTIONS[action].icon}
        variant={variant}
        onPress={() => (members.length > 1 ? setIsDialogVisible(true) : answerAs(members[0]))}
        style={style}
      />
      {isDialogVisible && (
        <DialogLayout
          title={QUESTIONS[action]}
          message={signalLabel}
          onDismiss={() => setIsDialogVisible(false)}
        >
          {members.map((member) => (
            <MemberOption key={member.id} role="button" member={member} onPress={() => answerAs(member)} />
          ))}
        </DialogLayout>
      )}
    </>
  );
};

/** The answers that a teammate can give at a room's computer. With several recipients, each asks who answers. */
const RoomAnswerButtons = ({ request }) => {
  const isStacked = useIsStackedLayout();
  const buttonStyle = !isStacked && styles.half;
  const doneVariant = request.status === "waiting" ? "successOutlined" : "success";
  return (
    // The key closes a dialog when the request is answered on another device.
    <PressGuard
      key={request.status}
      positionKey={request.recipientIds.join()}
      style={[styles.buttons, !isStacked && styles.row]}
    >
      <RoomAnswerButton request={request} action="ack" style={buttonStyle} />
      <RoomAnswerButton request={request} action="done" variant={doneVariant} style={buttonStyle} />
    </PressGuard>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  row: { flexDirection: "row" },
  half: { flex: 1 },
  placeholder: { minHeight: size.button, paddingHorizontal: 6 },
});

export default RoomAnswerButtons;
