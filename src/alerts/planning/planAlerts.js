import { isOffDuty } from "../../domain/members";
import { omitPrefsEntries } from "../../domain/pendingActions";
import { getWaitingRequests } from "../../domain/requestRules";
import { EMPTY_ALERT_HISTORY, clampTimes } from "./alertHistory";
import { planPendingNotice, planRejectionNotice, planUnansweredNotice } from "./notices";
import { planReminder } from "./reminder";
import { planRequestAlerts } from "./requestAlerts";

/** Selects what the rules look at. */
const createContext = ({ state, history, now, sources, pendingSources, isForeground }) => {
  const { member, outboxEntries, outboxResults, connectionStatus } = state;
  const isOwnAction = ({ source }) => sources.includes(source);
  // A send has the same `clientId` as its request.
  const ownActionIds = new Set(
    [...outboxEntries, ...outboxResults].filter(isOwnAction).map(({ clientId }) => clientId),
  );
  const requests = isOffDuty(member, now) ? [] : state.openRequests;

  return {
    state,
    history: clampTimes(history, now),
    now,
    isForeground,
    // Offline, a request that looks Waiting may have been answered long ago.
    isQueueCurrent: connectionStatus === "online" || connectionStatus === "polling",
    waitingRequests: getWaitingRequests(requests, member.id).filter(
      ({ clientId, releasedAt }) => releasedAt !== null || !ownActionIds.has(clientId),
    ),
    acknowledgedRequests: requests.filter(({ assigneeId }) => assigneeId === member.id),
    sentRequests: requests.filter(
      ({ senderId, status, isPending }) => senderId === member.id && status === "waiting" && !isPending,
    ),
    pendingEntries: omitPrefsEntries(outboxEntries).filter(({ source }) => pendingSources.includes(source)),
  };
};

const serializeContent = ({ title, body, actions, requestClientId }) =>
  JSON.stringify([title, body, actions, requestClientId]);

/** Only the first audible notification sounds. It is posted last, which puts it on top. */
const selectPosts = (notifications, postedContents) => {
  const audibleNotifications = notifications.filter(({ isAudible }) => isAudible);
  const [audibleNotification] = audibleNotifications;
  const silentPosts = notifications
    .filter((notification) => notification !== audibleNotification)
    .filter(
      (notification) =>
        notification.isAudible || serializeContent(notification) !== postedContents[notification.id],
    )
    .map((notification) => ({ ...notification, isAudible: false }))
    .reverse();
  if (!audibleNotification) return silentPosts;
  const alertKey = audibleNotifications.map(({ id }) => id).join();
  return [...silentPosts, { ...audibleNotification, alertKey }];
};

/**
 * Decides which notifications one device posts and dismisses now. It is a pure function.
 * @param {object} input
 * @param {import("../../sync/sessionStore").SessionState} input.state
 * @param {typeof EMPTY_ALERT_HISTORY} input.history The `history` of the previous plan.
 * @param {number} input.now The server's time in epoch milliseconds.
 * @param {string[]} input.sources The outbox `source` values that mean a tap on this device.
 * @param {string[]} input.pendingSources The `source` values whose Pending actions this device reports.
 * @param {boolean} input.isEnabled The device's `notify` preference.
 * @param {boolean} input.isForeground Whether the app is on the screen, where it reports rejections itself.
 * @returns {{ posts: import("./notifications").AlertNotification[], dismissedIds: string[], history: object,
 *   nextPlanTime: number }} `nextPlanTime` is Infinity when only a change of `state` can make anything due.
 */
export const planAlerts = ({ isEnabled, ...input }) => {
  const { state, history, now } = input;
  const postedIds = Object.keys(history.contents);
  if (!isEnabled)
    return { posts: [], dismissedIds: postedIds, history: EMPTY_ALERT_HISTORY, nextPlanTime: Infinity };

  const context = createContext(input);
  const requestPlan = planRequestAlerts(context);
  const reminderPlan = planReminder(context, requestPlan.records);
  const pendingPlan = planPendingNotice(context);
  const rejectionPlan = planRejectionNotice(context);
  const unansweredPlan = planUnansweredNotice(context);

  const plans = [requestPlan, rejectionPlan, pendingPlan, reminderPlan, unansweredPlan];
  const notifications = plans.flatMap((plan) => plan.notifications);
  const contents = Object.fromEntries(
    notifications.map((notification) => [notification.id, serializeContent(notification)]),
  );
  const dueTimes = plans.flatMap((plan) => plan.dueTimes);
  if (isOffDuty(state.member, now)) dueTimes.push(Date.parse(state.member.offDutyUntil));

  return {
    posts: selectPosts(notifications, history.contents),
    dismissedIds: postedIds.filter((id) => !(id in contents)),
    history: {
      requests: requestPlan.records,
      remindedAt: reminderPlan.remindedAt,
      unansweredIds: unansweredPlan.notifiedIds,
      pendingIds: pendingPlan.notifiedIds,
      rejectedIds: rejectionPlan.notifiedIds,
      contents,
    },
    nextPlanTime: Math.min(...dueTimes.filter((time) => time > now)),
  };
};
