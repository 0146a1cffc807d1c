import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { impactAsync } from "expo-haptics";
import { createAndroidAdapters } from "../../src/adapters/android/androidAdapters";
import { createAndroidNotifier } from "../../src/adapters/android/androidNotifier";
import { createAndroidPreview } from "../../src/adapters/android/androidPreview";
import { createAndroidResponses } from "../../src/adapters/android/androidResponses";
import { createAndroidRestrictions } from "../../src/adapters/android/androidRestrictions";
import { createNativeScheduler } from "../../src/adapters/android/nativeScheduler";
import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { DEFAULT_DEVICE_PREFS } from "../../src/constants/prefs";
import { createFakeBackgroundServiceModule } from "../fakes/fakeBackgroundServiceModule";
import { AndroidImportance, DEFAULT_ACTION_IDENTIFIER, system } from "../fakes/fakeExpoNotifications";
import { createFakeScheduler } from "../fakes/fakeScheduler";
import { registerCleanup } from "../support/cleanup";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";

jest.mock("expo-notifications", () => jest.requireActual("../fakes/fakeExpoNotifications"));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-battery", () => ({ isBatteryOptimizationEnabledAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({ ImpactFeedbackStyle: {}, impactAsync: jest.fn() }));

const server = setUpTestServer();
const restrictions = createAndroidRestrictions({ hasBackgroundService: true });
let nativeModule;
let office;

beforeEach(() => {
  system.reset();
  jest.clearAllMocks();
  nativeModule = createFakeBackgroundServiceModule();
});

const waitForNotification = ({ clientId }) =>
  waitUntil(() => system.visibleNotifications.get(`request.${clientId}`));

const waitForAnswer = (request) =>
  waitUntil(async () => {
    const currentRequest = await office.staff.getRequest(request);
    return currentRequest.status !== "waiting" && currentRequest;
  });

describe("a locked phone, with no React tree and frozen global timers,", () => {
  let phone;

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
    office = await createOffice(server);
    const scheduler = createNativeScheduler(nativeModule);
    phone = await startDevice(server, {
      member: office.providerB,
      scheduler,
      notifier: createAndroidNotifier(scheduler),
      notificationResponses: createAndroidResponses(nativeModule),
      alertRestrictions: restrictions,
    });
    phone.appVisibility.setForeground(false);
  });

  afterEach(() => jest.useRealTimers());

  test("posts a signal with two buttons that do not open the app", async () => {
    const notification = await waitForNotification(await office.createRequest());

    expect(notification).toMatchObject({
      content: { title: "Patient seated · Room 2", body: "From Staff A · To you", sound: true },
      channel: { importance: AndroidImportance.HIGH, sound: "chime.wav", vibrationPattern: [0, 300] },
      buttons: [
        { buttonTitle: "On my way", options: { opensAppToForeground: false } },
        { buttonTitle: "Done", options: { opensAppToForeground: false } },
      ],
    });
  });

  test("keeps the note out of the notification", async () => {
    const notification = await waitForNotification(await office.createRequest({ note: "Night guard" }));

    expect(JSON.stringify(notification)).not.toContain("Night guard");
  });

  test("acknowledges a request from its button", async () => {
    const request = await office.createRequest();

    nativeModule.storeButtonPress(await waitForNotification(request), "ack");

    expect(await waitForAnswer(request)).toMatchObject({
      status: "acknowledged",
      assigneeId: office.providerB.id,
    });
  });

  test("is alerted and answers after the server restarts", async () => {
    await server.kill();
    await server.start();
    const request = await office.createRequest();

    nativeModule.storeButtonPress(await waitForNotification(request), "ack");

    expect(await waitForAnswer(request)).toMatchObject({ status: "acknowledged" });
  });

  test("delivers every button that was pressed while the process was dead", async () => {
    const requests = [await office.createRequest(), await office.createRequest()];
    const notifications = await Promise.all(requests.map(waitForNotification));

    await phone.restart(() => {
      nativeModule.storeButtonPress(notifications[0], "ack");
      nativeModule.storeButtonPress(notifications[1], "done");
    });

    expect(await Promise.all(requests.map(waitForAnswer))).toMatchObject([
      { status: "acknowledged" },
      { status: "done" },
    ]);
    expect(nativeModule.listButtonPresses()).toEqual([]);
  });

  describe("started by a tap on a notification,", () => {
    let request;

    beforeEach(async () => {
      request = await office.createRequest();
      const notification = await waitForNotification(request);
      await phone.restart(() => system.sendResponse(notification, DEFAULT_ACTION_IDENTIFIER));
    });

    test("opens its request", () => {
      expect(phone.runtime.deviceAlerts.store.getState().openedRequestClientId).toBe(request.clientId);
    });

    test("does not open it again after a restart", async () => {
      await phone.restart();

      expect(phone.runtime.deviceAlerts.store.getState().openedRequestClientId).toBeNull();
    });
  });

  test("uses Pulse for the next alert after a change from Short", async () => {
    await waitForNotification(await office.createRequest());

    await phone.getSession().updateDevicePrefs({ vibration: "pulse" });

    const { channel } = await waitForNotification(await office.createRequest());
    expect(channel.vibrationPattern).toEqual([0, 180, 140, 180, 140, 180, 140, 180]);
  });

  test("vibrates with sound off", async () => {
    await phone.getSession().updateDevicePrefs({ sound: false });

    expect(await waitForNotification(await office.createRequest())).toMatchObject({
      content: { sound: true },
      channel: { sound: null, enableVibrate: true },
    });
  });
});

