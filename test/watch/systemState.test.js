import { listWatchRestrictions, parseSystemState } from "../../src/watchRelay/systemState";

const VIBRATING_CHANNEL = { id: "signals", tone: null, vibrationPattern: [0, 300] };

const createSystemState = ({ channel, ...fields }) => ({
  areNotificationsEnabled: true,
  isCharging: false,
  isLocked: false,
  interruptionFilter: 1,
  ringerMode: 2,
  channels: [
    { id: "signals", importance: 4, canBypassDnd: false, hasSound: false, hasVibration: true, ...channel },
  ],
  ...fields,
});

test.each([
  ["the default settings", {}, []],
  ["the vibrate mode", { ringerMode: 1 }, []],
  ["a channel that bypasses Do Not Disturb", { interruptionFilter: 2, channel: { canBypassDnd: true } }, []],
  ["Do Not Disturb", { interruptionFilter: 2 }, ["watchSilenced"]],
  ["total silence", { interruptionFilter: 3, channel: { canBypassDnd: true } }, ["watchSilenced"]],
  ["the silent mode", { ringerMode: 0 }, ["watchSilenced"]],
  ["a channel of low importance", { channel: { importance: 2 } }, ["watchSilenced"]],
  ["a channel without vibration or sound", { channel: { hasVibration: false } }, ["watchSilenced"]],
  [
    "the vibrate mode and a channel that only sounds",
    { ringerMode: 1, channel: { hasSound: true, hasVibration: false } },
    ["watchSilenced"],
  ],
  ["no notification permission", { areNotificationsEnabled: false }, ["watchNotificationsOff"]],
  ["a locked watch on its charger", { isCharging: true, isLocked: true }, ["watchCharging", "watchLocked"]],
])("the restrictions with %s", (_, fields, expectedRestrictions) => {
  expect(listWatchRestrictions(createSystemState(fields), VIBRATING_CHANNEL)).toEqual(expectedRestrictions);
});

test("the response of watch app 1.0.0, which does not report charging, counts as silenced", () => {
  const systemState = parseSystemState('{"areNotificationsEnabled":true,"wasAlertAudible":true}');

  expect(listWatchRestrictions(systemState, VIBRATING_CHANNEL)).toEqual(["watchSilenced"]);
});
