import { getUsedColumnIndexes } from "../../../pastedLists/pastedTable";
import { EVERY_CELL_CHOICE } from "../../../pastedLists/roomList";
import ListSection from "../../common/ListSection";
import OptionRow from "../../common/OptionRow";

const MAX_OPTION_COUNT = 26;
const SAMPLE_COUNT = 2;

/** Returns the first distinct values of a column, such as "East, West, …". */
const describeColumn = (rows, columnIndex) => {
  const values = [...new Set(rows.map((cells) => cells[columnIndex]).filter(Boolean))];
  const samples = values.slice(0, SAMPLE_COUNT).join(", ");
  return values.length > SAMPLE_COUNT ? `${samples}, …` : samples;
};

/** Asks which column of a `table` from `parseRoomList` has the location hints, once the names are chosen. */
const HintColumnOptions = ({ table: { rows, choice, firstRowIndex }, onChoiceChange }) => {
  if (!choice || choice === EVERY_CELL_CHOICE) return null;
  const roomRows = rows.slice(firstRowIndex);
  const columnIndexes = getUsedColumnIndexes(roomRows).filter((index) => index !== choice.nameIndex);
  if (columnIndexes.length === 0) return null;

  return (
    <ListSection title="Location hints" role="radiogroup">
      {[...columnIndexes.slice(0, MAX_OPTION_COUNT), null].map((hintIndex) => (
        <OptionRow
          key={String(hintIndex)}
          title={hintIndex === null ? "No hints" : describeColumn(roomRows, hintIndex)}
          isSelected={hintIndex === choice.hintIndex}
          onPress={() => onChoiceChange({ ...choice, hintIndex })}
        />
      ))}
    </ListSection>
  );
};

export default HintColumnOptions;
