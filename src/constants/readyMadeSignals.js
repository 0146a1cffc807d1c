import { SIGNAL_PALETTE } from "./signalPalette";

const COLORS = Object.fromEntries(SIGNAL_PALETTE.map(({ label, value }) => [label.toLowerCase(), value]));

/** The custom signals that set-up offers for each kind of clinic. Each is a body for `POST /signals`. */
export const CLINIC_KINDS = [
  {
    key: "dental",
    label: "Dental",
    icon: "happy-outline",
    signals: [
      { label: "Numbing", icon: "water", colour: COLORS.pink, urgency: 2, alertDelayMinutes: 5 },
      { label: "X-rays ready", icon: "scan", colour: COLORS.purple, urgency: 2, alertDelayMinutes: 0 },
      { label: "Room turnover", icon: "sparkles", colour: COLORS.slate, urgency: 1, alertDelayMinutes: 0 },
    ],
  },
  {
    key: "medical",
    label: "Medical",
    icon: "medkit-outline",
    signals: [
      { label: "Rapid test", icon: "flask", colour: COLORS.purple, urgency: 2, alertDelayMinutes: 15 },
      { label: "Vitals done", icon: "pulse", colour: COLORS.green, urgency: 2, alertDelayMinutes: 0 },
      { label: "Chaperone needed", icon: "person", colour: COLORS.pink, urgency: 3, alertDelayMinutes: 0 },
    ],
  },
  {
    key: "veterinary",
    label: "Veterinary",
    icon: "paw-outline",
    signals: [
      { label: "In-house test", icon: "flask", colour: COLORS.purple, urgency: 2, alertDelayMinutes: 10 },
      { label: "Help holding", icon: "paw", colour: COLORS.brown, urgency: 3, alertDelayMinutes: 0 },
      { label: "Ready to pay", icon: "card", colour: COLORS.green, urgency: 1, alertDelayMinutes: 0 },
    ],
  },
  {
    key: "eyeCare",
    label: "Eye care",
    icon: "eye-outline",
    signals: [
      { label: "Dilating", icon: "water", colour: COLORS.purple, urgency: 2, alertDelayMinutes: 20 },
      { label: "Pretest done", icon: "scan", colour: COLORS.green, urgency: 2, alertDelayMinutes: 0 },
      { label: "Optician needed", icon: "eye", colour: COLORS.pink, urgency: 1, alertDelayMinutes: 0 },
    ],
  },
  {
    key: "dermatology",
    label: "Dermatology",
    icon: "hand-left-outline",
    signals: [
      { label: "Numbing cream", icon: "water", colour: COLORS.pink, urgency: 2, alertDelayMinutes: 30 },
      { label: "Biopsy set up", icon: "medkit", colour: COLORS.purple, urgency: 2, alertDelayMinutes: 0 },
      { label: "Photos needed", icon: "camera", colour: COLORS.slate, urgency: 1, alertDelayMinutes: 0 },
    ],
  },
  {
    key: "therapy",
    label: "Therapy",
    icon: "body-outline",
    signals: [
      { label: "Heat or ice", icon: "thermometer", colour: COLORS.pink, urgency: 3, alertDelayMinutes: 15 },
      {
        label: "Session ending",
        icon: "chatbubbles",
        colour: COLORS.purple,
        urgency: 1,
        alertDelayMinutes: 45,
      },
      { label: "Client arrived", icon: "person", colour: COLORS.green, urgency: 1, alertDelayMinutes: 0 },
    ],
  },
];
