import { fireEvent } from "@testing-library/react-native";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { openSettings } from "../support/openSettings";
import { openApps, renderApps } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const openPhoneSettings = () => openSettings(server, office.providerB, /^This phone/);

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
  const app = await openSettings(server, office.providerB);
  app.device.alertRestrictions.setNames([name]);
  expect(await app.findByText(message)).toBeOnTheScreen();

  await app.press(linkLabel);

  await waitUntil(() => app.queryByText(message) === null);
});

describe("This phone", () => {
  test("stores the choices for this device", async () => {
    const app = await openPhoneSettings();

    await app.press("Pulse", "radio");
    await app.press("Bell", "radio");
    await app.press("Sound", "switch");
    await app.device.waitForEmptyOutbox();

    expect(await office.providerB.httpClient.get("/prefs")).toMatchObject([
      { deviceId: app.device.getSession().device.id, vibration: "pulse", tone: "bell", sound: false },
    ]);
  });

  test("previews a tone when it is pressed", async () => {
    const app = await openPhoneSettings();

    await app.press("Marimba", "radio");

    expect(app.device.alertPreview.playTone).toHaveBeenCalledWith("marimba");
  });

  test("previews a vibration when it is pressed", async () => {
    const app = await openPhoneSettings();

    await app.press("Long", "radio");

    expect(app.device.alertPreview.playVibration).toHaveBeenCalledWith("long");
  });

  test("sends a test alert through the server to this device only", async () => {
    const otherPhone = await startDevice(server, { member: office.providerB });
    const app = await openPhoneSettings();

    await app.press("Send me a test alert");

    expect(await waitUntil(() => app.device.notifier.posts[0])).toMatchObject({
      title: "Test alert",
      isAudible: true,
    });
    await otherPhone.getSession().refresh();
    expect(otherPhone.notifier.posts).toEqual([]);
  });

  test("says that a test alert needs a connection", async () => {
    const app = await openPhoneSettings();
    await app.device.goOffline();

    await app.press("Send me a test alert");

    expect(await app.findByText(/^Can’t reach Roomcue/)).toBeOnTheScreen();
  });
});

test("a tap on a notification opens its request once the app has started", async () => {
  const { clientId } = await office.createRequest();
  const device = await startDevice(server, { member: office.providerB });
  device.notificationResponses.emit({
    action: "open",
    memberId: office.providerB.id,
    requestClientId: clientId,
  });

  const [app] = renderApps([device]);

  expect(await app.findByText("Sent by Staff A")).toBeOnTheScreen();
});

test("a touch on a phone that cannot alert shows Delivered to the sender", async () => {
  const [sender, provider] = await openApps(server, [office.staff, office.providerB]);
  provider.device.alertRestrictions.setNames(["permissionDenied"]);
  await office.createRequest();
  await sender.openTab("Sent");

  fireEvent(await provider.findByText("Room 2"), "touchStart");

  expect(await sender.findByText(/Delivered/)).toBeOnTheScreen();
});
