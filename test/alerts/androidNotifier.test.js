import { setImmediate as flushPromises } from "node:timers/promises";
import { createAndroidNotifier } from "../../src/adapters/android/androidNotifier";
import { TEST_NOTIFICATION } from "../../src/alerts/planning/notifications";
import { DEFAULT_DEVICE_PREFS } from "../../src/constants/prefs";
import { androidSystem } from "../fakes/fakeExpoNotifications";
import { createFakeScheduler } from "../fakes/fakeScheduler";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-notifications", () => jest.requireActual("../fakes/fakeExpoNotifications"));

let scheduler;
let logError;
let notifier;

beforeEach(() => {
  androidSystem.reset();
  scheduler = createFakeScheduler();
  scheduler.pauseTime();
  logError = jest.fn();
  notifier = createAndroidNotifier({ scheduler, logError });
});

test.each([
  [249, ["test"]],
  [250, ["test", "second"]],
])("%i ms after two consecutive posts the visible notifications are %j", async (elapsedMs, expectedIds) => {
  await notifier.post(TEST_NOTIFICATION, DEFAULT_DEVICE_PREFS);
  notifier.post({ ...TEST_NOTIFICATION, id: "second" }, DEFAULT_DEVICE_PREFS);

  scheduler.advanceTime(elapsedMs);
  await flushPromises();

  expect([...androidSystem.visibleNotifications.keys()]).toEqual(expectedIds);
});

test("an error of the notification handler is logged", () => {
  const error = new Error("Notification handling timed out");

  androidSystem.notificationHandler.handleError("test", error);

  expect(logError).toHaveBeenCalledWith(error, "Displaying the notification test failed");
});
