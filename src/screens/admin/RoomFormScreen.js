import { Controller } from "react-hook-form";
import ItemActions from "../../components/admin/ItemActions";
import ItemBanner from "../../components/admin/ItemBanner";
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
        <Controller control={form.control} name="allowsAnswers" render={renderAnswersSwitch} />
      </ListSection>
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
