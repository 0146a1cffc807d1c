import { useMemo } from "react";
import { watchColors } from "../../../src/constants/watchTheme";
import { getReadableColor } from "../../../src/utils/color";
import WatchText from "./WatchText";

/** `item` is a row or a recent send. */
const SignalLabel = ({ item: { signalLabel, signalColor }, ...textProps }) => {
  const color = useMemo(() => getReadableColor(signalColor, watchColors.surface), [signalColor]);
  return (
    <WatchText variant="label" color={color} {...textProps}>
      {signalLabel}
    </WatchText>
  );
};

export default SignalLabel;
