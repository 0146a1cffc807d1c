import { useMemo } from "react";
import { blendColors, getReadableColor } from "../../utils/color";
import { useColors } from "../useTheme";

const FILL_RATIO = 0.12;
const BORDER_RATIO = 0.4;

/** Returns an opaque tint of a signal's `color`, a border for it, and a text colour that is readable on it. */
export const useSignalTint = (color) => {
  const { surface } = useColors();
  return useMemo(() => {
    const fillColor = blendColors(surface, color, FILL_RATIO);
    return {
      fillColor,
      borderColor: blendColors(surface, color, BORDER_RATIO),
      textColor: getReadableColor(color, fillColor),
    };
  }, [color, surface]);
};
