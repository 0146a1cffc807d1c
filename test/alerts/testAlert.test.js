import { HOUR_MS, SECOND_MS } from "../../src/constants/durations";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createNewOfficeAdmin } from "../support/newOffice";
import { createOffice } from "../support/office";
import { showSettings } from "../support/showSettings";
import { waitUntil } from "../support/waitUntil";
import { waitForRequestVersion } from "./deviceHelpers";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

describe("a phone's test alert", () => {
  let phone;

  beforeEach(async () => {
    phone = await startDevice(server, { member: office.providerB });
  });

  const runTestAlert = () => phone.runtime.deviceAlerts.runTestAlert();

  test("sounds and reports no problem", async () => {
    expect(await runTestAlert()).toEqual([]);
    expect(phone.notifier.posts).toMatchObject([{ title: "Test alert", isAudible: true }]);
  });

  test("is not posted on the member's other phone", async () => {
    const otherPhone = await startDevice(server, { member: office.providerB });

    await runTestAlert();
    // Socket events arrive in order, so the test alert has reached `otherPhone` before this request.
    await waitForRequestVersion(otherPhone, await office.createRequest({ target: office.providerC.target }));

    expect(otherPhone.notifier.posts).toEqual([]);
  });

  test.each([
    [{ names: ["ringerSilent"] }, ["This phone is set to silent."]],
    [{ names: ["doNotDisturb", "batteryOptimization"] }, ["Do Not Disturb is silencing signals."]],
    [{ urgentNames: ["channelSilenced"] }, ["Urgent signals are silenced in this phone’s settings."]],
  ])("under the restrictions %j reports %j", async (restrictions, expectedProblems) => {
    Object.assign(phone.alertRestrictions, restrictions);
    phone.runtime.deviceAlerts.recordUse();

    expect(await runTestAlert()).toEqual(expectedProblems);
  });

  test.each([
    [{ sound: false }, []],
    [{ sound: false, vibration: "off" }, ["Sound is off.", "Vibration is off."]],
    [{ notify: false }, ["Notifications are off in Roomcue’s settings."]],
  ])("with the preferences %j reports %j", async (prefs, expectedProblems) => {
    await phone.getSession().updateDevicePrefs(prefs);

    expect(await runTestAlert()).toEqual(expectedProblems);
  });

  test("reports that the member is off duty", async () => {
    const offDutyUntil = new Date(phone.getSession().getServerTime() + HOUR_MS).toISOString();
    await phone.getSession().updateAvailability({ offDutyUntil });

    expect(await runTestAlert()).toEqual(["You’re off duty."]);
  });

  test("reports a notifier that throws", async () => {
    jest.spyOn(phone.notifier, "post").mockRejectedValue(new Error("Binder transaction failed"));

    expect(await runTestAlert()).toEqual(["Roomcue couldn’t show a notification, so you may miss signals."]);
  });

  test("reports that it cannot arrive without a socket", async () => {
    phone.proxy.setWebSocketsAllowed(false);
    await phone.waitForStatus("polling");

    expect(await runTestAlert()).toEqual([
      "There’s no live connection, so the test can’t arrive. Signals may be up to 30 seconds late.",
    ]);
  });

  test("reports a push that does not arrive", async () => {
    const post = jest.spyOn(phone.getSession().httpClient, "post").mockResolvedValueOnce();

    const problems = runTestAlert();
    await waitUntil(() => post.mock.calls.length > 0);
    phone.scheduler.advanceTime(10 * SECOND_MS);

    expect(await problems).toEqual(["The test didn’t arrive within 10 seconds."]);
  });
});

test("an offline test alert says that it needs a connection", async () => {
  const app = await showSettings(server, office.providerB, /^This phone/);
  await app.device.goOffline();

  await app.press("Send me a test alert");

  expect(await app.findByText(/^Can’t reach Roomcue/)).toBeOnTheScreen();
});

test("a failed test alert names what is off, and leaves the checklist's step unfinished", async () => {
  const app = await showSettings(server, await createNewOfficeAdmin(server));
  app.device.alertRestrictions.setNames(["permissionDenied"]);
  await app.device.getSession().updateDevicePrefs({ sound: false });

  await app.press(/^Send a test alert/);

  expect(await app.findByText("Notifications are off for Roomcue. Sound is off.")).toBeOnTheScreen();
  expect(app.getByText(/^0 of \d done$/)).toBeOnTheScreen();
});
