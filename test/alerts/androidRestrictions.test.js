import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { createAndroidRestrictions } from "../../src/adapters/android/androidRestrictions";
import { DEFAULT_DEVICE_PREFS } from "../../src/constants/prefs";
import { createFakeBackgroundServiceModule } from "../fakes/fakeBackgroundServiceModule";
import { AndroidImportance, androidSystem } from "../fakes/fakeExpoNotifications";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-notifications", () => jest.requireActual("../fakes/fakeExpoNotifications"));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-battery", () => ({ isBatteryOptimizationEnabledAsync: jest.fn() }));

const RINGER_MODES = { silent: 0, vibrate: 1 };

const nativeModule = createFakeBackgroundServiceModule();
const restrictions = createAndroidRestrictions(nativeModule);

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
    [
      "a channel whose sound and vibration were both switched off",
      { channels: createChannels({ sound: null, enableVibrate: false }) },
      ["channelSilenced"],
    ],
    ["a channel that only vibrates", { channels: createChannels({ sound: null, enableVibrate: true }) }, []],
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

  test.each([
    ["silent", ["ringerSilent"]],
    ["vibrate", []],
  ])("for the ringer mode %s are %j", async (mode, expectedRestrictions) => {
    nativeModule.getRingerMode.mockReturnValueOnce(RINGER_MODES[mode]);

    expect(await restrictions.list(DEFAULT_DEVICE_PREFS)).toEqual(expectedRestrictions);
  });

  test("omit the silent ringer mode that Android reports during Do Not Disturb", async () => {
    nativeModule.getRingerMode.mockReturnValueOnce(RINGER_MODES.silent);
    androidSystem.interruptionFilter = 2;

    expect(await restrictions.list(DEFAULT_DEVICE_PREFS)).toEqual(["doNotDisturb"]);
  });

  test("include battery optimization", async () => {
    isBatteryOptimizationEnabledAsync.mockResolvedValueOnce(true);

    expect(await restrictions.list(DEFAULT_DEVICE_PREFS)).toEqual(["batteryOptimization"]);
  });
});
