import { EMPTY_OUTBOX, acceptEntry, addEntry, rejectEntry } from "../../src/sync/outboxState";

const createEntry = (clientId) => ({ clientId, kind: "member", source: "app", changes: { available: true } });

const acceptNewEntries = (outbox, entryCount) =>
  Array.from({ length: entryCount }, (_, index) => createEntry(`accepted-${index}`)).reduce(
    (nextOutbox, entry) => acceptEntry(addEntry(nextOutbox, entry), entry),
    outbox,
  );

test("only the latest 200 reported results are kept", () => {
  const { results } = acceptNewEntries(EMPTY_OUTBOX, 201);

  expect(results).toHaveLength(200);
  expect(results[0].clientId).toBe("accepted-1");
});

test("an unreported rejection is kept behind 200 later results", () => {
  const entry = createEntry("rejected");
  const outbox = rejectEntry(addEntry(EMPTY_OUTBOX, entry), entry, "Already taken by Provider B");

  const { results } = acceptNewEntries(outbox, 200);

  expect(results[0]).toMatchObject({ clientId: "rejected", isReported: false });
});

test.each([
  ["the same request", "first", ["ack"]],
  ["another request", "second", ["ack", "done"]],
])(
  "the rejections to report after an On my way and a Done for %s",
  (_, doneRequestClientId, expectedActions) => {
    const entries = [
      { clientId: "1", kind: "transition", action: "ack", request: { id: "1", clientId: "first" } },
      {
        clientId: "2",
        kind: "transition",
        action: "done",
        request: { id: "2", clientId: doneRequestClientId },
      },
    ];

    const { results } = entries.reduce(
      (outbox, entry) => rejectEntry(outbox, entry, "Already taken by Provider B"),
      { ...EMPTY_OUTBOX, entries },
    );

    expect(results.filter(({ isReported }) => !isReported).map(({ action }) => action)).toEqual(
      expectedActions,
    );
  },
);
