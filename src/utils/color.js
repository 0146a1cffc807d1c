import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import mixPlugin from "colord/plugins/mix";

extend([a11yPlugin, mixPlugin]);

const MIX_RATIO = 0.08;
const TINT_ALPHA = 0.12;

/** Mixes `color` with black or white until it is readable as text: WCAG AA on light, AAA on dark. */
export const getReadableColor = (color, backgroundColor) => {
  const [mixColor, level] = colord(backgroundColor).isDark() ? ["#FFFFFF", "AAA"] : ["#000000", "AA"];
  let ratio = 0;
  let readableColor = colord(color);
  while (ratio < 1 && !readableColor.isReadable(backgroundColor, { level })) {
    ratio += MIX_RATIO;
    readableColor = colord(color).mix(mixColor, Math.min(ratio, 1));
  }
  return readableColor.toHex();
};

export const getTintColor = (color) => colord(color).alpha(TINT_ALPHA).toRgbString();
