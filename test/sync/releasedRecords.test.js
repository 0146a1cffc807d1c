import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
// The storage of a phone that ran version 1.0.0 and went offline. It is never edited.
import releasedRecords from "./formatVersion1.json";

const server = setUpTestServer();
let device;

const writeRecords = (storage, records) => {
  for (const [key, value] of Object.entries(records)) {
    storage.values.set(key, typeof value === "string" ? value : JSON.stringify(value));
  }
};

beforeEach(async () => {
  device = await startDevice(server);
  device.proxy.setOnline(false);
  await device.restart(() => {
    writeRecords(device.storage, releasedRecords.storage);
    writeRecords(device.secureStorage, releasedRecords.secureStorage);
  });
});

test("no record is logged as corrupt", () => {
  expect(device.logError).not.toHaveBeenCalled();
});

test("the cached queue opens with the outbox applied", () => {
  expect(device.getState().openRequests).toMatchObject([
    { status: "waiting", note: "Needs a second opinion", isPending: true },
    { status: "acknowledged", note: null, receipts: [] },
    { status: "acknowledged", note: "Bring the loupes", isPending: true },
  ]);
});

test("a cached request is late after 10 minutes", () => {
  const { createdAt, lateAt } = device.getState().openRequests[1];

  expect(Date.parse(lateAt) - Date.parse(createdAt)).toBe(600000);
});

test("the built-in signals get their keys", () => {
  const builtInKeys = device.getState().directory.signals.map(({ builtInKey }) => builtInKey);

  expect(builtInKeys).toEqual(["ready_for_check", "patient_seated", "step_out_first", "urgent", null]);
});

test("the unreported rejection is kept", () => {
  expect(device.getState().outboxResults).toMatchObject([{ reason: "Already taken by Provider C" }]);
});

test("every outbox entry is kept when the record is saved in the current format", async () => {
  await device.getSession().updateWatchPrefs({ sound: true });

  await device.restart();

  const kinds = device.getState().outboxEntries.map(({ kind }) => kind);
  expect(kinds).toEqual(["transition", "send", "member", "prefs", "prefs"]);
});
