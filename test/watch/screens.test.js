import { setImmediate as flushPromises } from "node:timers/promises";
import { fireEvent } from "@testing-library/react-native";
import { Linking, PermissionsAndroid } from "react-native";
import App from "../../App";
import { MINUTE_MS, ROW_MOVE_GUARD_MS } from "../../src/constants/durations";
import { createWatchAdapters } from "../../watch/src/adapters/watchAdapters";
import WatchApp from "../../watch/WatchApp";
import { createFakePhone, createWatchRow } from "../fakes/fakePhone";
import { createFakeScheduler } from "../fakes/fakeScheduler";
import { createFakeWatch } from "../fakes/fakeWatch";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { renderApps, renderScreens } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";
import { startPhoneAndWatch } from "../support/watch";

jest.mock("../../modules/watch-bridge", () => ({ watchBridgeModule: { isScreenRound: () => true } }));

const FACE = { size: 192, isRound: true };
const RECENT_SEND_NAME = /^Send again: Patient seated, Room 2/;

const server = setUpTestServer();

/** Returns the watch's screen, then one for each of `phones`. */
const renderWatch = (watch, phones = []) => {
  const [screen, ...phoneScreens] = renderScreens([
    <WatchApp key="watch" client={watch.client} face={FACE} />,
    ...phones.map((phone, index) => <App key={index} runtime={phone.runtime} />),
  ]);
  /** Resolves after the time for which a control that has just appeared ignores presses. */
  const findReadyButton = async (name) => {
    const button = await screen.findByRole("button", { name });
    watch.scheduler.advanceTime(ROW_MOVE_GUARD_MS);
    return button;
  };
  const tap = async (name) => fireEvent.press(await findReadyButton(name));
  return [{ ...screen, findReadyButton, tap }, ...phoneScreens];
};

describe("with a fake phone", () => {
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
    await screen.tap(/^Patient seated/);
    await screen.findByText("One question");

    await screen.tap(/^Done/);
    await flushPromises();

    expect(phone.actions).toMatchObject([{ requestClientId: "Room 2", action: "done" }]);
  });

  test("the back button returns from the detail screen to Received", async () => {
    const { watch, screen } = await openWatchApp({ rows: [createWatchRow({ note: "One question" })] });
    await screen.tap(/^Patient seated/);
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

    await screen.tap(/^On my way/);

    expect(await screen.findByText("Pending")).toBeOnTheScreen();
  });

  test("a failure stays on the screen", async () => {
    const { watch, phone, screen } = await openWatchApp({ rows: [createWatchRow()] });
    phone.result = { status: "rejected", text: "Already taken by Provider C", detail: "" };
    await screen.tap(/^On my way/);
    await screen.findByRole("button", { name: "OK" });

    watch.scheduler.advanceTime(MINUTE_MS);
    await flushPromises();

    expect(screen.getByText("Already taken by Provider C")).toBeOnTheScreen();
  });

  test.each([
    [false, 32],
    [true, 0],
  ])(
    "with isMotionReduced %s a screen enters from %i dp to the right",
    async (isMotionReduced, translateX) => {
      const { screen } = await openWatchApp({ isMotionReduced });

      fireEvent.press(screen.getByRole("button", { name: "Send again" }));

      expect(screen.getByTestId("watch-screen")).toHaveStyle({ opacity: 0, transform: [{ translateX }] });
    },
  );

  test("Turn on alerts asks for the notification permission", async () => {
    const { watch, screen } = await openWatchApp({}, { areNotificationsEnabled: false });

    await screen.tap("Turn on alerts");

    expect(watch.tray.store.getState().areEnabled).toBe(true);
  });
});

