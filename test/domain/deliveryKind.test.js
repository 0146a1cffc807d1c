import { getDeliveryKind } from "../../src/domain/deliveryKind";

const IDLE_PHONE = { deviceKind: "phone", isOffDuty: false, isInUse: false, alertRestrictions: [] };

test.each([
  ["phone", [], "attended"],
  ["phone", ["soundOff"], "attended"],
  ["phone", ["vibrationOff"], "attended"],
  ["phone", ["batteryOptimization"], "attended"],
  ["phone", ["soundOff", "vibrationOff"], null],
  ["phone", ["ringerSilent"], null],
  ["phone", ["channelSilenced"], null],
  ["phone", ["doNotDisturb"], null],
  ["phone", ["permissionDenied"], null],
  ["watch", ["soundOff"], "attended"],
  ["watch", ["watchCharging"], null],
  ["watch", ["watchLocked"], null],
  ["watch", ["watchSilenced"], null],
  ["watch", ["watchNotificationsOff"], null],
  ["desktop", [], "unattended"],
  ["web", ["soundOff"], "unattended"],
  ["web", ["browserDenied"], "unattended"],
  ["web", ["browserDenied", "autoplay"], null],
  ["web", ["permissionNeeded", "soundOff"], null],
  ["web", ["notifierFailed", "soundOff"], null],
])(
  "an idle %s device that alerted under %j confirms as %s",
  (deviceKind, alertRestrictions, expectedKind) => {
    expect(getDeliveryKind({ ...IDLE_PHONE, deviceKind, alertRestrictions })).toBe(expectedKind);
  },
);

test("an idle device that has not alerted does not confirm", () => {
  expect(getDeliveryKind({ ...IDLE_PHONE, alertRestrictions: null })).toBeNull();
});

test("a device in use confirms as attended without an alert", () => {
  expect(getDeliveryKind({ ...IDLE_PHONE, isInUse: true, alertRestrictions: null })).toBe("attended");
});

test("the device of an off-duty member does not confirm, even in use", () => {
  expect(getDeliveryKind({ ...IDLE_PHONE, isInUse: true, isOffDuty: true })).toBeNull();
});
