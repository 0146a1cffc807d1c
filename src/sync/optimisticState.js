import { MINUTE_MS } from "../constants/durations";
import { REQUEST_ACTIONS } from "../domain/requestActions";

// The displayed state is the cache with the outbox's entries applied. A rejected entry is removed from the
// outbox, so no change is ever rolled back.

const UNKNOWN_SIGNAL = { urgency: 1, lateAfterMinutes: 10, alertDelayMinutes: 0 };

const formatIsoTime = (time) => new Date(time).toISOString();

/** Returns the request that the entry of a send would create. */
const createUnsentRequest = ({ clientId, draft, queuedAt }, member, directory) => {
  const signal = { ...UNKNOWN_SIGNAL, ...directory.signalsById[draft.signalTypeId] };
  const createdTime = queuedAt + signal.alertDelayMinutes * MINUTE_MS;
  return {
    ...draft,
    id: null,
    clientId,
    senderId: member.id,
    status: "waiting",
    urgency: signal.urgency,
    // The server alone decides the recipients.
    recipientIds: [],
    receipts: [],
    candidateId: null,
    assigneeId: null,
    sentAt: formatIsoTime(queuedAt),
    createdAt: formatIsoTime(createdTime),
    lateAt: formatIsoTime(createdTime + signal.lateAfterMinutes * MINUTE_MS),
  };
};

/** Returns null when the request has changed so that the server will reject or ignore the transition. */
const getTransitionChanges = (request, { action, payload, queuedAt }, member, directory) => {
  // A room's computer answers on behalf of `payload.memberId`.
  const actor = directory.membersById[payload.memberId] ?? member;
  const { isAllowed, getChanges } = REQUEST_ACTIONS[action];
  const hasAssigneeChanged = Boolean(payload.assigneeId) && payload.assigneeId !== request.assigneeId;
  if (hasAssigneeChanged || !isAllowed(request, actor)) return null;
  return getChanges({ memberId: actor.id, time: formatIsoTime(queuedAt), payload });
};

/**
 * A request that an entry creates or changes gains `isUnconfirmed`, the given `isPending`, and
 * `confirmedRequest`, its cached state if it has one. Every other request keeps its identity.
 */
export const applyOutboxToRequests = (cachedRequests, entries, member, directory, isPending) => {
  if (entries.length === 0) return cachedRequests;
  const changedClientIds = new Set(entries.map(({ request }) => request?.clientId));
  const isChanged = ({ clientId }) => changedClientIds.has(clientId);
  const confirmedRequests = new Map(
    cachedRequests.filter(isChanged).map((request) => [request.clientId, request]),
  );
  const displayedRequests = new Map(confirmedRequests);

  const setUnconfirmedRequest = (request) => {
    const confirmedRequest = confirmedRequests.get(request.clientId);
    displayedRequests.set(request.clientId, { ...request, isUnconfirmed: true, isPending, confirmedRequest });
  };

  for (const entry of entries) {
    const request = displayedRequests.get(entry.request?.clientId);
    if (entry.kind === "send" && !request) {
      setUnconfirmedRequest(createUnsentRequest(entry, member, directory));
    }
    if (entry.kind === "transition" && request) {
      const changes = getTransitionChanges(request, entry, member, directory);
      if (changes) setUnconfirmedRequest({ ...request, ...changes });
    }
  }
  return [...cachedRequests.filter((request) => !isChanged(request)), ...displayedRequests.values()];
};

const applyChanges = (value, entries) =>
  entries.reduce((changedValue, { changes }) => ({ ...changedValue, ...changes }), value);

export const applyOutboxToMember = (cachedMember, entries) =>
  applyChanges(
    cachedMember,
    entries.filter(({ kind }) => kind === "member"),
  );

/** Returns the fields of `defaultPrefs` only, without the server's ids. */
export const applyOutboxToPrefs = (defaultPrefs, cachedPrefs, entries, deviceId) => {
  const deviceEntries = entries.filter((entry) => entry.deviceId === deviceId);
  const prefs = applyChanges(cachedPrefs ?? defaultPrefs, deviceEntries);
  return Object.fromEntries(Object.keys(defaultPrefs).map((name) => [name, prefs[name]]));
};
