import { StyleSheet } from "react-native";
import { maxFontScale } from "../../constants/theme";
import { formatAlertTime, formatInlineTarget } from "../../domain/sendLabels";
import { getTargetWarning } from "../../domain/targets";
import { useServerMinute } from "../../hooks/useServerTime";
import { useCurrentMember, useDirectory } from "../../hooks/useSession";
import ActionButton from "../common/ActionButton";
import FooterNote from "../common/FooterNote";
import ThemedText from "../common/ThemedText";

/** The button that sends, below what will happen. `onAddNote` is given when the room step was skipped. */
const TargetStepFooter = ({ signal, target, onAddNote, onSend }) => {
  const directory = useDirectory();
  const member = useCurrentMember();
  const now = useServerMinute();
  const warning = target && getTargetWarning(target, directory, now, member.id);
  const alertTimeText = formatAlertTime(signal, now);

  return (
    <>
      {warning && (
        <ThemedText
          variant="label"
          color="warning"
          isLive
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.warning}
        >{`${warning}. Your signal may not be seen.`}</ThemedText>
      )}
      {alertTimeText && <FooterNote>{alertTimeText}</FooterNote>}
      {onAddNote && (
        <ActionButton label="Add a note" icon="create-outline" variant="text" onPress={onAddNote} />
      )}
      <ActionButton
        label={target ? `Send to ${formatInlineTarget(target, directory)}` : "Choose who it’s for"}
        icon="paper-plane"
        isDisabled={!target}
        onPress={() => onSend(target)}
        style={styles.sendButton}
      />
    </>
  );
};

const styles = StyleSheet.create({
  warning: { textAlign: "center" },
  sendButton: { paddingHorizontal: 16 },
});

export default TargetStepFooter;
