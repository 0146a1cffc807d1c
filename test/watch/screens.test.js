import { setImmediate as flushPromises } from "node:timers/promises";
import { fireEvent } from "@testing-library/react-native";
import { MINUTE_MS } from "../../src/constants/durations";
import { createWatchRow } from "../fakes/fakePhone";
import { createFakeWatch } from "../fakes/fakeWatch";
import { waitUntil } from "../support/waitUntil";
import { advanceTimeInSteps } from "../support/watch";
import { renderWatch, renderWithFakePhone } from "./renderWatch";

test.each([
  ["neverOpened", "Open Roomcue on your phone once and sign in."],
  ["signedOut", "Sign in on your phone"],
  ["loading", "Loading your queue"],
  ["planExcluded", "Not included in your office plan"],
])("the status %s reads %s", async (status, expectedText) => {
  const { phone, screen } = await renderWithFakePhone();

  await phone.sendStatus(status);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("an unreachable phone replaces the queue with the instruction to open the app", async () => {
  const { watch, screen } = await renderWithFakePhone({ rows: [createWatchRow()] });

  watch.setPeerStatus("disconnected");

  expect(await screen.findByText("Open the app on your phone")).toBeOnTheScreen();
  expect(screen.queryByText("Room 2")).toBeNull();
});

test("a phone that has never answered gets the setup message", async () => {
  const watch = createFakeWatch();
  const [screen] = renderWatch(watch);

  await waitUntil(() => {
    watch.scheduler.advanceTime(5000);
    return watch.getState().status !== "connecting";
  });

  expect(await screen.findByText("Finish setup")).toBeOnTheScreen();
});

test("an offline phone's empty queue does not claim that nothing is waiting", async () => {
  const { screen } = await renderWithFakePhone({ connection: "offline", lastSyncText: "10:02 AM" });

  expect(screen.getByText("Last synced at 10:02 AM")).toBeOnTheScreen();
  expect(screen.queryByText("Nothing waiting")).toBeNull();
});

test("Done on the detail screen is sent for that request", async () => {
  const { phone, screen } = await renderWithFakePhone({ rows: [createWatchRow()] });
  await screen.pressReadyButton(/^Patient seated/);
  await screen.findByRole("heading", { name: "Room 2" });

  await screen.pressReadyButton(/^Done/);
  await flushPromises();

  expect(phone.taps).toMatchObject([{ requestClientId: "Room 2", action: "done" }]);
});

test("the back button returns from the detail screen to Received", async () => {
  const { watch, screen } = await renderWithFakePhone({ rows: [createWatchRow()] });
  await screen.pressReadyButton(/^Patient seated/);
  await screen.findByRole("heading", { name: "Room 2" });

  watch.pressBackButton();

  expect(await screen.findByText("1 waiting")).toBeOnTheScreen();
});

test("a row shows its request's note", async () => {
  const { screen } = await renderWithFakePhone({ rows: [createWatchRow({ note: "One question" })] });

  expect(screen.getByText("One question")).toBeOnTheScreen();
});

test("a list of only acknowledged requests counts them as answered", async () => {
  const { screen } = await renderWithFakePhone({
    rows: [createWatchRow({ status: "acknowledged", actions: ["done"] })],
  });

  expect(screen.getByText("1 answered")).toBeOnTheScreen();
});

test.each([
  [50, "#23272E"],
  [70, "#3D2C12"],
  [130, "#451D20"],
])(
  "after %i s a row that is late after 2 minutes is filled with %s",
  async (waitSeconds, backgroundColor) => {
    const { screen } = await renderWithFakePhone({
      rows: [createWatchRow({ waitSeconds, lateAfterMinutes: 2 })],
    });

    expect(screen.getByRole("button", { name: /^Patient seated/ })).toHaveStyle({ backgroundColor });
  },
);

test("a button sends the payload that the phone gave it", async () => {
  const button = { action: "reassign", label: "Pass to next available", payload: { targetKind: "next" } };
  const { phone, screen } = await renderWithFakePhone({ rows: [createWatchRow({ actions: [button] })] });
  await screen.pressReadyButton(/^Patient seated/);

  await screen.pressReadyButton("Pass to next available");
  await flushPromises();

  expect(phone.taps).toMatchObject([{ action: "reassign", payload: { targetKind: "next" } }]);
});

test("Try again repeats an unconfirmed tap with the same clientId", async () => {
  const { watch, screen } = await renderWithFakePhone({ rows: [createWatchRow()] });
  watch.setDroppedTypes(["result"]);
  await screen.pressReadyButton(/^On my way/);
  await advanceTimeInSteps(watch.scheduler.advanceTime, 15000);
  watch.setDroppedTypes([]);

  await screen.pressReadyButton("Try again");
  await screen.findByText("Accepted");

  const clientIds = watch.messages
    .filter(({ type }) => type === "transition")
    .map(({ clientId }) => clientId);
  expect([clientIds.length, new Set(clientIds).size]).toEqual([4, 1]);
});

test("a row reads Pending until the phone responds", async () => {
  const { watch, screen } = await renderWithFakePhone({ rows: [createWatchRow()] });
  watch.setDroppedTypes(["result"]);

  await screen.pressReadyButton(/^On my way/);

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
});

test("a failure stays on the screen", async () => {
  const { watch, phone, screen } = await renderWithFakePhone({ rows: [createWatchRow()] });
  phone.result = { status: "rejected", text: "Already taken by Provider C", detail: "" };
  await screen.pressReadyButton(/^On my way/);
  await screen.findByRole("button", { name: "OK" });

  watch.scheduler.advanceTime(MINUTE_MS);
  await flushPromises();

  expect(screen.getByText("Already taken by Provider C")).toBeOnTheScreen();
});

test.each([
  [false, 32],
  [true, 0],
])("with isMotionReduced %s a screen enters from %i dp to the right", async (isMotionReduced, translateX) => {
  const { screen } = await renderWithFakePhone({ isMotionReduced });

  fireEvent.press(screen.getByRole("button", { name: "Send again" }));

  expect(screen.getByTestId("watch-screen")).toHaveStyle({ opacity: 0, transform: [{ translateX }] });
});

test("Turn on alerts asks for the notification permission", async () => {
  const { watch, screen } = await renderWithFakePhone({}, { areNotificationsEnabled: false });

  await screen.pressReadyButton("Turn on alerts");

  expect(watch.tray.store.getState().areNotificationsEnabled).toBe(true);
});
