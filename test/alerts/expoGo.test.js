import { createAndroidNotifier } from "../../src/adapters/android/androidNotifier";
import { createAndroidRestrictions } from "../../src/adapters/android/androidRestrictions";
import { TEST_NOTIFICATION } from "../../src/alerts/planning/notifications";
import { DEFAULT_DEVICE_PREFS } from "../../src/constants/prefs";
import { androidSystem } from "../fakes/fakeExpoNotifications";
import { createFakeScheduler } from "../fakes/fakeScheduler";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => true }));
jest.mock("expo-notifications", () => jest.requireActual("../fakes/fakeExpoNotifications"));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-battery", () => ({}));

beforeEach(() => {
  androidSystem.reset();
  androidSystem.isExpoGo = true;
});

test("Expo Go posts a notification although its channel calls fail", async () => {
  const notifier = createAndroidNotifier({ scheduler: createFakeScheduler(), logError: jest.fn() });

  await notifier.post(TEST_NOTIFICATION, DEFAULT_DEVICE_PREFS);

  expect(androidSystem.visibleNotifications.get("test").content.title).toBe("Test alert");
});

test("Expo Go reports a missing permission although its channel calls fail", async () => {
  androidSystem.permission = { status: "denied", granted: false, canAskAgain: true };
  const restrictions = createAndroidRestrictions(null);

  expect(await restrictions.list(DEFAULT_DEVICE_PREFS)).toEqual(["permissionNeeded"]);
});
