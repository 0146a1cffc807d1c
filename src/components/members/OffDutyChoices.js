import { useState } from "react";
import { getNextMonday, listReturnDates } from "../../domain/offDutyDays";
import { useServerMinute } from "../../hooks/useServerTime";
import { useDirectory } from "../../hooks/useSession";
import { getOfficeDate, getOfficeDayStart } from "../../utils/time";
import ButtonGrid from "../common/ButtonGrid";
import DayPickerDialog from "./DayPickerDialog";

/** Calls `onSelect` with the time at which the chosen day begins at the office. */
const OffDutyChoices = ({ onSelect }) => {
  const { timeZone } = useDirectory().office;
  const today = getOfficeDate(useServerMinute(), timeZone);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [tomorrow] = listReturnDates(today);

  const selectDate = (date) => onSelect(getOfficeDayStart(date, timeZone));

  return (
    <>
      <ButtonGrid
        buttons={[
          { label: "Tomorrow", "aria-label": "Off duty until Tomorrow", onPress: () => selectDate(tomorrow) },
          {
            label: "Monday",
            "aria-label": "Off duty until Monday",
            onPress: () => selectDate(getNextMonday(today)),
          },
          { label: "Pick a day", onPress: () => setIsPickerVisible(true) },
        ]}
      />
      {isPickerVisible && (
        <DayPickerDialog today={today} onSelect={selectDate} onDismiss={() => setIsPickerVisible(false)} />
      )}
    </>
  );
};

export default OffDutyChoices;
