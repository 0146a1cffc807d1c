import ColumnChooser from "../../components/admin/pastedLists/ColumnChooser";
import EntryPreview from "../../components/admin/pastedLists/EntryPreview";
import HintColumnOptions from "../../components/admin/pastedLists/HintColumnOptions";
import ListField from "../../components/admin/pastedLists/ListField";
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
      {form.table && (
        <>
          <ColumnChooser table={form.table} onChoiceChange={form.setColumnChoice} />
          <HintColumnOptions table={form.table} onChoiceChange={form.setColumnChoice} />
        </>
      )}
      {form.canHaveHeading && (
        <Panel>
          <SwitchRow
            title="First line is a heading"
            value={form.hasHeading}
            onValueChange={form.setHasHeading}
          />
        </Panel>
      )}
      <EntryPreview entries={form.entries} />
    </FormLayout>
  );
};

export default RoomListFormScreen;