test("without the local native modules, a notification's button still answers", async () => {
  office = await createOffice(server);
  const { scheduler, notifier, notificationResponses, alertRestrictions, backgroundService } =
    createAndroidAdapters({ serverUrl: server.url });
  await startDevice(server, {
    member: office.providerB,
    scheduler,
    notifier,
    notificationResponses,
    alertRestrictions,
    backgroundService,
  });
  const request = await office.createRequest();

  system.sendResponse(await waitForNotification(request), "done");

  expect(await waitForAnswer(request)).toMatchObject({ status: "done" });
});

describe("restrictions", () => {
  const createChannels = (fields) =>
    new Map([["signals-chime-short", { importance: AndroidImportance.HIGH, ...fields }]]);

  test.each([
    ["default settings", {}, []],
    [
      "a permission that can be asked for",
      { permission: { status: "denied", granted: false, canAskAgain: true } },
      ["permissionNeeded"],
    ],
    [
      "a permission that was permanently denied",
      { permission: { status: "denied", granted: false, canAskAgain: false } },
      ["permissionDenied"],
    ],
    [
      "a channel set to silent",
      { channels: createChannels({ importance: AndroidImportance.LOW }) },
      ["channelSilenced"],
    ],
    ["Do Not Disturb", { interruptionFilter: 2 }, ["doNotDisturb"]],
    [
      "Do Not Disturb with an exception for signals",
      { interruptionFilter: 2, channels: createChannels({ bypassDnd: true }) },
      [],
    ],
    [
      "total silence despite an exception",
      { interruptionFilter: 3, channels: createChannels({ bypassDnd: true }) },
      ["doNotDisturb"],
    ],
  ])("are read from %s", async (_, systemState, expectedRestrictions) => {
    Object.assign(system, systemState);

    expect(await restrictions.list(DEFAULT_DEVICE_PREFS)).toEqual(expectedRestrictions);
  });

  test("include battery optimization", async () => {
    isBatteryOptimizationEnabledAsync.mockResolvedValueOnce(true);

    expect(await restrictions.list(DEFAULT_DEVICE_PREFS)).toEqual(["batteryOptimization"]);
  });
});

describe("the native scheduler", () => {
  test("runs tasks in the order of their times, without the cancelled ones", async () => {
    const scheduler = createNativeScheduler(nativeModule);
    const names = [];

    scheduler.schedule(() => names.push("late"), 200);
    scheduler.schedule(() => names.push("cancelled"), 10)();
    scheduler.schedule(() => names.push("early"), 0);

    await waitUntil(() => names.includes("late"));
    expect(names).toEqual(["early", "late"]);
  });

  test("runs a task that became due during sleep as soon as it is next used", async () => {
    const scheduler = createNativeScheduler(nativeModule);
    const reminder = new Promise((resolve) => scheduler.schedule(() => resolve("ran"), 5 * MINUTE_MS));
    nativeModule.suspendCpu(5 * MINUTE_MS);

    scheduler.schedule(() => {}, 35 * SECOND_MS);

    await expect(reminder).resolves.toBe("ran");
  });

  test("keeps its time when the device's clock is set forward", () => {
    const scheduler = createNativeScheduler(nativeModule);
    const startTime = scheduler.getTime();

    const dateNow = jest.spyOn(Date, "now").mockReturnValue(startTime + 30 * MINUTE_MS);
    registerCleanup(() => dateNow.mockRestore());

    expect(scheduler.getTime() - startTime).toBeLessThan(MINUTE_MS);
  });

  test("wakes a sleeping phone no sooner than in a minute", () => {
    createNativeScheduler(nativeModule).schedule(() => {}, 0);

    expect(nativeModule.setTimer).toHaveBeenLastCalledWith(0, 60000);
  });
});

test.each([
  ["off", 0],
  ["short", 5],
  ["long", 20],
  ["pulse", 12],
])("the preview of %s vibration replaces the previous one with %i impacts", (vibration, expectedCount) => {
  const scheduler = createFakeScheduler();
  const preview = createAndroidPreview(scheduler);
  preview.playVibration("long");

  preview.playVibration(vibration);
  scheduler.advanceTime(2 * SECOND_MS);

  expect(impactAsync).toHaveBeenCalledTimes(expectedCount);
});
