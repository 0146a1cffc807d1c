import { ALERT_RESTRICTIONS } from "../constants/alertRestrictions";

/** @param {"display" | "sound" | "vibration"} output */
export const isOutputBlocked = (output, restrictions) =>
  restrictions.some((name) => ALERT_RESTRICTIONS[name].blockedOutputs.includes(output));

export const isComputer = (deviceKind) => deviceKind === "desktop" || deviceKind === "web";

/**
 * Decides whether a device confirms the delivery of a request, and with which kind of receipt.
 * @param {object} input
 * @param {"phone" | "watch" | "desktop" | "web"} input.deviceKind
 * @param {boolean} input.isOffDuty
 * @param {boolean} input.isInUse The app is on the screen and has had input in the last minute.
 * @param {string[] | null} input.alertRestrictions The keys of `ALERT_RESTRICTIONS` that applied when the
 *   request's alert was posted, or null if none was posted.
 * @returns {"attended" | "unattended" | null} Null when the device must not confirm.
 */
export const getDeliveryKind = ({ deviceKind, isOffDuty, isInUse, alertRestrictions }) => {
  if (isOffDuty) return null;
  if (isInUse) return "attended";
  if (alertRestrictions === null) return null;

  const hasOutput = (output) => !isOutputBlocked(output, alertRestrictions);
  // A page plays the tone itself, whereas Android sounds and vibrates only for a displayed notification.
  if (isComputer(deviceKind)) return hasOutput("display") || hasOutput("sound") ? "unattended" : null;
  return hasOutput("display") && (hasOutput("sound") || hasOutput("vibration")) ? "attended" : null;
};
