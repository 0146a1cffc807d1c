import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { createAndroidRestrictions } from "../../src/adapters/android/androidRestrictions";
import { DEFAULT_DEVICE_PREFS } from "../../src/constants/prefs";
import { AndroidImportance, androidSystem } from "../fakes/fakeExpoNotifications";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-notifications", () => jest.requireActual("../fakes/fakeExpoNotifications"));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-battery", () => ({ isBatteryOptimizationEnabledAsync: jest.fn() }));

const restrictions = createAndroidRestrictions({ hasBackgroundService: true });

beforeEach(() => {
  androidSystem.reset();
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
    Object.assign(androidSystem, systemState);

    expect(await restrictions.list(DEFAULT_DEVICE_PREFS)).toEqual(expectedRestrictions);
  });

  test("include battery optimization", async () => {
    isBatteryOptimizationEnabledAsync.mockResolvedValueOnce(true);

    expect(await restrictions.list(DEFAULT_DEVICE_PREFS)).toEqual(["batteryOptimization"]);
  });
});
