import { useWindowDimensions } from "react-native";
import { size } from "../constants/theme";

const MIN_SIDE_BY_SIDE_WIDTH = 270;
const MIN_REGULAR_WIDTH = 300;
const MIN_REGULAR_HEIGHT = 640;

export const useIsWideLayout = () => useWindowDimensions().width >= size.wideLayoutWidth;

/** True in a window that is narrower than a small phone, as in a zoomed browser. */
export const useIsNarrowLayout = () => useWindowDimensions().width < MIN_REGULAR_WIDTH;

/** True when the font is so large for the screen that controls have to be stacked. */
export const useIsStackedLayout = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
};

/** True in a window that is lower than a small phone, where a request's card uses fewer lines. */
export const useIsCompactLayout = () => {
  const { height } = useWindowDimensions();
  const isStackedLayout = useIsStackedLayout();
  return height < MIN_REGULAR_HEIGHT && !isStackedLayout;
};
