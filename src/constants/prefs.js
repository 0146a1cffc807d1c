export const DEFAULT_DEVICE_PREFS = {
  notify: true,
  vibration: "short",
  tone: "chime",
  sound: true,
  reducedMotion: false,
};

export const DEFAULT_WATCH_PREFS = { ...DEFAULT_DEVICE_PREFS, vibration: "pulse", sound: false };

/** The tones that a member can choose. Each is the file `src/assets/tones/<key>.wav`, as is "urgent". */
export const TONE_LABELS = { chime: "Chime", bell: "Bell", marimba: "Marimba", ping: "Ping" };

export const VIBRATION_LABELS = { off: "Off", short: "Short", long: "Long", pulse: "Pulse" };

/** Android's format: milliseconds of pause and of vibration in turn, starting with a pause. */
export const VIBRATION_PATTERNS = {
  off: null,
  short: [0, 300],
  long: [0, 1200],
  pulse: [0, 180, 140, 180, 140, 180, 140, 180],
  // For urgency 4. A member cannot choose it.
  urgent: [0, 700, 150, 150, 150, 700, 150, 150, 150, 700],
};

/** How Settings names the current device, by its kind. */
export const DEVICE_STYLES = {
  phone: { title: "This phone", icon: "phone-portrait-outline" },
  desktop: { title: "This computer", icon: "desktop-outline" },
  web: { title: "This browser", icon: "browsers-outline" },
};
