import { Controller } from "react-hook-form";
import ItemActions from "../../components/admin/ItemActions";
import ItemBanner from "../../components/admin/ItemBanner";
import PairingCodeRow from "../../components/admin/pairing/PairingCodeRow";
import ListRow from "../../components/common/ListRow";
import ListSection from "../../components/common/ListSection";
import SwitchRow from "../../components/common/SwitchRow";
import TextField from "../../components/common/TextField";
import FormLayout from "../../components/layouts/FormLayout";
import { useRoomComputer } from "../../hooks/admin/useRoomComputer";
import { useRoomForm } from "../../hooks/admin/useRoomForm";

const renderAnswersSwitch = ({ field }) => (
  <SwitchRow
    icon="hand-left-outline"
    title="Teammates can answer here"
    subtitle="Anyone at this room’s computer can acknowledge and finish its requests for them"
    value={field.value}
    onValueChange={field.onChange}
  />
);

const RoomFormScreen = ({ route }) => {
  const roomId = route.params?.roomId;
  const form = useRoomForm(roomId);
  const assignDeviceToRoom = useRoomComputer();
  const canHaveComputer = Boolean(form.item) && !form.item.archived;

  return (
    <FormLayout title={roomId ? "Edit room" : "New room"} form={form} submitLabel="Save">
      <ItemBanner form={form} typeLabel="room" />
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
      <ListSection title="This room’s computer">
        {canHaveComputer && (
          <PairingCodeRow
            name={form.item.name}
            roomId={form.item.id}
            subtitle="Sets up the computer or tablet that stays in the room"
          />
        )}
        {canHaveComputer && (
          <ListRow
            icon="desktop-outline"
            title="Use as this room’s computer"
            subtitle="Signs you out on this device, and signs the room in"
            onPress={() => assignDeviceToRoom(form.item)}
          />
        )}
        <Controller control={form.control} name="allowsAnswers" render={renderAnswersSwitch} />
      </ListSection>
      <ItemActions form={form} typeLabel="room" />
    </FormLayout>
  );
};

export default RoomFormScreen;
