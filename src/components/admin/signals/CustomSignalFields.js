import { URGENCY_NAMES } from "../../../constants/signals";
import SegmentedControl from "../../common/SegmentedControl";
import TextField from "../../common/TextField";
import ChoiceField from "../ChoiceField";
import ColorPicker from "./ColorPicker";
import IconPicker from "./IconPicker";
import TargetPicker from "./TargetPicker";

const URGENCY_OPTIONS = Object.entries(URGENCY_NAMES).map(([urgency, name]) => ({
  value: Number(urgency),
  label: `${urgency} ${name}`,
}));

const URGENCY_HINTS = {
  1: "Like Patient seated: last in the queue",
  2: "Like Ready for check: ahead of routine signals",
  3: "Like Step out first: behind urgent signals only",
  4: "First in the queue, with its own tone, and repeats every minute",
};

/** The fields of a `form` from `useSignalForm` that a built-in signal does not have. */
const CustomSignalFields = ({ form: { control, draft }, isNew }) => (
  <>
    <TextField control={control} name="label" label="Label" autoFocus={isNew} />
    <ChoiceField
      control={control}
      name="icon"
      label="Icon"
      renderControl={(controlProps) => <IconPicker color={draft.colour} {...controlProps} />}
    />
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
      hint={URGENCY_HINTS[draft.urgency]}
      renderControl={(controlProps) => <SegmentedControl options={URGENCY_OPTIONS} {...controlProps} />}
    />
    <ChoiceField
      control={control}
      name="defaultTarget"
      label="Default target"
      hint="The sender can still choose someone else"
      renderControl={(controlProps) => <TargetPicker {...controlProps} />}
    />
    <TextField
      control={control}
      name="alertDelayMinutes"
      label="Alert after (minutes)"
      hint="A timer, for dilating drops, anaesthetic or a test strip. 0 alerts at once"
      inputMode="numeric"
      selectTextOnFocus
    />
  </>
);

export default CustomSignalFields;
