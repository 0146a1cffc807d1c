/** `intent` names a colour of the theme. */
export const AVAILABILITY_STYLES = {
  available: { label: "Available", intent: "success" },
  busy: { label: "Busy", intent: "warning" },
  offDuty: { label: "Off duty", intent: "neutral" },
};
