import { SIGNAL_PALETTE } from "../../../constants/signalPalette";
import SwatchGrid from "./SwatchGrid";

const ColorPicker = ({ value, ...gridProps }) => {
  const options = SIGNAL_PALETTE.map((option) => ({
    ...option,
    color: option.value,
    icon: option.value === value ? "checkmark-circle" : null,
  }));
  return <SwatchGrid options={options} columnCount={5} value={value} {...gridProps} />;
};

export default ColorPicker;
