/** `tone` names a colour of the theme. */
export const AVAILABILITY_STYLES = {
  available: { label: "Available", tone: "success" },
  busy: { label: "Busy", tone: "warning" },
  offDuty: { label: "Off duty", tone: "neutral" },
};
