import { HOUR_MS, SECOND_MS } from "../../src/constants/durations";
import { AVAILABLE_CHANGES } from "../../src/domain/members";
import { getAllowedActions } from "../../src/domain/requestActions";
import { isSameTarget } from "../../src/domain/targets";

const SIGNAL_LABELS = ["Patient seated", "Ready for check", "Step out first", "Urgent"];
// Members act on the first rows of the queue, which makes them race.
const VISIBLE_ROW_COUNT = 2;
const LONG_QUEUE_LENGTH = 30;
// A timed send is dated this far back, so that its timer of one minute ends during the run.
const TIMED_SEND_AGE_MS = 58 * SECOND_MS;
const BUSY_DURATION_MS = 3 * SECOND_MS;

export const pickItem = (items, randomInteger) => items[randomInteger % items.length];

const getStepTarget = (office, { targetKind, targetChoice }) => {
  if (targetKind === "person") return pickItem(office.members, targetChoice).target;
  return targetKind === "group" ? office.groupTarget : office.nextTarget;
};

const sendFromPhone = ({ office, timedSignal }, { phone }, step) => {
  const session = phone.getSession();
  const draft = office.createDraft({
    signal: pickItem(SIGNAL_LABELS, step.choice),
    target: getStepTarget(office, step),
  });
  if (!step.isTimed) return session.sendSignal(draft);
  return session.sendSignal(
    { ...draft, signalTypeId: timedSignal.id },
    { tappedAt: Date.now() - TIMED_SEND_AGE_MS },
  );
};

const getStatusChanges = (status) => {
  const getEndTime = (durationMs) => new Date(Date.now() + durationMs).toISOString();
  const changesByStatus = {
    available: {},
    busy: { available: false },
    busyWithEnd: { available: false, busyUntil: getEndTime(BUSY_DURATION_MS) },
    offDuty: { offDutyUntil: getEndTime(6 * HOUR_MS) },
  };
  return { ...AVAILABLE_CHANGES, ...changesByStatus[status] };
};

const setStatusFromPhone = async ({ phone, statusTaps }, step) => {
  const changes = getStatusChanges(step.status);
  const clientId = await phone.getSession().updateAvailability(changes);
  statusTaps.push({ clientId, changes });
  return clientId;
};

const listTransitions = ({ openRequests, member }, action) =>
  openRequests
    .filter((request) => getAllowedActions(request, member).includes(action))
    .map((request) => ({ request, action }));

const getReassignPayload = (office, request, step) => {
  const target = getStepTarget(office, step);
  if (!step.isRoomChange && !isSameTarget(target, request)) return target;
  return { roomId: request.roomId === office.room.id ? office.otherRoom.id : office.room.id };
};

const transitionFromPhone = ({ office }, { phone }, { request, action }, step) => {
  const isOnNotification = step.source === "notification" && ["ack", "done"].includes(action);
  const source = isOnNotification ? "notification" : "app";
  const payload = action === "reassign" ? getReassignPayload(office, request, step) : {};
  return phone.getSession().transitionRequest(request.clientId, action, { source, payload });
};

/** Resolves to the tap's `clientId`. Without a request for `step.action`, it shortens a long queue or sends. */
const tapOnPhone = (clinic, actor, step) => {
  if (step.action === "status") return setStatusFromPhone(actor, step);
  const state = actor.phone.getState();
  const pickTransition = (action) =>
    pickItem(listTransitions(state, action).slice(0, VISIBLE_ROW_COUNT), step.choice);
  const isQueueLong = state.openRequests.length > LONG_QUEUE_LENGTH;
  const actions = isQueueLong ? [step.action, "done", "cancel"] : [step.action];
  const transition = actions.map(pickTransition).find(Boolean);
  return transition
    ? transitionFromPhone(clinic, actor, transition, step)
    : sendFromPhone(clinic, actor, step);
};

/** Returns the promise of the tap's result, or null when the watch offers no such action now. */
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
export const performTap = async ({ clinic, actor, step, watchTaps }) => {
  const watchTap = actor.watch && step.source === "watch" && tapOnWatch(actor.watch, step);
  if (watchTap) watchTaps.push(watchTap);
  else actor.tapClientIds.push(await tapOnPhone(clinic, actor, step));
};
