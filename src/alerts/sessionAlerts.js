import { MINUTE_MS } from "../constants/durations";
import { isOutputBlocked } from "../domain/deliveryKind";
import { startAlertRunner } from "./alertRunner";
import { createButtonGuard } from "./buttonGuard";
import { enqueueButtonPress } from "./buttonPresses";
import { ENDED_REQUEST_NOTIFICATION } from "./planning/notifications";
import { findRejectionReporter } from "./rejectionAlerts";
import { createSessionNotifier } from "./sessionNotifier";
import { describeRestrictions } from "./testAlerts";

const RECENT_USE_MS = MINUTE_MS;

/** Whether the system hides notifications. The runner retries a failed post, so that is not counted. */
const isHiddenBySystem = ({ restrictions }) =>
  isOutputBlocked(
    "display",
    restrictions.filter((name) => name !== "notifierFailed"),
  );

/** Runs one session's alerts on this phone or computer, and handles the presses of their buttons. */
export const startSessionAlerts = ({
  session,
  watchRelay,
  adapters,
  restrictionMonitor,
  showUnattendedToast,
}) => {
  const { scheduler, appVisibility } = adapters;
  const buttonGuard = createButtonGuard();
  let lastUseTime = -Infinity;

  const isInUse = () =>
    appVisibility.isForeground() && Math.abs(scheduler.getTime() - lastUseTime) < RECENT_USE_MS;

  const shouldReportRejection = (result) => {
    const state = session.store.getState();
    return (
      findRejectionReporter(result, { state, watchRelay, adapters, restrictionMonitor }) === "notification"
    );
  };

  const runner = startAlertRunner({
    session,
    adapters,
    device: {
      id: session.device.id,
      kind: session.device.kind,
      notifier: createSessionNotifier({ session, adapters, restrictionMonitor, buttonGuard }),
      getStatus: () => ({ isReachable: true, isInUse: isInUse(), canWatchNotify: watchRelay.canNotify() }),
      shouldReportRejection,
      showUnattendedToast,
    },
  });

  const unsubscribeFromRestrictions = restrictionMonitor.store.subscribe((state, previousState) => {
    if (isHiddenBySystem(previousState) && !isHiddenBySystem(state)) runner.restore();
  });

  const unsubscribeFromWatch = watchRelay.store.subscribe(() => runner.refresh());

  const recordUse = () => {
    const wasInUse = isInUse();
    lastUseTime = scheduler.getTime();
    if (!wasInUse) runner.refresh();
  };

  /** Resolves when the press has been stored in the outbox or ignored. */
  const handleButtonPress = async (press) => {
    if (!buttonGuard.acceptPress(press)) return;
    const entryClientId = await enqueueButtonPress(press, { session, scheduler });
    if (entryClientId === null) await runner.postNotification(ENDED_REQUEST_NOTIFICATION);
  };

  /** The test alert uses the routine channel, so the restrictions of the urgent channel are added. */
  const runTestAlert = async () => {
    const problems = await runner.runTestAlert();
    return [...problems, ...describeRestrictions(restrictionMonitor.listUrgentOnlyRestrictions())];
  };

  const stop = () => {
    unsubscribeFromRestrictions();
    unsubscribeFromWatch();
    return runner.stop();
  };

  return { refresh: runner.refresh, recordUse, handleButtonPress, runTestAlert, stop };
};
