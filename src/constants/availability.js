/** `intent` names a colour of the theme. */
export const AVAILABILITY_STYLES = {
  available: { label: "Available", intent: "success" },
  busy: { label: "Busy", intent: "warning" },
  offDuty: { label: "Off duty", intent: "neutral" },
};

/** The choices for how long Busy lasts. `minutes` is null when it has no end. */
export const BUSY_DURATIONS = [
  { minutes: 5, label: "5 min" },
  { minutes: 10, label: "10 min" },
  { minutes: 15, label: "15 min" },
  { minutes: 30, label: "30 min" },
  { minutes: 60, label: "1 hour" },
  { minutes: null, label: "No end" },
];
