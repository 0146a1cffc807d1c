import ChoiceField from "../../components/admin/ChoiceField";
import ColorPicker from "../../components/admin/ColorPicker";
import ItemActions from "../../components/admin/ItemActions";
import ItemNotice from "../../components/admin/ItemNotice";
import SignalPreview from "../../components/admin/SignalPreview";
import TargetPicker from "../../components/admin/TargetPicker";
import SegmentedControl from "../../components/common/SegmentedControl";
import TextField from "../../components/common/TextField";
import FormLayout from "../../components/layouts/FormLayout";
import { useSignalForm } from "../../hooks/admin/useSignalForm";

const URGENCY_OPTIONS = [
  { value: 1, label: "1", hint: "Last in the queue, like Patient seated" },
  { value: 2, label: "2", hint: "Routine, like Ready for check" },
  { value: 3, label: "3", hint: "Ahead of routine signals, like Step out first" },
  { value: 4, label: "4", hint: "First in the queue and repeats every minute, like Urgent" },
];

const SignalFormScreen = ({ route }) => {
  const signalId = route.params?.signalId;
  const form = useSignalForm(signalId);
  const { control, draft } = form;

  return (
    <FormLayout title={signalId ? "Edit signal" : "New signal"} form={form} submitLabel="Save">
      <ItemNotice form={form} typeLabel="signal" />
      <SignalPreview draft={draft} />
      <TextField control={control} name="label" label="Label" autoFocus={!signalId} />
      <ChoiceField
        control={control}
        name="colour"
        label="Colour"
        renderControl={(controlProps) => <ColorPicker {...controlProps} />}
      />
      <ChoiceField
        control={control}
        name="urgency"
        label="Urgency"
        hint={URGENCY_OPTIONS.find(({ value }) => value === draft.urgency).hint}
        renderControl={(controlProps) => <SegmentedControl options={URGENCY_OPTIONS} {...controlProps} />}
      />
      <ChoiceField
        control={control}
        name="defaultTarget"
        label="Default target"
        hint="The sender can still choose someone else"
        renderControl={(controlProps) => <TargetPicker {...controlProps} />}
      />
      <ItemActions form={form} typeLabel="signal" />
    </FormLayout>
  );
};

export default SignalFormScreen;
