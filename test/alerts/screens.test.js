import { fireEvent } from "@testing-library/react-native";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps, renderApps } from "../support/renderApp";
import { showSettings } from "../support/showSettings";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const showPhoneSettings = () => showSettings(server, office.providerB, /^This phone/);

describe("after a sign-in", () => {
  const signInWithRestrictions = async () => {
    const device = await startDevice(server);
    jest.spyOn(device.alertRestrictions, "resolve");
    device.alertRestrictions.setNames(["permissionNeeded", "batteryOptimization"]);
    await device.signIn(office.providerB);
    return renderApps([device])[0];
  };

  test("the app gives a reason before each of the system's permission prompts", async () => {
    const app = await signInWithRestrictions();
    const { resolve } = app.device.alertRestrictions;
    await app.findByText("Know when a room is ready");
    expect(resolve).not.toHaveBeenCalled();

    await app.press("Turn on notifications");
    await app.press("Allow in background");

    await waitUntil(() => resolve.mock.calls.length === 2);
    expect(resolve.mock.calls.map(([name]) => name)).toEqual(["permissionNeeded", "batteryOptimization"]);
  });

  test("the queue stays live when the member declines", async () => {
    const app = await signInWithRestrictions();
    await app.press("Not now");
    await app.findByText("Get signals while locked");
    await app.press("Not now");

    await office.createRequest();

    expect(await app.findByText("Room 2")).toBeOnTheScreen();
  });
});

test.each([
  ["permissionDenied", "Notifications are off for Roomcue.", "Open settings"],
  ["doNotDisturb", "Do Not Disturb is silencing signals.", "Open settings"],
  ["batteryOptimization", "Battery saving can delay signals while this phone is locked.", "Fix this"],
])("Settings shows %s until its link has resolved it", async (name, message, linkLabel) => {
  const app = await showSettings(server, office.providerB);
  app.device.alertRestrictions.setNames([name]);
  expect(await app.findByText(message)).toBeOnTheScreen();

  await app.press(linkLabel);

  await waitUntil(() => app.queryByText(message) === null);
});

describe("This phone", () => {
  test("stores the choices for this device", async () => {
    const app = await showPhoneSettings();

    await app.press("Pulse", "radio");
    await app.press("Bell", "radio");
    await app.press("Sound", "switch");
    await app.device.waitForEmptyOutbox();

    expect(await office.providerB.httpClient.get("/prefs")).toMatchObject([
      { deviceId: app.device.getSession().device.id, vibration: "pulse", tone: "bell", sound: false },
    ]);
  });

  test("previews a tone when it is pressed", async () => {
    const app = await showPhoneSettings();

    await app.press("Marimba", "radio");

    expect(app.device.alertPreview.playTone).toHaveBeenCalledWith("marimba");
  });

  test("previews the tone of urgency 4", async () => {
    const app = await showPhoneSettings();

    await app.press(/^Hear an urgent signal/);

    expect(app.device.alertPreview.playTone).toHaveBeenCalledWith("urgent");
  });

  test.each([
    [{ sound: false }, "Plays only when Sound is on"],
    [{ sound: false, vibration: "off" }, "With sound and vibration both off, you could miss signals."],
  ])("with the preferences %j reads: %s", async (prefs, expectedText) => {
    const app = await showPhoneSettings();

    await app.device.getSession().updateDevicePrefs(prefs);

    expect(await app.findByText(expectedText)).toBeOnTheScreen();
  });

  test("previews a vibration when it is pressed", async () => {
    const app = await showPhoneSettings();

    await app.press("Long", "radio");

    expect(app.device.alertPreview.playVibration).toHaveBeenCalledWith("long");
  });
});

test("a tap on a notification shows its request when the app has started", async () => {
  const { clientId } = await office.createRequest();
  const device = await startDevice(server, { member: office.providerB });
  device.notificationResponses.emit({
    action: "",
    memberId: office.providerB.id,
    requestClientId: clientId,
  });

  const [app] = renderApps([device]);

  expect(await app.findByText("Sent by Staff A")).toBeOnTheScreen();
});

test("a touch on a phone that cannot alert shows Delivered to the sender", async () => {
  const [sender, provider] = await launchApps(server, [office.staff, office.providerB]);
  provider.device.alertRestrictions.setNames(["permissionDenied"]);
  await office.createRequest();
  await sender.selectTab("Sent");

  fireEvent(await provider.findByText("Room 2"), "touchStart");

  expect(await sender.findByText(/Delivered/)).toBeOnTheScreen();
});

test("a notifier that throws shows a banner until a test alert succeeds", async () => {
  const message = "Roomcue couldn’t show a notification, so you may miss signals.";
  const [app] = await launchApps(server, [office.providerB]);
  app.device.scheduler.pauseTime();
  const post = jest
    .spyOn(app.device.notifier, "post")
    .mockRejectedValue(new Error("Binder transaction failed"));
  await office.createRequest();
  expect(await app.findByText(message)).toBeOnTheScreen();
  post.mockRestore();

  await app.press("Test again");

  await app.findByText("Test alert sent");
  expect(app.queryByText(message)).toBeNull();
});

test("a sender whose recipient disconnects gets one toast for all their requests, and no notification", async () => {
  await office.createRequest();
  await office.createRequest({ roomId: office.otherRoom.id });
  const [sender] = await launchApps(server, [office.staff]);

  await office.providerB.disconnect();

  expect(await sender.findByText("Provider B has no device connected")).toBeOnTheScreen();
  expect(sender.getByText("Patient seated · Room 2, and 1 more")).toBeOnTheScreen();
  expect(sender.device.notifier.posts).toEqual([]);
});
