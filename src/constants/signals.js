export const MAX_URGENCY = 4;

export const URGENCY_NAMES = { 1: "Routine", 2: "Soon", 3: "High", 4: "Urgent" };

export const DEFAULT_SIGNAL_ICON = "notifications";

/** The icons that the server accepts. `value` is an Ionicons name, and a screen reader reads `label`. */
export const SIGNAL_ICONS = [
  { value: DEFAULT_SIGNAL_ICON, label: "Bell" },
  { value: "search", label: "Magnifier" },
  { value: "person", label: "Person" },
  { value: "exit", label: "Door" },
  { value: "alert-circle", label: "Exclamation mark" },
  { value: "chatbubbles", label: "Conversation" },
  { value: "pulse", label: "Pulse" },
  { value: "thermometer", label: "Thermometer" },
  { value: "water", label: "Drop" },
  { value: "flask", label: "Flask" },
  { value: "bandage", label: "Bandage" },
  { value: "medkit", label: "Medical kit" },
  { value: "eye", label: "Eye" },
  { value: "scan", label: "Scan" },
  { value: "camera", label: "Camera" },
  { value: "paw", label: "Paw" },
  { value: "sparkles", label: "Sparkles" },
  { value: "card", label: "Payment card" },
];

export const DEFAULT_LATE_AFTER_MINUTES = 10;

// The server enforces the same ranges.
export const LATE_AFTER_RANGE = { min: 1, max: 240 };
export const ALERT_DELAY_RANGE = { min: 0, max: 120 };
