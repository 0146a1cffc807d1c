import { useState } from "react";
import { getNextMonday, listReturnDates } from "../../domain/offDutyDays";
import { useServerMinute } from "../../hooks/useServerTime";
import { useDirectory } from "../../hooks/useSession";
import { getOfficeDate, getOfficeDayStart } from "../../utils/time";
import ButtonGrid from "../common/ButtonGrid";
import ThemedText from "../common/ThemedText";
import SheetLayout from "../layouts/SheetLayout";
import DayPickerDialog from "./DayPickerDialog";

/**
 * A sheet that ends in the choices for time off duty; `children` replace its explanation. It calls `onConfirm`
 * with the time at which the chosen day begins at the office, then `onDismiss`.
 */
const OffDutyDialog = ({ title = "Off duty until", onConfirm, onDismiss, children }) => {
  const { timeZone } = useDirectory().office;
  const today = getOfficeDate(useServerMinute(), timeZone);
  const [tomorrow] = listReturnDates(today);
  const [isPickingDay, setIsPickingDay] = useState(false);

  const confirmDate = (date) => {
    onConfirm(getOfficeDayStart(date, timeZone));
    onDismiss();
  };

  if (isPickingDay) {
    return <DayPickerDialog today={today} onSelect={confirmDate} onDismiss={() => setIsPickingDay(false)} />;
  }
  return (
    <SheetLayout title={title} onDismiss={onDismiss}>
      {children ?? (
        <ThemedText color="mutedText">
          Alerts and offers stop now, and start again by themselves on this day.
        </ThemedText>
      )}
      <ButtonGrid
        buttons={[
          {
            label: "Tomorrow",
            "aria-label": "Off duty until Tomorrow",
            onPress: () => confirmDate(tomorrow),
          },
          {
            label: "Monday",
            "aria-label": "Off duty until Monday",
            onPress: () => confirmDate(getNextMonday(today)),
          },
          { label: "Pick a day", onPress: () => setIsPickingDay(true) },
        ]}
      />
    </SheetLayout>
  );
};

export default OffDutyDialog;
