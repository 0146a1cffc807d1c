import { darkColors } from "./theme";

export const watchColors = {
  ...darkColors,
  background: "#000000",
  surface: "#23272E",
  text: "#FFFFFF",
  mutedText: "#C5CAD2",
  primary: darkColors.info,
  onPrimary: "#00264D",
  onSuccess: "#0B2E0F",
  bezel: "#3A414B",
};

export const watchTypography = {
  display: { fontSize: 24, lineHeight: 28, fontWeight: "700" },
  room: { fontSize: 19, lineHeight: 22, fontWeight: "700" },
  title: { fontSize: 16, lineHeight: 19, fontWeight: "700" },
  label: { fontSize: 13, lineHeight: 16, fontWeight: "700" },
  heading: { fontSize: 13, lineHeight: 16, fontWeight: "500" },
  chip: { fontSize: 12, lineHeight: 15, fontWeight: "500" },
  body: { fontSize: 12, lineHeight: 15, fontWeight: "400" },
};
