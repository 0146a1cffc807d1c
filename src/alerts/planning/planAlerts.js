import { getAlertPrefs } from "../../domain/alertPrefs";
import { planAssigneeAlerts } from "./assigneeAlerts";
import { planOutageAlert, planPendingAlert } from "./connectionAlerts";
import { createPlanningContext } from "./planningContext";
import { planReminder } from "./reminder";
import { planRequestAlerts } from "./requestAlerts";
import { planUnansweredAlert, planUnattendedAlert } from "./senderAlerts";

/**
 * @typedef {object} AlertPlan
 * @property {import("./notifications").AlertNotification[]} posts In order. At most the last one is audible.
 * @property {string[]} dismissedIds
 * @property {string[]} alertedClientIds The Waiting requests that the audible post announces.
 * @property {string[]} unattendedClientIds The requests that nobody can answer, to report in a toast.
 * @property {object} history The input of the next plan.
 * @property {number} nextPlanTime Infinity when only a change of `state` can make anything due.
 */

const serializeContent = ({ title, body, actions, requestClientId }) =>
  JSON.stringify([title, body, actions, requestClientId]);

/** Only the first audible notification sounds. It is posted last, so that the system displays it on top. */
const selectPosts = (notifications, postedContents) => {
  const audibleNotifications = notifications.filter(({ isAudible }) => isAudible);
  const [audibleNotification] = audibleNotifications;
  const hasChanged = (notification) => serializeContent(notification) !== postedContents[notification.id];
  const silentPosts = notifications
    .filter((notification) => notification !== audibleNotification)
    .filter((notification) => notification.isAudible || hasChanged(notification))
    .map((notification) => ({ ...notification, isAudible: false }))
    .reverse();
  if (!audibleNotification) return silentPosts;
  const alertKey = audibleNotifications.map(({ id }) => id).join();
  return [...silentPosts, { ...audibleNotification, alertKey }];
};

const getNextPlanTime = (plans, { offDutyUntil, busyUntil }, now) => {
  const statusEndTimes = [offDutyUntil, busyUntil].filter(Boolean).map((time) => Date.parse(time));
  const dueTimes = [...plans.flatMap((plan) => plan.dueTimes), ...statusEndTimes];
  return Math.min(...dueTimes.filter((time) => time > now));
};

/**
 * Decides which notifications one device posts and dismisses now. It is a pure function.
 * @param {object} input
 * @param {import("../../sync/sessionStore").SessionState} input.state
 * @param {object} input.history The `history` of the previous plan.
 * @param {number} input.now The server's time in epoch milliseconds.
 * @param {"phone" | "watch" | "desktop" | "web"} input.deviceKind
 * @param {boolean} input.isForeground Whether the app is on the phone's or the computer's screen.
 * @param {boolean} input.canWatchNotify Whether the watch would display a notification now.
 * @returns {AlertPlan}
 */
export const planAlerts = (input) => {
  const { state, history, now, deviceKind } = input;
  const context = createPlanningContext(input);
  const requestPlan = planRequestAlerts(context);
  const unattendedPlan = planUnattendedAlert(context);

  // When several notifications are due together, the first in this order sounds and is displayed on top.
  // Signals come first, because a patient is waiting. Failures follow, because the member does not know of
  // them yet. Reminders come last, because they repeat what the member has already been told.
  const plans = [
    requestPlan,
    planPendingAlert(context),
    planOutageAlert(context),
    unattendedPlan,
    planReminder(context, requestPlan.history.requests),
    planUnansweredAlert(context),
    planAssigneeAlerts(context),
  ];

  // The history also advances while `notify` is off, so that switching it on repeats no sound.
  const { notify } = getAlertPrefs(state, deviceKind);
  const notifications = notify ? plans.flatMap((plan) => plan.notifications) : [];
  const contents = Object.fromEntries(
    notifications.map((notification) => [notification.id, serializeContent(notification)]),
  );

  return {
    posts: selectPosts(notifications, history.contents),
    dismissedIds: Object.keys(history.contents).filter((id) => !(id in contents)),
    alertedClientIds: plans.flatMap((plan) => plan.alertedClientIds ?? []),
    unattendedClientIds: unattendedPlan.unattendedClientIds,
    history: Object.assign({ contents }, ...plans.map((plan) => plan.history)),
    nextPlanTime: getNextPlanTime(plans, state.member, now),
  };
};
