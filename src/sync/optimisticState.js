import { getAllowedActions } from "../domain/requestRules";

// What the member sees is the cache with the outbox applied on top. A rejected entry simply leaves the
// outbox, so nothing is ever rolled back.

const createPendingRequest = ({ clientId, draft, queuedAt }, member, directory) => ({
  ...draft,
  id: null,
  clientId,
  senderId: member.id,
  status: "waiting",
  urgency: directory.signalsById[draft.signalTypeId]?.urgency ?? 1,
  // The server alone decides the recipients.
  recipientIds: [],
  candidateId: null,
  assigneeId: null,
  createdAt: new Date(queuedAt).toISOString(),
  isPending: true,
});

const getTransitionChanges = ({ action, queuedAt }, memberId) => {
  const time = new Date(queuedAt).toISOString();
  return {
    ack: { status: "acknowledged", assigneeId: memberId, acknowledgedAt: time },
    done: { status: "done", assigneeId: memberId, doneAt: time },
    cancel: { status: "cancelled", cancelledById: memberId, cancelledAt: time },
    release: { status: "waiting", assigneeId: null, releasedById: memberId, releasedAt: time },
  }[action];
};

/** A request with an undelivered send or transition has `isPending`; any other keeps its identity. */
export const applyOutboxToRequests = (cachedRequests, entries, member, directory) => {
  if (entries.length === 0) return cachedRequests;
  const requestsByClientId = new Map(cachedRequests.map((request) => [request.clientId, request]));
  for (const entry of entries) {
    const request = requestsByClientId.get(entry.request?.clientId);
    if (entry.kind === "send" && !request) {
      requestsByClientId.set(entry.clientId, createPendingRequest(entry, member, directory));
    }
    if (entry.kind === "transition" && request && getAllowedActions(request, member).includes(entry.action)) {
      const changes = getTransitionChanges(entry, member.id);
      requestsByClientId.set(request.clientId, { ...request, ...changes, isPending: true });
    }
  }
  return [...requestsByClientId.values()];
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
