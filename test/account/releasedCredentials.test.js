// Version 1.0.0 stored its tokens without a server address.
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import {
  UNCONFIGURED_PHONE,
  readCode,
  startSignedOutApp,
  submitServerAddress,
  submitSignInForm,
} from "./signInSteps";

const server = setUpTestServer();
let office;
let device;

const getStoredCredentials = () => JSON.parse(device.secureStorage.values.get("roomcue.credentials"));

/** Each test starts with a stopped, offline device that has a cache, a Pending send and no stored address. */
beforeEach(async () => {
  office = await createOffice(server);
  device = await startDevice(server, { member: office.staff, canChangeServer: true, isHttpAllowed: true });
  await device.goOffline();
  await device.getSession().sendSignal(office.createDraft({ note: "pending" }));
  await device.runtime.stop();
  const { sessionToken, memberId } = getStoredCredentials();
  device.secureStorage.values.clear();
  device.secureStorage.values.set("roomcue.credentials", JSON.stringify({ sessionToken, memberId }));
  device.storage.values.delete(`roomcue.member.${memberId}.serverUrl`);
});

describe("with a preset address", () => {
  test("the session keeps its cache and outbox", async () => {
    await device.restart();

    expect(device.getState()).toMatchObject({
      directory: { office: { name: "Test Clinic" } },
      outboxEntries: [{ draft: { note: "pending" } }],
    });
  });

  test("the token is stored with that address", async () => {
    await device.restart();

    expect(getStoredCredentials().serverUrl).toBe(device.proxy.url);
  });

  test("an unrevoked token is revoked at that address", async () => {
    const { sessionToken } = await office.providerB.createSession();
    device.secureStorage.values.set("roomcue.unrevokedTokens", JSON.stringify([sessionToken]));

    await device.restart(() => device.proxy.setOnline(true));

    await waitUntil(() => device.secureStorage.values.get("roomcue.unrevokedTokens") === "[]");
    expect(device.proxy.calls).toContain("POST /sign-out");
  });
});

describe("without a preset address", () => {
  const startUpdatedApp = () =>
    startSignedOutApp(server, {
      ...UNCONFIGURED_PHONE,
      storage: device.storage,
      secureStorage: device.secureStorage,
    });

  test("Welcome says why a sign-in is needed", async () => {
    const app = await startUpdatedApp();

    expect(await app.findByText(/^Roomcue was updated and needs your office’s address/)).toBeOnTheScreen();
  });

  test("the outbox is delivered after the address and a sign-in", async () => {
    const app = await startUpdatedApp();
    await app.press("Already joined? Sign in");

    await submitServerAddress(app, app.device.proxy.url);
    await submitSignInForm(app, office.staff.email);
    await app.enterText("6-digit code", await readCode(server, office.staff.email));

    const request = await waitUntil(async () => (await office.admin.getRequests())[0]);
    expect(request.note).toBe("pending");
  });
});
