import { MAX_NOTE_LENGTH } from "../../constants/limits";
import ActionButton from "../common/ActionButton";
import TextField from "../common/TextField";

/** The note, below the rooms so that it does not look like the answer to "Which room?". */
const RoomStepFooter = ({ control, selectedRoom, onSelectRoom }) => {
  const confirmRoom = () => selectedRoom && onSelectRoom(selectedRoom.id);
  return (
    <>
      <TextField
        control={control}
        name="note"
        label="Add a note (optional)"
        hint="Keep it short, no patient names"
        countLimit={MAX_NOTE_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={confirmRoom}
      />
      {selectedRoom && (
        <ActionButton label={`Continue with ${selectedRoom.shortName}`} onPress={confirmRoom} />
      )}
    </>
  );
};

export default RoomStepFooter;
