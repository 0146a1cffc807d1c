import { createFakePhone, createWatchRow } from "../fakes/fakePhone";
import { createFakeWatch } from "../fakes/fakeWatch";
import { renderWatch, renderWithFakePhone } from "./renderWatch";

const VERSION_1_0_0_SNAPSHOT = {
  protocolVersion: 1,
  type: "snapshot",
  relayId: "5d1c2b8e-7f0a-4c53-9a41-0e6b3f2d9c17",
  version: 4,
  serverTime: 1799420460000,
  status: "ready",
  memberId: "a3f4e6d2-19b7-4c08-8d55-7c2e91b0f6a4",
  queue: {
    connection: "live",
    lastSyncText: null,
    isMotionReduced: false,
    waitingCount: 1,
    recentSends: [],
    results: [],
    rows: [
      {
        signalLabel: "Patient seated",
        signalColor: "#1565C0",
        roomName: "Room 2",
        locationHint: "Front hall",
        senderName: "Staff A",
        targetText: "To you",
        assigneeText: null,
        clientId: "c81b7a90-3e2f-4d6c-b1a8-52f09d4e7b33",
        status: "waiting",
        createdAt: "2027-01-08T15:00:00Z",
        note: null,
        isPending: false,
        actions: ["ack", "done"],
      },
    ],
    omittedCount: 0,
  },
};

const getLoggedMessages = (watch) => watch.logError.mock.calls.map(([error]) => error.message);

test("a snapshot of phone app 1.0.0 shows its row with the answer buttons", async () => {
  const watch = createFakeWatch();
  createFakePhone(watch.watchBridge).getResponse = async () => JSON.stringify(VERSION_1_0_0_SNAPSHOT);

  const [screen] = renderWatch(watch);

  expect(await screen.findByText("From Staff A · To you")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "On my way: Patient seated, Room 2" })).toBeOnTheScreen();
  expect(getLoggedMessages(watch)).toEqual([]);
});

describe("with a newer phone", () => {
  test.each([
    ['Unknown action "snooze"', { actions: ["ack", "done", "snooze"] }],
    ['Unknown request status "paused"', { status: "paused" }],
    ['Unknown icon "tooth"', { signalIcon: "tooth" }],
  ])("%s is logged once, and its row is shown", async (expectedMessage, fields) => {
    const { watch, phone, screen } = await renderWithFakePhone({ rows: [createWatchRow(fields)] });

    await phone.sendQueue({ rows: [createWatchRow(fields)] });

    expect(screen.getByText("Room 2")).toBeOnTheScreen();
    expect(getLoggedMessages(watch)).toEqual([expectedMessage]);
  });

  test("an unknown action is a button with the phone's label", async () => {
    const actions = [{ action: "snooze", label: "Snooze" }];
    const { phone, screen } = await renderWithFakePhone({ rows: [createWatchRow({ actions })] });
    await screen.pressReadyButton(/^Patient seated/);

    await screen.pressReadyButton("Snooze");
    await screen.findByText("Accepted");

    expect(phone.taps).toMatchObject([{ action: "snooze" }]);
  });

  test("a result with an unknown status shows its text with OK", async () => {
    const { phone, screen } = await renderWithFakePhone({ rows: [createWatchRow()] });
    phone.result = { status: "deferred", text: "Held for review", detail: "" };

    await screen.pressReadyButton(/^On my way/);

    expect(await screen.findByText("Held for review")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "OK" })).toBeOnTheScreen();
  });

  test("an unknown session status refers to the phone", async () => {
    const { phone, screen } = await renderWithFakePhone();

    await phone.sendStatus("suspended");

    expect(await screen.findByText("Open the app on your phone")).toBeOnTheScreen();
  });
});
