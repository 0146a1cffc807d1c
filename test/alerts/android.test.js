import { createAndroidAdapters } from "../../src/adapters/android/androidAdapters";
import { createAndroidNotifier } from "../../src/adapters/android/androidNotifier";
import { createAndroidResponses } from "../../src/adapters/android/androidResponses";
import { createAndroidRestrictions } from "../../src/adapters/android/androidRestrictions";
import { createNativeScheduler } from "../../src/adapters/android/nativeScheduler";
import { SECOND_MS } from "../../src/constants/durations";
import { createFakeBackgroundServiceModule } from "../fakes/fakeBackgroundServiceModule";
import { AndroidImportance, DEFAULT_ACTION_IDENTIFIER, androidSystem } from "../fakes/fakeExpoNotifications";
import { startDevice } from "../support/device";
import { freezeGlobalTimers } from "../support/globalTimers";
import { setUpRestartableServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-notifications", () => jest.requireActual("../fakes/fakeExpoNotifications"));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-battery", () => ({ isBatteryOptimizationEnabledAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({}));

const server = setUpRestartableServer();
const logError = jest.fn();
let nativeModule;
let office;

beforeEach(() => {
  androidSystem.reset();
  nativeModule = createFakeBackgroundServiceModule();
});

const waitForNotification = ({ clientId }) =>
  waitUntil(() => androidSystem.visibleNotifications.get(`request.${clientId}`));

const waitForAnswer = (request) =>
  waitUntil(async () => {
    const currentRequest = await office.staff.getRequest(request);
    return currentRequest.status !== "waiting" && currentRequest;
  });

describe("a locked phone, with no React tree and frozen global timers,", () => {
  let phone;

  beforeEach(async () => {
    freezeGlobalTimers();
    office = await createOffice(server);
    const scheduler = createNativeScheduler(nativeModule);
    phone = await startDevice(server, {
      member: office.providerB,
      scheduler,
      notifier: createAndroidNotifier({ scheduler, logError }),
      notificationResponses: createAndroidResponses(nativeModule, { scheduler, logError }),
      alertRestrictions: createAndroidRestrictions(nativeModule),
    });
    phone.appVisibility.setForeground(false);
  });

  test("posts a signal with three buttons that do not open the app", async () => {
    const notification = await waitForNotification(await office.createRequest());

    expect(notification).toMatchObject({
      content: { title: "Patient seated · Room 2", body: "From Staff A · To you", sound: true },
      channel: { importance: AndroidImportance.HIGH, sound: "chime.wav", vibrationPattern: [0, 300] },
      buttons: [
        { buttonTitle: "On my way", options: { opensAppToForeground: false } },
        { buttonTitle: "Done", options: { opensAppToForeground: false } },
        { buttonTitle: "Busy 10 min", options: { opensAppToForeground: false } },
      ],
    });
  });

  test("keeps the note out of the notification", async () => {
    const notification = await waitForNotification(await office.createRequest({ note: "Night guard" }));

    expect(JSON.stringify(notification)).not.toContain("Night guard");
  });

  test("acknowledges a request from its button", async () => {
    const request = await office.createRequest();

    nativeModule.system.storeButtonPress(await waitForNotification(request), "ack");

    expect(await waitForAnswer(request)).toMatchObject({
      status: "acknowledged",
      assigneeId: office.providerB.id,
    });
  });

  test("is alerted and answers after the server restarts", async () => {
    await server.kill();
    await server.start();
    // The maximum reconnection delay.
    nativeModule.system.advanceTime(15 * SECOND_MS);
    const request = await office.createRequest();

    nativeModule.system.storeButtonPress(await waitForNotification(request), "ack");

    expect(await waitForAnswer(request)).toMatchObject({ status: "acknowledged" });
  });

  test("delivers every button that was pressed while the process was dead", async () => {
    const requests = [await office.createRequest(), await office.createRequest()];
    const notifications = await Promise.all(requests.map(waitForNotification));

    await phone.restart(() => {
      nativeModule.system.storeButtonPress(notifications[0], "ack");
      nativeModule.system.storeButtonPress(notifications[1], "done");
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
      await phone.restart(() => androidSystem.sendResponse(notification, DEFAULT_ACTION_IDENTIFIER));
    });

    test("navigates to its request", () => {
      expect(phone.runtime.deviceAlerts.store.getState().destination.requestClientId).toBe(request.clientId);
    });

    test("does not navigate again after a restart", async () => {
      await phone.restart();

      expect(phone.runtime.deviceAlerts.store.getState().destination).toBeNull();
    });
  });

  test("uses Pulse for the next alert after a change from Short", async () => {
    await waitForNotification(await office.createRequest());

    await phone.getSession().updateDevicePrefs({ vibration: "pulse" });

    const { channel } = await waitForNotification(await office.createRequest());
    expect(channel.vibrationPattern).toEqual([0, 180, 140, 180, 140, 180, 140, 180]);
  });

  test("posts urgency 4 on a channel with its own tone and vibration", async () => {
    const { channel } = await waitForNotification(await office.createRequest({ signal: "Urgent" }));

    expect(channel).toMatchObject({
      name: "Urgent signals",
      sound: "urgent.wav",
      vibrationPattern: [0, 700, 150, 150, 150, 700, 150, 150, 150, 700],
    });
  });

  test.each([
    [{ sound: false }, { name: "Urgent signals (No sound)", sound: null, enableVibrate: true }],
    [
      { vibration: "off" },
      { name: "Urgent signals (No vibration)", sound: "urgent.wav", enableVibrate: false },
    ],
  ])("follows the preference %j for urgency 4", async (prefs, expectedChannel) => {
    await phone.getSession().updateDevicePrefs(prefs);

    const { channel } = await waitForNotification(await office.createRequest({ signal: "Urgent" }));

    expect(channel).toMatchObject(expectedChannel);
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
    createAndroidAdapters({ serverUrl: server.url, logError });
  await startDevice(server, {
    member: office.providerB,
    scheduler,
    notifier,
    notificationResponses,
    alertRestrictions,
    backgroundService,
  });
  const request = await office.createRequest();

  androidSystem.sendResponse(await waitForNotification(request), "done");

  expect(await waitForAnswer(request)).toMatchObject({ status: "done" });
});
