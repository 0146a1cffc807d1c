import * as fc from "fast-check";
import { mergeByVersion } from "../../src/sync/mergeByVersion";
import { applyOutboxToRequests } from "../../src/sync/optimisticState";

fc.configureGlobal({ seed: 20270108, numRuns: 300 });

const MEMBER = { id: "member", role: "provider" };
const DIRECTORY = { signalsById: {}, membersById: {} };

const idArbitrary = fc.constantFrom("a", "b", "c", "d");
const statusArbitrary = fc.constantFrom("waiting", "acknowledged", "done", "cancelled");

/** Every state that the server's requests went through, oldest first. */
const historyArbitrary = fc.array(fc.tuple(idArbitrary, statusArbitrary), { maxLength: 20 }).map((changes) =>
  changes.map(([id, status], index) => ({
    id,
    clientId: id,
    status,
    senderId: MEMBER.id,
    assigneeId: status === "acknowledged" ? "other member" : null,
    recipientIds: [MEMBER.id],
    version: index + 1,
  })),
);

const entriesArbitrary = fc.array(
  fc
    .tuple(idArbitrary, fc.constantFrom("send", "ack", "done", "cancel", "release"))
    .map(([clientId, action]) => ({
      kind: action === "send" ? "send" : "transition",
      clientId,
      request: { clientId },
      draft: {},
      action,
      payload: {},
      queuedAt: 0,
    })),
);

const indexByClientId = (requests) =>
  Object.fromEntries(requests.map((request) => [request.clientId, request]));

const getSnapshot = (history) => Object.values(indexByClientId(history));

/** Calls `check` with many caches and outboxes, and the requests that the member would see. */
const forAllOutboxes = (check) =>
  fc.assert(
    fc.property(historyArbitrary.map(getSnapshot), entriesArbitrary, (cachedRequests, entries) => {
      const visibleRequests = applyOutboxToRequests(cachedRequests, entries, MEMBER, DIRECTORY);
      check({ cachedRequests, entries, visibleRequests });
    }),
  );

test("events and fetches, repeated and in any order, add up to a fresh snapshot", () => {
  const deliveryArbitrary = historyArbitrary.chain((history) => {
    const events = history.map((request) => [request]);
    const fetches = history.map((_, index) => getSnapshot(history.slice(0, index)));
    const messages = [...events, ...events, ...fetches];
    return fc.tuple(fc.constant(history), fc.shuffledSubarray(messages, { minLength: messages.length }));
  });

  fc.assert(
    fc.property(deliveryArbitrary, ([history, messages]) => {
      expect(indexByClientId(messages.reduce(mergeByVersion, []))).toEqual(indexByClientId(history));
    }),
  );
});

test("merging nothing newer keeps the list's identity", () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      const snapshot = getSnapshot(history);

      expect(mergeByVersion(snapshot, history)).toBe(snapshot);
    }),
  );
});

test("each cached or Pending request is visible exactly once", () => {
  forAllOutboxes(({ cachedRequests, entries, visibleRequests }) => {
    const sends = entries.filter(({ kind }) => kind === "send");
    const expectedIds = Object.keys(indexByClientId([...cachedRequests, ...sends]));

    expect(visibleRequests.map(({ clientId }) => clientId).sort()).toEqual(expectedIds.sort());
  });
});

test("the outbox never changes a request that has ended or that another member took", () => {
  forAllOutboxes(({ cachedRequests, visibleRequests }) => {
    const settledRequests = cachedRequests.filter(({ status }) => status !== "waiting");

    expect(visibleRequests).toEqual(expect.arrayContaining(settledRequests));
  });
});

test("a request is unconfirmed exactly when it differs from the cache", () => {
  forAllOutboxes(({ cachedRequests, visibleRequests }) => {
    const changedRequests = visibleRequests.filter((request) => !cachedRequests.includes(request));

    expect(visibleRequests.filter(({ isUnconfirmed }) => isUnconfirmed)).toEqual(changedRequests);
  });
});
