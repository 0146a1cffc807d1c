/**
 * Decides where the member learns of a rejected action, so that it is reported exactly once. The device
 * that was tapped has priority, and the reporter calls `markResultReported`.
 * @param result An `OutboxResult`.
 * @param {object} conditions
 * @param {boolean} conditions.isForeground The app is on this device's screen.
 * @param {boolean} conditions.canNotify A notification that this device posts now would appear.
 * @param {boolean} conditions.canWatchReport The watch awaits this result, or would show a notification.
 * @returns {"watch" | "notification" | "toast" | null} Null when it has been reported, or has to wait until
 *   a reporter is available.
 */
export const getRejectionReporter = ({ source, isReported }, { isForeground, canNotify, canWatchReport }) => {
  if (isReported) return null;
  if (source === "watch" && canWatchReport) return "watch";
  if (source === "notification" && canNotify) return "notification";
  if (isForeground) return "toast";
  return canNotify ? "notification" : null;
};
