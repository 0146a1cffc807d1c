/**
 * @typedef {object} OutboxEntry
 * @property {string} clientId
 * @property {"send" | "transition" | "member" | "prefs"} kind
 * @property {"app" | "notification" | "watch"} source Where the member tapped.
 * @property {number} queuedAt The server's time of the tap, in epoch milliseconds.
 * @property {{ id: string | null, clientId: string, signalTypeId: string, roomId: string }} [request]
 *   For a send or a transition. `id` is null until the server has accepted the send.
 * @property {object} [draft] For a send: the signal, the room, the note and the target.
 * @property {import("../domain/requestActions").RequestAction} [action] For a transition.
 * @property {object} [payload] For a transition: the fields of the HTTP body beside `action`.
 * @property {object} [changes] For the kinds "member" and "prefs".
 * @property {string} [deviceId] For the kind "prefs".
 */

/**
 * A settled entry. It is stored with the outbox, so that a rejection is still reported after a restart,
 * and so that a repeated watch message gets the result of the first.
 * @typedef {Pick<OutboxEntry, "clientId" | "kind" | "source" | "request" | "action" | "payload"> & {
 *   status: "accepted" | "rejected", reason: string | null, isReported: boolean }} OutboxResult
 */

/**
 * The entry of a rejected send, which is kept until the member dismisses it or tries again.
 * @typedef {OutboxEntry & { reason: string }} RejectedSend
 */

const MAX_REPORTED_RESULT_COUNT = 200;

export const EMPTY_OUTBOX = { entries: [], results: [], rejectedSends: [] };

const createResult = ({ clientId, kind, source, request, action, payload }, outcome) => ({
  clientId,
  kind,
  source,
  request,
  action,
  payload,
  ...outcome,
});

const appendResults = (results, newResults) => {
  const allResults = [...results, ...newResults];
  const firstKeptIndex = allResults.length - MAX_REPORTED_RESULT_COUNT;
  return allResults.filter((result, index) => index >= firstKeptIndex || !result.isReported);
};

const dependsOn = (entry, sendEntry) =>
  entry.kind === "transition" && entry.request.id === null && entry.request.clientId === sendEntry.clientId;

/** Whether the member cancelled the send of `sendEntry` before the server had accepted it. */
export const isSendCancelled = ({ entries }, sendEntry) =>
  entries.some((entry) => entry.action === "cancel" && dependsOn(entry, sendEntry));

export const addEntry = (outbox, entry) => {
  const isKnown = [...outbox.entries, ...outbox.results].some(({ clientId }) => clientId === entry.clientId);
  return isKnown ? outbox : { ...outbox, entries: [...outbox.entries, entry] };
};

/** The transitions that depend on an accepted send get the request's id from `response`. */
export const acceptEntry = (outbox, acceptedEntry, response) => ({
  ...outbox,
  entries: outbox.entries
    .filter((entry) => entry !== acceptedEntry)
    .map((entry) =>
      dependsOn(entry, acceptedEntry) ? { ...entry, request: { ...entry.request, id: response.id } } : entry,
    ),
  results: appendResults(outbox.results, [
    createResult(acceptedEntry, { status: "accepted", reason: null, isReported: true }),
  ]),
});

/** Whether the member has yet to be told of a rejection with the same request, `source` and `reason`. */
const isRepeatedRejection = ({ results }, { request, source }, reason) =>
  request !== undefined &&
  results.some(
    (result) =>
      !result.isReported &&
      result.request?.clientId === request.clientId &&
      result.source === source &&
      result.reason === reason,
  );

/**
 * The transitions that depend on a rejected send are rejected with it. They need no report of their own, and
 * neither does a repeated rejection, such as that of a Done after a rejected On my way.
 */
export const rejectEntry = (outbox, rejectedEntry, reason) => {
  const { entries, results, rejectedSends } = outbox;
  const dependentEntries = entries.filter((entry) => dependsOn(entry, rejectedEntry));
  const createRejection = (entry, isReported) =>
    createResult(entry, { status: "rejected", reason, isReported });
  const canTryAgain = rejectedEntry.kind === "send" && !isSendCancelled(outbox, rejectedEntry);
  return {
    entries: entries.filter((entry) => entry !== rejectedEntry && !dependentEntries.includes(entry)),
    results: appendResults(results, [
      createRejection(rejectedEntry, isRepeatedRejection(outbox, rejectedEntry, reason)),
      ...dependentEntries.map((entry) => createRejection(entry, true)),
    ]),
    rejectedSends: canTryAgain ? [...rejectedSends, { ...rejectedEntry, reason }] : rejectedSends,
  };
};

export const markReported = (outbox, clientId) => ({
  ...outbox,
  results: outbox.results.map((result) =>
    result.clientId === clientId ? { ...result, isReported: true } : result,
  ),
});

/** A member who removes a rejected send has seen its reason, so its result counts as reported. */
export const removeRejectedSend = (outbox, clientId) => ({
  ...markReported(outbox, clientId),
  rejectedSends: outbox.rejectedSends.filter((rejectedSend) => rejectedSend.clientId !== clientId),
});
