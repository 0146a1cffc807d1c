import EntryPreview from "../../components/admin/EntryPreview";
import ListField from "../../components/admin/ListField";
import Panel from "../../components/common/Panel";
import SwitchRow from "../../components/common/SwitchRow";
import FormLayout from "../../components/layouts/FormLayout";
import { useRoomListForm } from "../../hooks/admin/useRoomListForm";
import { formatCount } from "../../utils/text";

const formatSubmitLabel = ({ isSaving, progressText, newEntryCount }) => {
  if (isSaving) return `Adding ${progressText}`;
  return newEntryCount > 0 ? `Add ${formatCount(newEntryCount, "room")}` : "Add rooms";
};

const RoomListFormScreen = () => {
  const form = useRoomListForm();
  return (
    <FormLayout title="Add several rooms" form={form} submitLabel={formatSubmitLabel(form)}>
      <ListField
        form={form}
        label="Room names"
        hint="One a line or with commas between them. You can paste from a spreadsheet"
        autoCapitalize="words"
      />
      {form.hasHints !== null && (
        <Panel>
          <SwitchRow
            title="Second column is a location hint"
            subtitle="Such as Room 2, Back hall"
            value={form.hasHints}
            onValueChange={form.setHasHints}
          />
        </Panel>
      )}
      <EntryPreview entries={form.entries} />
    </FormLayout>
  );
};

export default RoomListFormScreen;
