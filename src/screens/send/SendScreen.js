import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import Banner from "../../components/common/Banner";
import PressGuard from "../../components/common/PressGuard";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import NoRooms from "../../components/send/NoRooms";
import RoomList from "../../components/send/RoomList";
import RoomStepFooter from "../../components/send/RoomStepFooter";
import SignalStep from "../../components/send/SignalStep";
import StepIndicator from "../../components/send/StepIndicator";
import StepQuestion from "../../components/send/StepQuestion";
import TargetList from "../../components/send/TargetList";
import TargetStepFooter from "../../components/send/TargetStepFooter";
import { omitArchived } from "../../domain/directory";
import { useUnloadWarning } from "../../hooks/browser/useUnloadWarning";
import { ROOM_STEP, SIGNAL_STEP, TARGET_STEP, useSendForm } from "../../hooks/send/useSendForm";
import { useConfirm } from "../../hooks/useConfirm";
import { navigateToTab } from "../../hooks/useRequestedTab";
import { useDirectory, useSession, useSessionState } from "../../hooks/useSession";
import { DOUBLE_TAP_GUARD_MS } from "../../utils/pressGuard";

const REMOVED_CHOICE_MESSAGES = {
  [SIGNAL_STEP]: "The signal you chose was just removed. Choose another.",
  [ROOM_STEP]: "The room you chose was just removed. Choose another.",
  [TARGET_STEP]: "Who you chose can no longer get signals. Choose someone else.",
};

const DISCARD_CONFIRMATION = {
  title: "Discard this signal?",
  message: "It hasn’t been sent, and your note will be lost.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

/**
 * Each of `route.params` is optional. `initialDraft` is as for `useSendForm`, and `rejectedClientId` names the
 * rejected send that this one replaces.
 */
const SendScreen = ({ navigation, route }) => {
  const { initialDraft, rejectedClientId } = route.params ?? {};
  const session = useSession();
  const isRoomComputer = useSessionState(({ member }) => Boolean(member.roomId));
  const isFromRoom = isRoomComputer || navigation.getState().routes.some(({ name }) => name === "Room");
  const hasRooms = omitArchived(useDirectory().rooms).length > 0;
  const confirmAction = useConfirm();
  const isSentRef = useRef(false);

  const handleSent = () => {
    isSentRef.current = true;
    if (rejectedClientId) session.dismissSend(rejectedClientId);
    if (isFromRoom) navigation.pop();
    else navigateToTab(navigation, "Sent");
  };

  const { form, step, signal, room, target, ...sendForm } = useSendForm({ initialDraft, onSent: handleSent });

  const hasNote = useWatch({ control: form.control, name: "note", compute: Boolean });
  useUnloadWarning(hasNote);

  // The back buttons of the title bar, Android and the browser all go back one step at a time.
  usePreventRemove(true, async ({ data: { action } }) => {
    const isBackAction = action.type === "GO_BACK";
    if (isBackAction && step > SIGNAL_STEP && hasRooms) {
      sendForm.showPreviousStep();
    } else if (isSentRef.current || !hasNote || (await confirmAction(DISCARD_CONFIRMATION))) {
      navigation.dispatch(action);
    }
  });

  if (!hasRooms) {
    return (
      <ScreenLayout title="Send a signal" onBack={navigation.goBack} isCloseButton>
        <NoRooms />
      </ScreenLayout>
    );
  }

  const steps = [
    { icon: "notifications", label: step > SIGNAL_STEP ? signal.label : "Signal" },
    { icon: "location", label: step !== ROOM_STEP && room ? room.shortName : "Room" },
    { icon: "people", label: "Who" },
  ];

  const footers = {
    [ROOM_STEP]: (
      <RoomStepFooter control={form.control} selectedRoom={room} onSelectRoom={sendForm.selectRoom} />
    ),
    [TARGET_STEP]: (
      <TargetStepFooter
        signal={signal}
        target={target}
        onAddNote={sendForm.isRoomStepSkipped ? sendForm.showRoomStep : null}
        onSend={sendForm.sendToTarget}
      />
    ),
  };

  return (
    <ScreenLayout
      title="Send a signal"
      onBack={navigation.goBack}
      isCloseButton={step === SIGNAL_STEP}
      header={
        <>
          <StepIndicator steps={steps} currentIndex={step} />
          {sendForm.wasChoiceRemoved && (
            <Banner icon="alert-circle" message={REMOVED_CHOICE_MESSAGES[step]} />
          )}
        </>
      }
      footer={
        footers[step] && (
          <PressGuard
            positionKey={`${step}/${form.formState.isSubmitting}`}
            durationMs={DOUBLE_TAP_GUARD_MS}
            style={styles.footer}
          >
            {footers[step]}
          </PressGuard>
        )
      }
      isScrollable={false}
    >
      <PressGuard positionKey={step} durationMs={DOUBLE_TAP_GUARD_MS} style={styles.step}>
        {step === SIGNAL_STEP && (
          <SignalStep
            selectedSignalId={signal?.id}
            onSelect={sendForm.selectSignal}
            onSelectRecentSend={isFromRoom ? null : sendForm.selectRecentSend}
          />
        )}
        {step === ROOM_STEP && (
          <RoomList
            header={<StepQuestion>Which room?</StepQuestion>}
            selectedRoomId={room?.id}
            onSelect={sendForm.selectRoom}
          />
        )}
        {step === TARGET_STEP && (
          <TargetList
            header={<StepQuestion>Who is it for?</StepQuestion>}
            selectedTarget={target}
            onSelect={sendForm.selectTarget}
            onSubmit={sendForm.sendToTarget}
          />
        )}
      </PressGuard>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  step: { flex: 1 },
  footer: { gap: 8 },
});

export default SendScreen;
