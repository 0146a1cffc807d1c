import { Linking } from "react-native";
import { getBrowserPlatform } from "../../src/adapters/browser/browserPlatform";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { renderApps } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";
import { createInvite, startSignedOutApp } from "./signInSteps";

const ANDROID_APP_URL = "https://example.com/roomcue.apk";
const SERVER_INFO_CALL = /^GET \/server-info$/;

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
  Linking.openURL.mockReset().mockResolvedValue(true);
});

const setServerInfo = ({ proxy }, fields) =>
  proxy.stubResponse(SERVER_INFO_CALL, {
    version: "9.0.0",
    minimumAppVersion: "1.0.0",
    androidAppUrl: ANDROID_APP_URL,
    ...fields,
  });

const startPhone = (adapterOverrides) => startDevice(server, { member: office.staff, ...adapterOverrides });

const startApp = async (serverInfoFields) => {
  const device = await startPhone();
  if (serverInfoFields) setServerInfo(device, serverInfoFields);
  return renderApps([device])[0];
};

test("Settings shows the server and both versions", async () => {
  const app = await startApp();

  await app.selectTab("Settings");

  expect(await app.findByText("App 1.1.0 · Server 1.1.0")).toBeOnTheScreen();
  expect(app.getByText(new URL(app.device.proxy.url).host)).toBeOnTheScreen();
});

test("a server upgrade is announced after the reconnection", async () => {
  const app = await startApp();
  await app.device.goOffline();
  setServerInfo(app.device, {});

  await app.device.goOnline();

  expect(await app.findByText("Roomcue 9.0.0 is available")).toBeOnTheScreen();
});

test("Settings on an older phone offers the download", async () => {
  const app = await startApp({});
  await app.selectTab("Settings");

  await app.press("Get it");

  expect(Linking.openURL).toHaveBeenCalledWith(ANDROID_APP_URL);
});

describe("below the server's minimum version", () => {
  test("the app asks for the update", async () => {
    const app = await startApp({ minimumAppVersion: "9.0.0" });

    await app.press("Get the update");

    expect(Linking.openURL).toHaveBeenCalledWith(ANDROID_APP_URL);
  });

  test("the app refers to the office if the server has no download", async () => {
    const app = await startApp({ minimumAppVersion: "9.0.0", androidAppUrl: null });

    expect(await app.findByText(/Ask your office for version 9\.0\.0/)).toBeOnTheScreen();
  });

  test("an action that the server rejects stays Pending", async () => {
    const device = await startPhone({ appVersion: "0.9.0" });

    await device.getSession().sendSignal(office.createDraft({ targetKind: "obsolete" }));

    await waitUntil(() => device.proxy.calls.filter((call) => call === "POST /requests").length > 1);
    expect(device.getState()).toMatchObject({ outboxEntries: [{ kind: "send" }], rejectedSends: [] });
  });
});

describe("in a browser", () => {
  test("the activation page offers the Android app", async () => {
    const app = await startSignedOutApp(server, { browserPlatform: "android" });
    setServerInfo(app.device, {});
    app.device.links.emitUrl((await createInvite(office)).activationUrl);

    await app.press("Get the Android app");

    expect(Linking.openURL).toHaveBeenCalledWith(ANDROID_APP_URL);
  });

  test("an iPhone is told when it alerts, and how to add the app to the Home Screen", async () => {
    const app = await startSignedOutApp(server, { browserPlatform: "ios", deviceKind: "web" });

    expect(await app.findByText(/alerts you only while it’s open.*Add to Home Screen/)).toBeOnTheScreen();
  });

  test.each([
    ["Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)", 5, "ios"],
    ["Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)", 5, "ios"],
    ["Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)", 0, "computer"],
    ["Mozilla/5.0 (Linux; Android 10; K)", 5, "android"],
  ])("%s with %i touch points is %s", (userAgent, maxTouchPoints, expectedPlatform) => {
    expect(getBrowserPlatform({ userAgent, maxTouchPoints })).toBe(expectedPlatform);
  });
});
