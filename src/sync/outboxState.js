/**
 * @typedef {object} OutboxEntry
 * @property {string} clientId
 * @property {"send" | "transition" | "member" | "prefs"} kind
 * @property {"app" | "notification" | "watch"} source Where the member tapped.
 * @property {number} queuedAt The server's time of the tap, in epoch milliseconds.
 * @property {{ id: string | null, clientId: string, signalTypeId: string, roomId: string }} [request]
 *   For a send or a transition. `id` is null until the server has accepted the send.
 * @property {object} [draft] For a send: the signal, the room, the note and the target.
 * @property {import("../domain/requestRules").TransitionAction} [action] For a transition.
 * @property {object} [changes] For the kinds "member" and "prefs".
 * @property {string} [deviceId] For the kind "prefs".
 */

/**
 * A settled entry. It is stored with the outbox, so that a restart cannot hide a rejection, and so that
 * a repeated watch message finds its answer.
 * @typedef {Pick<OutboxEntry, "clientId" | "kind" | "source" | "request" | "action"> & {
 *   status: "accepted" | "rejected", reason: string | null, isReported: boolean }} OutboxResult
 */

const MAX_REPORTED_RESULT_COUNT = 200;

export const EMPTY_OUTBOX = { entries: [], results: [] };

const createResult = ({ clientId, kind, source, request, action }, outcome) => ({
  clientId,
  kind,
  source,
  request,
  action,
  ...outcome,
});

const appendResults = (results, newResults) => {
  const allResults = [...results, ...newResults];
  const firstKeptIndex = allResults.length - MAX_REPORTED_RESULT_COUNT;
  return allResults.filter((result, index) => index >= firstKeptIndex || !result.isReported);
};

const dependsOn = (entry, sendEntry) =>
  entry.kind === "transition" && entry.request.id === null && entry.request.clientId === sendEntry.clientId;

export const addEntry = (outbox, entry) => {
  const isKnown = [...outbox.entries, ...outbox.results].some(({ clientId }) => clientId === entry.clientId);
  return isKnown ? outbox : { ...outbox, entries: [...outbox.entries, entry] };
};

/** Transitions queued behind an accepted send get the request's id from `reply`. */
export const acceptEntry = ({ entries, results }, acceptedEntry, reply) => ({
  entries: entries
    .filter((entry) => entry !== acceptedEntry)
    .map((entry) =>
      dependsOn(entry, acceptedEntry) ? { ...entry, request: { ...entry.request, id: reply.id } } : entry,
    ),
  results: appendResults(results, [
    createResult(acceptedEntry, { status: "accepted", reason: null, isReported: true }),
  ]),
});

/** Transitions queued behind a rejected send are rejected with it; the send's report covers them. */
export const rejectEntry = ({ entries, results }, rejectedEntry, reason) => {
  const isRejected = (entry) => entry === rejectedEntry || dependsOn(entry, rejectedEntry);
  const newResults = entries
    .filter(isRejected)
    .map((entry) => createResult(entry, { status: "rejected", reason, isReported: entry !== rejectedEntry }));
  return {
    entries: entries.filter((entry) => !isRejected(entry)),
    results: appendResults(results, newResults),
  };
};

export const markReported = (outbox, clientId) => ({
  ...outbox,
  results: outbox.results.map((result) =>
    result.clientId === clientId ? { ...result, isReported: true } : result,
  ),
});
