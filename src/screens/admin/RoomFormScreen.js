import ItemActions from "../../components/admin/ItemActions";
import ItemNotice from "../../components/admin/ItemNotice";
import ListRow from "../../components/common/ListRow";
import TextField from "../../components/common/TextField";
import FormLayout from "../../components/layouts/FormLayout";
import { useRoomComputer } from "../../hooks/admin/useRoomComputer";
import { useRoomForm } from "../../hooks/admin/useRoomForm";

const RoomFormScreen = ({ route }) => {
  const roomId = route.params?.roomId;
  const form = useRoomForm(roomId);
  const assignDeviceToRoom = useRoomComputer();

  return (
    <FormLayout title={roomId ? "Edit room" : "New room"} form={form} submitLabel="Save">
      <ItemNotice form={form} typeLabel="room" />
      <TextField
        control={form.control}
        name="name"
        label="Room name"
        hint="Such as Room 2 or Hygiene 1"
        autoCapitalize="words"
        autoFocus={!roomId}
        onSubmitEditing={form.submitForm}
      />
      <TextField
        control={form.control}
        name="locationHint"
        label="Location hint (optional)"
        hint="Shown beside the name, such as Back hall"
        onSubmitEditing={form.submitForm}
      />
      <ItemActions form={form} typeLabel="room">
        <ListRow
          icon="desktop-outline"
          title="Use as this room’s computer"
          subtitle="For a shared computer or tablet that stays in the room"
          onPress={() => assignDeviceToRoom(form.item)}
        />
      </ItemActions>
    </FormLayout>
  );
};

export default RoomFormScreen;
