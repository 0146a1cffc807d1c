import { getAllowedActions } from "../../src/domain/requestRules";

const SIGNAL_LABELS = ["Patient seated", "Ready for check", "Step out first", "Urgent"];
// Members mostly act on the top of the queue, which is what makes them race.
const VISIBLE_ROW_COUNT = 2;
const LONG_QUEUE_LENGTH = 40;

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

const listTransitions = ({ openRequests, member }, actions) =>
  openRequests.flatMap((request) =>
    getAllowedActions(request, member)
      .filter((action) => actions.includes(action))
      .map((action) => ({ request, action })),
  );

const transitionFromPhone = ({ phone }, { request, action }, step) => {
  const isOnNotification = step.source === "notification" && ["ack", "done"].includes(action);
  const source = isOnNotification ? "notification" : "app";
  return phone.getSession().transitionRequest(request.clientId, action, { source });
};

/** A member shortens a long queue, and with nothing to answer sends a signal: every step is one action. */
const tapOnPhone = async (office, actor, step) => {
  const state = actor.phone.getState();
  const actions = state.openRequests.length > LONG_QUEUE_LENGTH ? ["done", "cancel"] : [step.action];
  const transition = pickItem(listTransitions(state, actions).slice(0, VISIBLE_ROW_COUNT), step.choice);
  const tap = transition ? transitionFromPhone(actor, transition, step) : sendFromPhone(office, actor, step);
  actor.tapClientIds.push(await tap);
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
    ({ actions, clientId }) =>
      actions.some(({ action }) => action === step.action) && !sendingKeys.includes(clientId),
  );
  return row ? watch.client.transitionRequest(row, step.action) : null;
};

/** Makes one tap. A watch's tap is not awaited: its promise is appended to `watchTaps`. */
export const performTap = async ({ office, actor, step, watchTaps }) => {
  const watchTap = actor.watch && step.source === "watch" && tapOnWatch(actor.watch, step);
  if (watchTap) watchTaps.push(watchTap);
  else await tapOnPhone(office, actor, step);
};
