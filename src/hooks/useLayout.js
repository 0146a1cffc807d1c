import { useWindowDimensions } from "react-native";
import { size } from "../constants/theme";

const MIN_SIDE_BY_SIDE_WIDTH = 270;

export const useIsWideLayout = () => useWindowDimensions().width >= size.wideLayoutWidth;

/** True when the font is so large for the screen that controls have to be stacked. */
export const useIsStackedLayout = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
};
