import memoizeOne from "memoize-one";
import { useMemo } from "react";
import { useTheme } from "react-native-paper";
import { getReadableColor } from "../utils/color";

/** @returns {typeof import("../constants/theme").lightColors} */
export const useColors = () => useTheme().colors;

/** Returns a hook that gives `createStyles(colors)` for the current colour scheme. */
export const createStylesHook = (createStyles) => {
  const getStyles = memoizeOne(createStyles);
  const useStyles = () => getStyles(useColors());
  return useStyles;
};

/** Adjusts a signal's colour, which an office chooses freely, to be readable on the theme colour `fillName`. */
export const useSignalColor = (color, fillName = "surface") => {
  const fillColor = useColors()[fillName];
  return useMemo(() => getReadableColor(color, fillColor), [color, fillColor]);
};
