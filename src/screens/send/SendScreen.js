import { usePreventRemove } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import Banner from "../../components/common/Banner";
import PressGuard from "../../components/common/PressGuard";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import NoRoomsNotice from "../../components/send/NoRoomsNotice";
import RoomStep from "../../components/send/RoomStep";
import SignalStep from "../../components/send/SignalStep";
import StepIndicator from "../../components/send/StepIndicator";
import TargetStep from "../../components/send/TargetStep";
import { omitArchived } from "../../domain/directory";
import { getTargetName } from "../../domain/targets";
import { ROOM_STEP, SIGNAL_STEP, TARGET_STEP, useSendForm } from "../../hooks/send/useSendForm";
import { useConfirm } from "../../hooks/useConfirm";
import { useDirectory } from "../../hooks/useSession";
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

const formatSubmitLabel = (target, directory) => {
  if (!target) return "Choose who it’s for";
  return `Send to ${target.targetKind === "next" ? "next available" : getTargetName(target, directory)}`;
};

const SendScreen = ({ navigation, route }) => {
  const directory = useDirectory();
  const confirmAction = useConfirm();
  const rooms = omitArchived(directory.rooms);
  const { form, step, signal, room, target, ...sendForm } = useSendForm({
    initialDraft: route.params?.initialDraft,
    onSent: () => navigation.popTo("Queue", { screen: "Sent" }),
  });

  // The title bar's button and Android's back button both go back one step at a time.
  usePreventRemove(true, async ({ data: { action } }) => {
    const isBackAction = action.type === "GO_BACK";
    if (isBackAction && step > SIGNAL_STEP && rooms.length > 0) {
      sendForm.goToPreviousStep();
    } else if (!isBackAction || !form.getValues("note") || (await confirmAction(DISCARD_CONFIRMATION))) {
      navigation.dispatch(action);
    }
  });

  if (rooms.length === 0) {
    return (
      <ScreenLayout title="Send a signal" onBack={navigation.goBack} isCloseButton>
        <NoRoomsNotice />
      </ScreenLayout>
    );
  }

  const steps = [
    { icon: "notifications", label: step > SIGNAL_STEP ? signal.label : "Signal" },
    { icon: "location", label: step > ROOM_STEP ? room.name : "Room" },
    { icon: "people", label: "Who" },
  ];

  const footers = {
    [ROOM_STEP]: room && (
      <ActionButton label={`Continue with ${room.name}`} onPress={() => sendForm.selectRoom(room.id)} />
    ),
    [TARGET_STEP]: (
      <ActionButton
        label={formatSubmitLabel(target, directory)}
        icon="paper-plane"
        isDisabled={!target}
        onPress={sendForm.submitForm}
        style={styles.submitButton}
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
          <PressGuard positionKey={step} durationMs={DOUBLE_TAP_GUARD_MS}>
            {footers[step]}
          </PressGuard>
        )
      }
      isScrollable={false}
    >
      <PressGuard positionKey={step} durationMs={DOUBLE_TAP_GUARD_MS} style={styles.step}>
        {step === SIGNAL_STEP && (
          <SignalStep onSelect={sendForm.selectSignal} onSelectRecentSend={sendForm.selectRecentSend} />
        )}
        {step === ROOM_STEP && (
          <RoomStep control={form.control} rooms={rooms} selectedRoom={room} onSelect={sendForm.selectRoom} />
        )}
        {step === TARGET_STEP && <TargetStep selectedTarget={target} onSelect={sendForm.selectTarget} />}
      </PressGuard>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  step: { flex: 1 },
  submitButton: { paddingHorizontal: 16 },
});

export default SendScreen;
