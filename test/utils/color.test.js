import { colord } from "colord";
import { MEMBER_COLORS, darkColors, lightColors } from "../../src/constants/theme";
import { getReadableColor } from "../../src/utils/color";

const TEXT_PAIRS = [
  ...["info", "warning", "success", "error", "neutral"].map((intent) => [intent, `${intent}Fill`]),
  ...["surface", "background", "surfaceSelected", "warningSurface", "errorSurface"].map((fill) => [
    "mutedText",
    fill,
  ]),
  ...["primary", "titleBar", "confirm", "destructive"].map((fill) => ["onPrimary", fill]),
  ["warning", "warningSurface"],
  ["warning", "errorSurface"],
  ["neutral", "track"],
  ["inversePrimary", "inverseSurface"],
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s scheme", (_, colors) => {
  test.each(TEXT_PAIRS)("has AA contrast for %s on %s", (text, fill) => {
    expect(colord(colors[text]).contrast(colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["#FFFF00", "#000000", "#FFFFFF", "#C62828"])("makes the signal colour %s readable", (color) => {
    expect(colord(getReadableColor(color, colors.surface)).contrast(colors.surface)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});

test.each(MEMBER_COLORS)("white initials have AA contrast on the member colour %s", (color) => {
  expect(colord(color).contrast("#FFFFFF")).toBeGreaterThanOrEqual(4.5);
});

test("a readable signal colour is left as it is", () => {
  expect(getReadableColor("#00796B", "#FFFFFF")).toBe("#00796b");
});
