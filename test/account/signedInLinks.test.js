import { HOUR_MS } from "../../src/constants/durations";
import { registerCleanup } from "../support/cleanup";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { startNetworkProxy } from "../support/networkProxy";
import { createOffice } from "../support/office";
import { renderApps } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";
import { createInvite, createPairingCode } from "./signInSteps";

const server = setUpTestServer();
let office;
let app;

beforeEach(async () => {
  office = await createOffice(server);
  [app] = renderApps([
    await startDevice(server, { member: office.staff, canChangeServer: true, isHttpAllowed: true }),
  ]);
});

/** The device knows its server by the address of its proxy. */
const followLink = (url, serverUrl = app.device.proxy.url) =>
  app.device.links.emitUrl(url.replace(server.url, serverUrl));

const followPairingLink = async ({ pairingUrl }) => {
  followLink(pairingUrl);
  await app.press("Pair this device");
  await waitUntil(() => app.queryByText("Use this pairing link?") === null);
};

test("a valid activation link is shown after a sign-out", async () => {
  followLink((await createInvite(office)).activationUrl);

  await app.press("Sign out");

  expect(await app.findByText("You’re invited to join")).toBeOnTheScreen();
});

test("an expired activation link asks for a new one", async () => {
  const { activationUrl } = await createInvite(office);
  await server.advanceClock(7 * 24 * HOUR_MS);

  followLink(activationUrl);

  expect(await app.findByText("Ask your office for a new link")).toBeOnTheScreen();
});

test("a damaged link asks for a new one, and names who is signed in", async () => {
  followLink(`${server.url}/app/activate%23token=abc`);

  expect(await app.findByText("Ask your office for a new link")).toBeOnTheScreen();
  expect(app.getByText(/Staff A is still signed in here/)).toBeOnTheScreen();
});

test("a valid link shows the network error while the device is offline", async () => {
  const { activationUrl } = await createInvite(office);
  await app.device.goOffline();

  followLink(activationUrl);

  expect(await app.findByText(/^Can’t reach Roomcue/)).toBeOnTheScreen();
});

test("a pairing link replaces the session", async () => {
  await followPairingLink(await createPairingCode(office, office.providerB));

  expect(app.device.getSession().memberId).toBe(office.providerB.id);
});

test("a pairing link that is followed twice keeps its session", async () => {
  const pairingCode = await createPairingCode(office, office.providerB);
  await followPairingLink(pairingCode);
  const sessionId = app.device.getSession().id;

  await followPairingLink(pairingCode);

  expect(app.device.getSession().id).toBe(sessionId);
});

test("an invalid pairing link keeps the session", async () => {
  await followPairingLink({ pairingUrl: `${server.url}/app/pair#code=AAAA-AAAA-AAAA` });

  expect(await app.findByText("Ask your office for a new link")).toBeOnTheScreen();
  expect(app.device.getSession().memberId).toBe(office.staff.id);
});

describe("a link to another server", () => {
  let otherProxy;

  beforeEach(async () => {
    otherProxy = await startNetworkProxy(server.port);
    registerCleanup(otherProxy.close);
    followLink((await createInvite(office)).activationUrl, otherProxy.url);
  });

  test("shows its host before contacting it", async () => {
    await app.findByText(`This link leads to ${new URL(otherProxy.url).host},`, { exact: false });

    expect(otherProxy.calls).toEqual([]);
  });

  test("is shown after a confirmation and a sign-out", async () => {
    await app.press("Continue");
    await app.press("Sign out");

    expect(await app.findByText("You’re invited to join")).toBeOnTheScreen();
  });
});
