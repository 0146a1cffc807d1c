import { StyleSheet, View } from "react-native";
import { AVAILABILITY_STYLES, BUSY_DURATIONS } from "../../constants/availability";
import { radius, size } from "../../constants/theme";
import { useAvailability } from "../../hooks/settings/useAvailability";
import { createStylesHook } from "../../hooks/useTheme";
import ButtonGrid from "../common/ButtonGrid";
import OptionRow from "../common/OptionRow";
import SectionHeading from "../common/SectionHeading";
import StatusDot from "../common/StatusDot";
import ThemedText from "../common/ThemedText";
import OffDutyDialog from "./OffDutyDialog";

/** One press sets the member's status and calls `onDismiss`. */
const StatusSheet = ({ onDismiss }) => {
  const styles = useStyles();
  const { availability, busyTitle, offDutyTitle, isPending, setAvailable, setBusy, setOffDutyUntil } =
    useAvailability();
  const titles = { available: "Available", busy: busyTitle, offDuty: offDutyTitle };

  const applyChoice = (setStatus, value) => {
    setStatus(value);
    onDismiss();
  };

  const renderStatus = (status, onPress) => {
    const isSelected = status === availability;
    return (
      <OptionRow
        title={titles[status]}
        subtitle={isSelected && isPending && "Pending. Your teammates don’t see this yet."}
        leading={<StatusDot intent={AVAILABILITY_STYLES[status].intent} />}
        isSelected={isSelected}
        onPress={onPress}
        style={[styles.status, isSelected && styles.selectedStatus]}
      />
    );
  };

  const busyButtons = BUSY_DURATIONS.map(({ minutes, label }) => ({
    label,
    "aria-label": minutes === null ? `Busy, ${label}` : `Busy for ${label}`,
    onPress: () => applyChoice(setBusy, minutes),
  }));

  return (
    <OffDutyDialog title="Your status" onConfirm={setOffDutyUntil} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label="Status" style={styles.statuses}>
        {availability !== "available" && renderStatus(availability, onDismiss)}
        {renderStatus("available", () => applyChoice(setAvailable))}
      </View>
      <SectionHeading style={styles.heading}>Busy for</SectionHeading>
      <ButtonGrid buttons={busyButtons} />
      <ThemedText color="mutedText">Senders see when you’ll be free. New signals still alert you.</ThemedText>
      <SectionHeading style={styles.heading}>Off duty until</SectionHeading>
    </OffDutyDialog>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    statuses: { gap: 8 },
    status: {
      minHeight: size.button,
      paddingHorizontal: 13,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.outline,
    },
    selectedStatus: { paddingHorizontal: 12, borderWidth: 2, borderColor: colors.info },
    heading: { marginTop: 8 },
  }),
);

export default StatusSheet;
