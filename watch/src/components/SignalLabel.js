import { colord } from "colord";
import { useMemo } from "react";
import { watchColors } from "../../../src/constants/watchTheme";
import { getReadableColor } from "../../../src/utils/color";
import IconText from "./IconText";

// In percent.
const LIGHTNESS = 68;
const MAX_SATURATION = 60;

/** Sets the lightness directly, because mixing with white would make the signals' colours too similar. */
const getBrightColor = (color) => {
  const { h, s } = colord(color).toHsl();
  return getReadableColor({ h, s: Math.min(s, MAX_SATURATION), l: LIGHTNESS }, watchColors.surface);
};

/** `item` is a row or a recent send. `color` replaces the signal's colour. */
const SignalLabel = ({ item: { signalLabel, signalColor, signalIcon }, color, ...textProps }) => {
  const brightColor = useMemo(() => getBrightColor(signalColor), [signalColor]);
  return (
    <IconText icon={signalIcon} variant="label" color={color ?? brightColor} {...textProps}>
      {signalLabel}
    </IconText>
  );
};

export default SignalLabel;
