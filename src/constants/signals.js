export const MAX_URGENCY = 4;

/** Ionicons names by label, in the order that Send lists the built-in signals. */
export const BUILT_IN_SIGNAL_ICONS = {
  "Ready for check": "clipboard",
  "Patient seated": "person",
  "Step out first": "exit",
  Urgent: "alert-circle",
};

export const CUSTOM_SIGNAL_ICON = "notifications";
