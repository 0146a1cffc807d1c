import { StyleSheet, View } from "react-native";
import { MAX_NOTE_LENGTH } from "../../constants/limits";
import { useIsStackedLayout } from "../../hooks/useLayout";
import OptionTile from "../common/OptionTile";
import TextField from "../common/TextField";
import StepContent from "./StepContent";

const RoomStep = ({ control, rooms, selectedRoom, onSelect }) => {
  const cellWidth = useIsStackedLayout() ? "100%" : "50%";
  return (
    <StepContent question="Which room?">
      <TextField
        control={control}
        name="note"
        label="Add a note (optional)"
        hint="Keep it short, no patient names"
        countLimit={MAX_NOTE_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
      />
      <View role="radiogroup" aria-label="Room" style={styles.grid}>
        {rooms.map((room) => (
          <View key={room.id} style={[styles.cell, { width: cellWidth }]}>
            <OptionTile
              title={room.name}
              subtitle={room.locationHint}
              isSelected={room.id === selectedRoom?.id}
              onPress={() => onSelect(room.id)}
            />
          </View>
        ))}
      </View>
    </StepContent>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -5 },
  cell: { padding: 5 },
});

export default RoomStep;
