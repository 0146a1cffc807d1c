import { isComputer } from "../domain/deliveryKind";

/**
 * Wraps the platform's notifier for one session. It reports failures to `restrictionMonitor` and the
 * positions of buttons to `buttonGuard`.
 * @returns {import("./alertRunner").Notifier}
 */
export const createSessionNotifier = ({ session, adapters, restrictionMonitor, buttonGuard }) => {
  const { notifier, scheduler, logError } = adapters;

  const handleFailure = (error) => {
    restrictionMonitor.setNotifierFailed(true);
    if (!isComputer(session.device.kind)) throw error;
    // A browser plays the tone before it shows the notification, so the runner's retry would repeat the tone.
    logError(error, "Updating the browser's notifications failed");
  };

  const post = async (notification, prefs) => {
    try {
      await notifier.post({ ...notification, memberId: session.memberId }, prefs);
      buttonGuard.recordPost(notification, scheduler.getTime());
      restrictionMonitor.setNotifierFailed(false);
    } catch (error) {
      handleFailure(error);
    }
    // The ringer mode and Do Not Disturb can change while the phone is locked, and no event reports that.
    if (notification.isAudible) await restrictionMonitor.refresh();
    return restrictionMonitor.getPostRestrictions(notification);
  };

  const dismiss = async (id) => {
    try {
      await notifier.dismiss(id);
      buttonGuard.recordDismissal(id, scheduler.getTime());
    } catch (error) {
      handleFailure(error);
    }
  };

  return { post, dismiss };
};
