import { SIGNAL_ICONS } from "../../../constants/signals";
import SwatchGrid from "./SwatchGrid";

/** The selected icon is drawn on a circle in the signal's `color`. */
const IconPicker = ({ value, color, ...gridProps }) => {
  const options = SIGNAL_ICONS.map((option) => ({
    ...option,
    icon: option.value,
    color: option.value === value ? color : null,
  }));
  return <SwatchGrid options={options} columnCount={6} value={value} {...gridProps} />;
};

export default IconPicker;
