import { colord } from "colord";
import { useMemo } from "react";
import { watchColors } from "../../../src/constants/watchTheme";
import { getReadableColor } from "../../../src/utils/color";
import WatchText from "./WatchText";

// In percent.
const LIGHTNESS = 68;
const MAX_SATURATION = 60;

/** Mixing in white alone would leave the signals' colours too pale to tell apart at a glance. */
const getBrightColor = (color) => {
  const { h, s } = colord(color).toHsl();
  return getReadableColor({ h, s: Math.min(s, MAX_SATURATION), l: LIGHTNESS }, watchColors.surface);
};

/** `item` is a row or a recent send. */
const SignalLabel = ({ item: { signalLabel, signalColor }, ...textProps }) => {
  const color = useMemo(() => getBrightColor(signalColor), [signalColor]);
  return (
    <WatchText variant="label" color={color} {...textProps}>
      {signalLabel}
    </WatchText>
  );
};

export default SignalLabel;
