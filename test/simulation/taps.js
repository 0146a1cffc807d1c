import { getAllowedActions } from "../../src/utils/requestRules";

const SIGNAL_LABELS = ["Patient seated", "Ready for check", "Step out first", "Urgent"];
// Members mostly act on the top of the queue, which is what makes them race.
const VISIBLE_ROW_COUNT = 2;

export const pickItem = (items, randomInteger) => items[randomInteger % items.length];

const sendFromPhone = (office, { phone }, step) => {
  const personTarget = pickItem(office.members, step.choice).target;
  const target = { person: personTarget, group: office.groupTarget, next: office.nextTarget }[
    step.targetKind
  ];
  return phone
    .getSession()
    .sendSignal(office.createDraft({ signal: pickItem(SIGNAL_LABELS, step.choice), target }));
};

/** A member with nothing to answer sends a signal, so that every step is one action. */
const tapOnPhone = async (office, actor, step) => {
  const { openRequests, member } = actor.phone.getState();
  const requests = openRequests.filter((request) => getAllowedActions(request, member).includes(step.action));
  const request = pickItem(requests.slice(0, VISIBLE_ROW_COUNT), step.choice);
  const isOnNotification = step.source === "notification" && ["ack", "done"].includes(step.action);
  const options = { source: isOnNotification ? "notification" : "app" };
  const clientId = await (request
    ? actor.phone.getSession().transitionRequest(request.clientId, step.action, options)
    : sendFromPhone(office, actor, step));
  actor.tapClientIds.push(clientId);
};

/** Returns the promise of the tap's outcome, or null when the watch offers no such action now. */
const tapOnWatch = (watch, step) => {
  const { queue, sendingKeys } = watch.getState();
  if (!queue) return null;
  if (step.action === "send") {
    const recentSend = pickItem(queue.recentSends, step.choice);
    return recentSend && !sendingKeys.includes(recentSend.key) ? watch.client.sendSignal(recentSend) : null;
  }
  const row = queue.rows.find(
    ({ actions, clientId }) => actions.includes(step.action) && !sendingKeys.includes(clientId),
  );
  return row ? watch.client.transitionRequest(row, step.action) : null;
};

/** Makes one tap. A watch's tap goes on in the background, as a promise in `watchTaps`. */
export const performTap = async ({ office, actor, step, watchTaps }) => {
  const watchTap = actor.watch && step.source === "watch" && tapOnWatch(actor.watch, step);
  if (watchTap) watchTaps.push(watchTap);
  else await tapOnPhone(office, actor, step);
};
