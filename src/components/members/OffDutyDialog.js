import dayjs from "dayjs";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServerMinute } from "../../hooks/useServerTime";
import { useDirectory } from "../../hooks/useSession";
import { getOfficeDate, getOfficeDayStart } from "../../utils/time";
import ActionButton from "../common/ActionButton";
import OptionRow from "../common/OptionRow";
import DialogLayout from "../layouts/DialogLayout";

const DAY_OFFSETS = Array.from({ length: 60 }, (_, index) => index + 1);

/** Calls `onConfirm` with the time at which the chosen day begins at the office, then `onDismiss`. */
const OffDutyDialog = ({ confirmLabel = "Go off duty", onConfirm, onDismiss }) => {
  const { timeZone } = useDirectory().office;
  const today = dayjs(getOfficeDate(useServerMinute(), timeZone));
  const [selectedOffset, setSelectedOffset] = useState(1);

  const confirmDay = () => {
    onConfirm(getOfficeDayStart(today.add(selectedOffset, "day").format("YYYY-MM-DD"), timeZone));
    onDismiss();
  };

  return (
    <DialogLayout
      title="Off duty until"
      message="Alerts and offers stop now, and start again by themselves on this day."
      actions={<ActionButton label={confirmLabel} icon="moon" onPress={confirmDay} />}
      onDismiss={onDismiss}
    >
      <View role="radiogroup" aria-label="First day back">
        {DAY_OFFSETS.map((offset) => (
          <OptionRow
            key={offset}
            title={offset === 1 ? "Tomorrow" : today.add(offset, "day").format("dddd, MMMM D")}
            isSelected={offset === selectedOffset}
            onPress={() => setSelectedOffset(offset)}
            style={styles.row}
          />
        ))}
      </View>
    </DialogLayout>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: 20 },
});

export default OffDutyDialog;
