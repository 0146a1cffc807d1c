/** The colours offered for a custom signal. Each meets WCAG AA as text on a white card. */
export const SIGNAL_PALETTE = [
  { value: "#5E35B1", label: "Purple" },
  { value: "#AD1457", label: "Pink" },
  { value: "#2E7D32", label: "Green" },
  { value: "#546E7A", label: "Slate" },
  { value: "#6D4C41", label: "Brown" },
  { value: "#6F6A00", label: "Olive" },
  { value: "#1565C0", label: "Blue" },
  { value: "#00796B", label: "Teal" },
  { value: "#B45309", label: "Orange" },
  { value: "#C62828", label: "Red" },
];