describe("with the real phone and server", () => {
  let office;

  beforeEach(async () => {
    office = await createOffice(server);
  });

  /** Staff A's watch on its send list, after one request that has ended unless it `isWaiting`. */
  const openSendList = async ({ isWaiting } = {}) => {
    const request = await office.createRequest();
    if (!isWaiting) await office.providerB.postTransition(request, "done");
    const { watch } = await startPhoneAndWatch(server, { member: office.staff });
    const [screen] = renderWatch(watch);
    await screen.tap("Send again");
    return screen;
  };

  const getStatuses = async () => (await office.staff.getRequests()).map(({ status }) => status).sort();

  test("On my way on the watch shows the provider on the sender's row", async () => {
    const { watch } = await startPhoneAndWatch(server, { member: office.providerB });
    const [screen, sender] = renderWatch(watch, [await startDevice(server, { member: office.staff })]);
    await sender.openTab("Sent");
    await office.createRequest();

    await screen.tap(/^On my way/);

    expect(await sender.findByText("Provider B is on the way")).toBeOnTheScreen();
  });

  test("the timer follows the server's clock when the phone's and the watch's are wrong", async () => {
    const { watch } = await startPhoneAndWatch(server, {
      member: office.providerB,
      scheduler: createFakeScheduler({ clockErrorMs: -7 * MINUTE_MS }),
      watchOptions: { clockErrorMs: 3 * MINUTE_MS },
    });
    const request = await office.createRequest({ queuedSeconds: 20.3 });
    watch.scheduler.pauseTime();
    await watch.waitForRow(request);

    const [screen] = renderWatch(watch);

    expect(await screen.findByRole("timer")).toHaveTextContent("0:20");
  });

  test("a repeated signal takes one tap on the send list", async () => {
    const screen = await openSendList();

    await screen.tap(RECENT_SEND_NAME);
    await screen.findByText("Sent");

    const [request] = await office.staff.getRequests();
    expect(request).toMatchObject({ status: "waiting", senderId: office.staff.id, ...office.createDraft() });
  });

  test("a double tap sends once and asks no question", async () => {
    const screen = await openSendList();
    const card = await screen.findReadyButton(RECENT_SEND_NAME);

    fireEvent.press(card);
    fireEvent.press(card);
    await screen.findByText("Sent");

    expect(await getStatuses()).toEqual(["done", "waiting"]);
  });

  test("Undo cancels the send", async () => {
    const screen = await openSendList();
    await screen.tap(RECENT_SEND_NAME);

    await screen.tap("Undo");
    await screen.findByText("Cancelled");

    expect(await getStatuses()).toEqual(["cancelled", "done"]);
  });

  test("a signal that is already waiting is not sent without a question", async () => {
    const screen = await openSendList({ isWaiting: true });

    await screen.tap(RECENT_SEND_NAME);
    await screen.findByText("Already waiting");

    expect(await getStatuses()).toEqual(["waiting"]);
  });

  test("Send anyway sends the duplicate", async () => {
    const screen = await openSendList({ isWaiting: true });
    await screen.tap(RECENT_SEND_NAME);

    await screen.tap("Send anyway");
    await screen.findByText("Sent");

    expect(await getStatuses()).toEqual(["waiting", "waiting"]);
  });

  test("a signal whose last target is off duty is not sent", async () => {
    const screen = await openSendList();
    const offDutyUntil = new Date(Date.now() + 60 * MINUTE_MS).toISOString();
    await office.providerB.httpClient.patch("/members/me", { offDutyUntil });

    await screen.tap(/Unavailable · Provider B$/);
    await screen.findByText("Not sent. Choose who on your phone.");

    expect(await getStatuses()).toEqual(["done"]);
  });

  describe("Settings", () => {
    const openWatchSettings = async (watchOptions) => {
      const { phone, watch } = await startPhoneAndWatch(server, { member: office.providerB, watchOptions });
      const [screen] = renderApps([phone]);
      await screen.openTab("Settings");
      await screen.press(/^Watch/);
      return { phone, watch, screen };
    };

    test("a change of vibration is stored as the watch's preference", async () => {
      const { phone, screen } = await openWatchSettings();

      await screen.press("Long", "radio");
      await phone.waitForEmptyOutbox();

      expect(await office.providerB.httpClient.get("/prefs")).toMatchObject([
        { deviceKind: "watch", vibration: "long" },
      ]);
    });

    test("a watch without the notification permission gets the last setup step", async () => {
      const { screen } = await openWatchSettings({ areNotificationsEnabled: false });

      expect(await screen.findByText(/tap “Turn on alerts”/)).toBeOnTheScreen();
    });

    test("a plan without the watch replaces the preferences with the plan message", async () => {
      const { screen } = await openWatchSettings();

      await office.update({ plan: "basic" });

      expect(
        await screen.findByRole("heading", { name: "Not included in your office plan" }),
      ).toBeOnTheScreen();
      expect(screen.queryByText("Vibration")).toBeNull();
    });
  });
});

test("opening the phone app ends the watch's setup message", async () => {
  const { phone, watch } = await startPhoneAndWatch(server);

  const [screen] = renderWatch(watch, [phone]);

  expect(await screen.findByText("Sign in on your phone")).toBeOnTheScreen();
});

test.each([
  ["granted", 0],
  ["never_ask_again", 1],
])(
  "a permission request that ends in %s opens the watch's settings %i times",
  async (result, expectedCount) => {
    jest.spyOn(PermissionsAndroid, "request").mockResolvedValue(result);
    Linking.openSettings.mockClear();

    await createWatchAdapters().device.requestNotificationPermission();

    expect(Linking.openSettings).toHaveBeenCalledTimes(expectedCount);
  },
);
