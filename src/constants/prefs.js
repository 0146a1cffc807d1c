export const DEFAULT_DEVICE_PREFS = {
  notify: true,
  vibration: "short",
  tone: "chime",
  sound: true,
  reducedMotion: false,
};

export const DEFAULT_WATCH_PREFS = { ...DEFAULT_DEVICE_PREFS, vibration: "pulse", sound: false };
