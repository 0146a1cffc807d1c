import { execFileSync } from "node:child_process";
import { once } from "node:events";
import http from "node:http";
import https from "node:https";
import path from "node:path";
import { registerCleanup } from "../support/cleanup";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { PROJECT_DIRECTORY } from "../support/serverProcess";
import {
  UNCONFIGURED_PHONE,
  createInvite,
  readCode,
  restartApp,
  startSignedOutApp,
  submitServerAddress,
  submitSignInForm,
} from "./signInSteps";

const server = setUpTestServer();

/** Resolves to the host on which `localServer` listens. */
const listenOnLoopback = async (localServer) => {
  await once(localServer.listen(0, "127.0.0.1"), "listening");
  registerCleanup(() => localServer.close());
  return `127.0.0.1:${localServer.address().port}`;
};

/** Returns a private key and its certificate, from an authority that nobody trusts, as one PEM text. */
const createUntrustedCertificate = () =>
  execFileSync(path.join(PROJECT_DIRECTORY, "server/.venv/bin/python"), [
    "-c",
    "import trustme; print(trustme.CA().issue_cert('127.0.0.1').private_key_and_cert_chain_pem.bytes().decode())",
  ]);

const showAddressScreen = async (adapterOverrides) => {
  const app = await startSignedOutApp(server, { ...UNCONFIGURED_PHONE, ...adapterOverrides });
  await app.press("Already joined? Sign in");
  return app;
};

test("a build without an address asks for one, and then signs in", async () => {
  const { staff } = await createOffice(server);
  const app = await showAddressScreen();

  await submitServerAddress(app, ` ${app.device.proxy.url}/app/ `);
  await submitSignInForm(app, staff.email);
  await app.enterText("6-digit code", await readCode(server, staff.email));

  expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
});

test("a release build with an HTTP preset asks for an address", async () => {
  const app = await showAddressScreen({ serverUrl: server.url, isHttpAllowed: false });

  expect(await app.findByLabelText("Roomcue address")).toBeOnTheScreen();
});

test("a release build rejects an HTTP address without contacting it", async () => {
  const app = await showAddressScreen({ isHttpAllowed: false });

  await submitServerAddress(app, app.device.proxy.url);

  expect(await app.findByText(/^Roomcue needs a secure address that starts with https:/)).toBeOnTheScreen();
  expect(app.device.proxy.calls).toEqual([]);
});

test("Welcome shows a preset host before contacting it", async () => {
  const app = await startSignedOutApp(server, { canChangeServer: true, isHttpAllowed: true });

  await app.findByText(new URL(app.device.proxy.url).host);

  expect(app.device.proxy.calls).toEqual([]);
});

test("a changed address replaces the preset, also after a restart", async () => {
  const firstApp = await startSignedOutApp(server, { canChangeServer: true, isHttpAllowed: true });
  await firstApp.press("Change");
  await submitServerAddress(firstApp, server.url);
  await firstApp.findByText(`127.0.0.1:${server.port}`);

  const app = await restartApp(firstApp);

  expect(await app.findByText(`127.0.0.1:${server.port}`)).toBeOnTheScreen();
});

test.each([
  [200, "<h1>Maple Street Dental</h1>"],
  [200, ""],
  [200, '{"version":"4.2"}'],
  [404, "Not found"],
])("a server that responds with %i %j is not a Roomcue server", async (status, body) => {
  const host = await listenOnLoopback(
    http.createServer((_, response) => response.writeHead(status).end(body)),
  );
  const app = await showAddressScreen();

  await submitServerAddress(app, `http://${host}`);

  expect(
    await app.findByText(`${host} isn’t a Roomcue server. Check the address with your office`),
  ).toBeOnTheScreen();
});

test("a server with an untrusted certificate is reported as such", async () => {
  const pemText = createUntrustedCertificate();
  const host = await listenOnLoopback(https.createServer({ key: pemText, cert: pemText }));
  const app = await showAddressScreen();

  await submitServerAddress(app, host);

  expect(await app.findByText(/^This device doesn’t trust the server’s certificate/)).toBeOnTheScreen();
});

test("a server that does not respond is reported as unreachable", async () => {
  const app = await showAddressScreen();
  app.device.proxy.setOnline(false);

  await submitServerAddress(app, app.device.proxy.url);

  expect(await app.findByText(/^Can’t reach 127\.0\.0\.1:\d+\. Check the address/)).toBeOnTheScreen();
});

describe("an activation link's server", () => {
  let app;

  beforeEach(async () => {
    const { activationUrl } = await createInvite(await createOffice(server));
    app = await startSignedOutApp(server, UNCONFIGURED_PHONE);
    app.device.links.emitUrl(activationUrl.replace(server.url, app.device.proxy.url));
  });

  test("is shown before it is contacted", async () => {
    await app.findByText(new URL(app.device.proxy.url).host);

    expect(app.device.proxy.calls).toEqual([]);
  });

  test("is used after a confirmation", async () => {
    await app.press("Continue");

    expect(await app.findByText("Test Clinic")).toBeOnTheScreen();
  });
});
