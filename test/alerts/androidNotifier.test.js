import { setImmediate as flushPromises } from "node:timers/promises";
import { createAndroidNotifier } from "../../src/adapters/android/androidNotifier";
import { TEST_NOTIFICATION } from "../../src/alerts/planning/notifications";
import { SECOND_MS } from "../../src/constants/durations";
import { DEFAULT_DEVICE_PREFS } from "../../src/constants/prefs";
import { androidSystem } from "../fakes/fakeExpoNotifications";
import { createFakeScheduler } from "../fakes/fakeScheduler";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-notifications", () => jest.requireActual("../fakes/fakeExpoNotifications"));

let scheduler;
let notifier;

beforeEach(() => {
  androidSystem.reset();
  scheduler = createFakeScheduler();
  scheduler.pauseTime();
  notifier = createAndroidNotifier({ scheduler, logError: jest.fn() });
});

const runRetries = async () => {
  for (let count = 0; count < 10; count += 1) {
    await flushPromises();
    scheduler.advanceTime(SECOND_MS);
  }
};

describe("a notification that expo-notifications drops after its handler's timeout", () => {
  test("is displayed exactly once", async () => {
    androidSystem.handlerTimeoutCount = 1;

    await notifier.post(TEST_NOTIFICATION, DEFAULT_DEVICE_PREFS);
    await runRetries();

    expect(androidSystem.displayCount).toBe(1);
  });

  test("is not posted again after its dismissal", async () => {
    androidSystem.handlerTimeoutCount = 1;
    await notifier.post(TEST_NOTIFICATION, DEFAULT_DEVICE_PREFS);

    await Promise.all([notifier.dismiss("test"), runRetries()]);

    expect(androidSystem.displayCount).toBe(0);
  });

  test("is posted at most three times", async () => {
    androidSystem.handlerTimeoutCount = 5;

    await notifier.post(TEST_NOTIFICATION, DEFAULT_DEVICE_PREFS);
    await runRetries();

    expect(androidSystem.handlerTimeoutCount).toBe(2);
  });
});
