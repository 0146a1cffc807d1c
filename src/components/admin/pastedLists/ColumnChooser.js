import { ScrollView, StyleSheet, View } from "react-native";
import { size } from "../../../constants/theme";
import { createStylesHook } from "../../../hooks/useTheme";
import { getUsedColumnIndexes } from "../../../pastedLists/pastedTable";
import { EVERY_CELL_CHOICE, createColumnChoice } from "../../../pastedLists/roomList";
import Icon from "../../common/Icon";
import Panel from "../../common/Panel";
import SwitchRow from "../../common/SwitchRow";
import ThemedText from "../../common/ThemedText";
import Touchable from "../../common/Touchable";

const MAX_ROW_COUNT = 6;
const MAX_COLUMN_COUNT = 26;

const Cell = ({ text, isName, isFirstName, onPress }) => {
  const styles = useStyles();
  if (!text) return <View style={styles.cell} />;
  return (
    <Touchable
      role="radio"
      aria-checked={isFirstName}
      onPress={onPress}
      style={[styles.cell, isName && styles.nameCell]}
    >
      <ThemedText
        variant={isName ? "label" : "body"}
        color={isName ? "info" : "text"}
        numberOfLines={2}
        style={styles.cellText}
      >
        {text}
      </ThemedText>
      {isFirstName && <Icon name="checkmark-circle" size={18} color="info" />}
    </Touchable>
  );
};

/** Shows the first rows of a `table` from `parseRoomList`, and asks which cell is the first room's name. */
const ColumnChooser = ({ table: { rows, choice, firstRowIndex }, onChoiceChange }) => {
  const styles = useStyles();
  const visibleRows = rows.slice(0, MAX_ROW_COUNT);
  const columnIndexes = getUsedColumnIndexes(visibleRows).slice(0, MAX_COLUMN_COUNT);
  const isEveryCellChosen = choice === EVERY_CELL_CHOICE;

  const renderCell = (rowIndex, columnIndex) => {
    const isNameColumn = columnIndex === choice?.nameIndex;
    return (
      <Cell
        key={columnIndex}
        text={rows[rowIndex][columnIndex]}
        isName={isEveryCellChosen || (isNameColumn && rowIndex >= firstRowIndex)}
        isFirstName={isNameColumn && rowIndex === firstRowIndex}
        onPress={() => onChoiceChange(createColumnChoice(rows, rowIndex, columnIndex))}
      />
    );
  };

  return (
    <Panel>
      <View style={styles.question}>
        <ThemedText role="heading" aria-level={2} variant="heading">
          Which column has the room names?
        </ThemedText>
        <ThemedText color="mutedText">Tap the first room. Lines above it are skipped.</ThemedText>
      </View>
      <ScrollView
        horizontal
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.table}
      >
        <View role="radiogroup" aria-label="First room" style={styles.table}>
          {visibleRows.map((_, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {columnIndexes.map((columnIndex) => renderCell(rowIndex, columnIndex))}
            </View>
          ))}
        </View>
      </ScrollView>
      <SwitchRow
        title="Every cell is a room"
        value={isEveryCellChosen}
        onValueChange={(isChosen) => onChoiceChange(isChosen ? EVERY_CELL_CHOICE : null)}
        style={styles.switchRow}
      />
    </Panel>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    question: { paddingHorizontal: 16, paddingVertical: 12 },
    table: { flexGrow: 1 },
    row: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.divider },
    cell: {
      width: 96,
      flexGrow: 1,
      minHeight: size.touchTarget,
      flexDirection: "row",
      alignItems: "center",
      gap: 2,
      paddingLeft: 16,
      paddingRight: 6,
      borderRightWidth: 1,
      borderColor: colors.divider,
    },
    nameCell: { backgroundColor: colors.infoFill },
    cellText: { flex: 1 },
    switchRow: { borderTopWidth: 1, borderColor: colors.divider },
  }),
);

export default ColumnChooser;
