import { ALERT_RESTRICTIONS } from "../constants/alertRestrictions";
import { NETWORK_TIMEOUT_MS } from "../constants/durations";
import { getDeliveryKind } from "../domain/deliveryKind";
import { isOffDuty } from "../domain/members";
import { sendTestAlert } from "../services/prefsService";
import { serializeTask } from "../sync/serializeTask";
import { TEST_NOTIFICATION } from "./planning/notifications";

const NO_SOCKET_PROBLEM =
  "There’s no live connection, so the test can’t arrive. Signals may be up to 30 seconds late.";
const TIMEOUT_PROBLEM = "The test didn’t arrive within 10 seconds.";
const OFF_DUTY_PROBLEM = "You’re off duty.";

/** Returns the message of each of `restrictions` that blocks an output. */
export const describeRestrictions = (restrictions) =>
  restrictions
    .map((name) => ALERT_RESTRICTIONS[name])
    .filter(({ blockedOutputs }) => blockedOutputs.length > 0)
    .map(({ message }) => message);

/** Posts the test alerts that the server sends to `device`, until `stop` is called. */
export const startTestAlerts = ({ session, adapters: { scheduler, logError }, device, postNotification }) => {
  let resolveProblems = null;

  const listProblems = (alertRestrictions) => {
    const isMemberOffDuty = isOffDuty(session.store.getState().member, session.getServerTime());
    // The test is about the time when the member is not looking at the app.
    const input = { deviceKind: device.kind, isOffDuty: isMemberOffDuty, isInUse: false, alertRestrictions };
    if (getDeliveryKind(input) !== null) return [];
    const problems = describeRestrictions(alertRestrictions);
    return isMemberOffDuty ? [OFF_DUTY_PROBLEM, ...problems] : problems;
  };

  const postTestAlert = async () => {
    try {
      return await postNotification(TEST_NOTIFICATION);
    } catch (error) {
      logError(error, "Posting the test alert failed");
      return ["notifierFailed"];
    }
  };

  const stop = session.subscribeToTestAlerts(async (deviceId) => {
    if (deviceId !== device.id) return;
    const alertRestrictions = await postTestAlert();
    resolveProblems?.(listProblems(alertRestrictions));
  });

  /**
   * Sends a test alert through the server. Resolves to the messages that say why the device would not confirm
   * a signal, or to an empty list if it would. Rejects if the HTTP call fails.
   */
  const run = async () => {
    // The alert can arrive before the HTTP response does.
    const problems = new Promise((resolve) => (resolveProblems = resolve));
    await sendTestAlert(session.httpClient, device.id);
    if (session.store.getState().connectionStatus !== "online") return [NO_SOCKET_PROBLEM];
    const cancelTimeout = scheduler.schedule(() => resolveProblems([TIMEOUT_PROBLEM]), NETWORK_TIMEOUT_MS);
    return problems.finally(cancelTimeout);
  };

  return { run: serializeTask(run), stop };
};
