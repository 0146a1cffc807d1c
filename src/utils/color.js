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

/** Returns the opaque colour that `overlayColor` gives on `baseColor` at the opacity `alpha`. */
export const blendColors = (baseColor, overlayColor, alpha) => {
  const base = colord(baseColor).toRgb();
  const overlay = colord(overlayColor).toRgb();
  const blendChannel = (channel) => base[channel] + (overlay[channel] - base[channel]) * alpha;
  return colord({ r: blendChannel("r"), g: blendChannel("g"), b: blendChannel("b") }).toHex();
};
