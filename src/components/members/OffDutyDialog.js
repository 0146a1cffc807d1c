import { StyleSheet } from "react-native";
import ThemedText from "../common/ThemedText";
import SheetLayout from "../layouts/SheetLayout";
import OffDutyChoices from "./OffDutyChoices";

/** Calls `onConfirm` with the time at which the chosen day begins at the office, then `onDismiss`. */
const OffDutyDialog = ({ onConfirm, onDismiss }) => {
  const confirmTime = (offDutyUntil) => {
    onConfirm(offDutyUntil);
    onDismiss();
  };

  return (
    <SheetLayout title="Off duty until" onDismiss={onDismiss}>
      <ThemedText color="mutedText" style={styles.message}>
        Alerts and offers stop now, and start again by themselves on this day.
      </ThemedText>
      <OffDutyChoices onSelect={confirmTime} />
    </SheetLayout>
  );
};

const styles = StyleSheet.create({
  message: { marginBottom: 8 },
});

export default OffDutyDialog;
