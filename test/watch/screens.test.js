import { setImmediate as flushPromises } from "node:timers/promises";
import { fireEvent } from "@testing-library/react-native";
import { MINUTE_MS, ROW_MOVE_GUARD_MS } from "../../src/constants/durations";
import { createFakePhone, createWatchRow } from "../fakes/fakePhone";
import { createFakeWatch } from "../fakes/fakeWatch";
import { waitUntil } from "../support/waitUntil";
import { renderWatch } from "./renderWatch";

const openWatchApp = async (queue, watchOptions) => {
  const watch = createFakeWatch(watchOptions);
  watch.scheduler.pauseTime();
  const phone = createFakePhone(watch.watchBridge);
  await phone.sendQueue(queue);
  const [screen] = renderWatch(watch);
  await screen.findByRole("button", { name: "Send again" });
  return { watch, phone, screen };
};

test.each([
  ["neverOpened", "Open Roomcue on your phone once and sign in."],
  ["signedOut", "Sign in on your phone"],
  ["loading", "Loading your queue"],
  ["planExcluded", "Not included in your office plan"],
])("the status %s reads %s", async (status, expectedText) => {
  const { phone, screen } = await openWatchApp();

  await phone.sendStatus(status);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("an unreachable phone replaces the queue with the instruction to open the app", async () => {
  const { watch, screen } = await openWatchApp({ rows: [createWatchRow()] });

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
  const { screen } = await openWatchApp({ connection: "offline", lastSyncText: "10:02 AM" });

  expect(screen.getByText("Last synced at 10:02 AM")).toBeOnTheScreen();
  expect(screen.queryByText("Nothing waiting")).toBeNull();
});

test("Done on the detail screen is sent for that request", async () => {
  const { phone, screen } = await openWatchApp({ rows: [createWatchRow({ note: "One question" })] });
  await screen.pressReadyButton(/^Patient seated/);
  await screen.findByText("One question");

  await screen.pressReadyButton(/^Done/);
  await flushPromises();

  expect(phone.actions).toMatchObject([{ requestClientId: "Room 2", action: "done" }]);
});

test("the back button returns from the detail screen to Received", async () => {
  const { watch, screen } = await openWatchApp({ rows: [createWatchRow({ note: "One question" })] });
  await screen.pressReadyButton(/^Patient seated/);
  await screen.findByText("One question");

  watch.pressBackButton();

  expect(await screen.findByText("1 waiting")).toBeOnTheScreen();
});

test("rows ignore presses 100 ms after a new row has taken the top position", async () => {
  const { watch, phone, screen } = await openWatchApp({ rows: [createWatchRow()] });
  watch.scheduler.advanceTime(ROW_MOVE_GUARD_MS);
  await phone.sendQueue({ rows: [createWatchRow({ roomName: "Room 4" }), createWatchRow()] });
  await screen.findByText("Room 4");
  watch.scheduler.advanceTime(100);

  await screen.press("Done: Patient seated, Room 4");
  await screen.press("Done: Patient seated, Room 2");
  await flushPromises();

  expect(phone.actions).toEqual([]);
});

test("a row reads Pending until the phone replies", async () => {
  const { watch, screen } = await openWatchApp({ rows: [createWatchRow()] });
  watch.setDroppedTypes(["result"]);

  await screen.pressReadyButton(/^On my way/);

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
});

test("a failure stays on the screen", async () => {
  const { watch, phone, screen } = await openWatchApp({ rows: [createWatchRow()] });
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
  const { screen } = await openWatchApp({ isMotionReduced });

  fireEvent.press(screen.getByRole("button", { name: "Send again" }));

  expect(screen.getByTestId("watch-screen")).toHaveStyle({ opacity: 0, transform: [{ translateX }] });
});

test("Turn on alerts asks for the notification permission", async () => {
  const { watch, screen } = await openWatchApp({}, { areNotificationsEnabled: false });

  await screen.pressReadyButton("Turn on alerts");

  expect(watch.tray.store.getState().areEnabled).toBe(true);
});
