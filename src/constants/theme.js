export const lightColors = {
  primary: "#1976D2",
  onPrimary: "#FFFFFF",
  titleBar: "#1976D2",
  gradientStart: "#1976D2",
  gradientEnd: "#0D47A1",
  background: "#F5F7FA",
  surface: "#FFFFFF",
  surfaceSelected: "#EFF7FE",
  surfaceUrgent: "#FFF6F6",
  track: "#E6EAF0",
  selectedSegment: "#FFFFFF",
  textSelection: "#BBDEFB",
  divider: "#E8EBF0",
  outline: "#7F8997",
  text: "#1F2937",
  mutedText: "#5F6875",
  disabledFill: "#E0E0E0",
  inverseSurface: "#1F2937",
  onInverseSurface: "#FFFFFF",
  inversePrimary: "#90CAF9",
  confirm: "#2E7D32",
  destructive: "#C62828",
  chartBar: "#8FBDEC",
  logoAccent: "#2E9E4F",
  shadow: "rgba(16, 24, 40, 0.14)",
  floatingShadow: "rgba(16, 24, 40, 0.3)",
  backdrop: "rgba(16, 24, 40, 0.5)",
  // Each intent is a text colour and the fill that it is readable on.
  info: "#1565C0",
  infoFill: "#E3F2FD",
  warning: "#9A4D00",
  warningFill: "#FFF3E0",
  success: "#2E7D32",
  successFill: "#E8F5E9",
  error: "#C62828",
  errorFill: "#FFEBEE",
  neutral: "#525B68",
  neutralFill: "#ECEFF3",
};

export const darkColors = {
  ...lightColors,
  titleBar: "#14365C",
  gradientStart: "#14467D",
  gradientEnd: "#0A1F3D",
  background: "#0F151D",
  surface: "#1B2430",
  surfaceSelected: "#172F49",
  surfaceUrgent: "#2E1F25",
  track: "#2A3544",
  selectedSegment: "#14467D",
  textSelection: "#1F5C9E",
  divider: "#2A3544",
  outline: "#8391A3",
  text: "#EDF1F6",
  mutedText: "#A7B2C1",
  disabledFill: "#2A3544",
  inverseSurface: "#E6EAF0",
  onInverseSurface: "#1F2937",
  inversePrimary: "#0D47A1",
  chartBar: "#35608F",
  shadow: "rgba(0, 0, 0, 0.5)",
  floatingShadow: "rgba(0, 0, 0, 0.6)",
  backdrop: "rgba(0, 0, 0, 0.65)",
  info: "#90CAF9",
  infoFill: "#16324F",
  warning: "#FFCC80",
  warningFill: "#3D2C12",
  success: "#A5D6A7",
  successFill: "#1E3B22",
  error: "#FF9C94",
  errorFill: "#451D20",
  neutral: "#C3CCD8",
  neutralFill: "#2A3544",
};

/** The fills of members' avatars in both schemes. White text meets WCAG AA on each. */
export const MEMBER_COLORS = [
  "#5E35B1",
  "#6D4C41",
  "#AD1457",
  "#3949AB",
  "#2E7D32",
  "#546E7A",
  "#8E24AA",
  "#6F6A00",
  "#0277BD",
  "#00838F",
];

export const radius = { control: 8, card: 12, badge: 16 };

/** In dp. */
export const size = {
  touchTarget: 48,
  button: 52,
  titleBar: 56,
  maxContentWidth: 640,
  wideLayoutWidth: 900,
};

/** How far the system's font size enlarges text that cannot scroll or has a fixed width. */
export const maxFontScale = { titleBar: 1.2, chart: 1.2, compact: 1.4 };

export const typography = {
  display: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  item: { fontSize: 16, lineHeight: 22, fontWeight: "500" },
  body: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "700" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
};
