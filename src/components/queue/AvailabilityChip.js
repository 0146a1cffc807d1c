import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { AVAILABILITY_STYLES } from "../../constants/availability";
import { maxFontScale, size } from "../../constants/theme";
import { useAvailability } from "../../hooks/settings/useAvailability";
import { createStylesHook } from "../../hooks/useTheme";
import OptionRow from "../common/OptionRow";
import StatusDot from "../common/StatusDot";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import DialogLayout from "../layouts/DialogLayout";
import OffDutyDialog from "../members/OffDutyDialog";

const AvailabilityChip = () => {
  const styles = useStyles();
  const { availability, offDutyTitle, setAvailability, setOffDutyUntil } = useAvailability();
  const [openDialog, setOpenDialog] = useState(null);
  const { label, intent } = AVAILABILITY_STYLES[availability];
  const closeDialog = () => setOpenDialog(null);

  const options = [
    { value: "available", title: "Available", subtitle: "Ready for any signal" },
    { value: "busy", title: "Busy", subtitle: "Skipped for Next available" },
    { value: "offDuty", title: offDutyTitle, subtitle: "No alerts" },
  ];

  const selectOption = (value) => {
    if (value === "offDuty") {
      setOpenDialog("offDuty");
    } else {
      setAvailability(value);
      closeDialog();
    }
  };

  return (
    <>
      <Touchable
        aria-label={`Your status: ${label}`}
        onPress={() => setOpenDialog("status")}
        style={styles.target}
      >
        <View style={styles.chip}>
          <StatusDot intent={intent} />
          <ThemedText variant="caption" maxFontSizeMultiplier={maxFontScale.titleBar} style={styles.label}>
            {label}
          </ThemedText>
        </View>
      </Touchable>
      {openDialog === "status" && (
        <DialogLayout title="Your status" onDismiss={closeDialog}>
          <View role="radiogroup" aria-label="Status">
            {options.map(({ value, ...texts }) => (
              <OptionRow
                key={value}
                {...texts}
                leading={<StatusDot intent={AVAILABILITY_STYLES[value].intent} />}
                isSelected={value === availability}
                onPress={() => selectOption(value)}
                style={styles.option}
              />
            ))}
          </View>
        </DialogLayout>
      )}
      {openDialog === "offDuty" && <OffDutyDialog onConfirm={setOffDutyUntil} onDismiss={closeDialog} />}
    </>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    target: {
      height: size.touchTarget,
      justifyContent: "center",
      marginRight: 6,
      paddingHorizontal: 6,
      borderRadius: size.touchTarget / 2,
    },
    chip: {
      height: 32,
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: 12,
      borderRadius: 16,
      backgroundColor: colors.surface,
    },
    label: { fontSize: 13 },
    option: { paddingHorizontal: 20 },
  }),
);

export default AvailabilityChip;
