import { randomUUID } from "node:crypto";
import { cleanupAsync } from "@testing-library/react-native";
import { createFakeLinks } from "../fakes/fakeLinks";
import { startDevice } from "../support/device";
import { renderApps } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";

/** The adapters of an Android debug build that has no `EXPO_PUBLIC_SERVER_URL`. */
export const UNCONFIGURED_PHONE = { serverUrl: undefined, canChangeServer: true, isHttpAllowed: true };

/** `url` is the link that starts the app. The other options replace adapters. */
export const startSignedOutApp = async (server, { url, ...adapterOverrides } = {}) =>
  renderApps([await startDevice(server, { links: createFakeLinks(url), ...adapterOverrides })])[0];

export const restartApp = async ({ device }) => {
  await cleanupAsync();
  await device.restart();
  return renderApps([device])[0];
};

export const createInvite = ({ admin }) =>
  admin.httpClient.post("/invites", { email: `${randomUUID()}@example.com`, role: "staff" });

export const createPairingCode = ({ admin }, member) =>
  admin.httpClient.post(`/members/${member.id}/pairing-code`);

export const readCode = (server, email) =>
  waitUntil(async () => (await server.getMail(email))[0]?.text.match(/^\d{6}(?= )/m)?.[0]);

export const submitActivationForm = async (app, email) => {
  await app.enterText("Name your team will see", "Sam");
  await app.enterText("Work email", email);
  await app.press("Email me a code");
};

export const submitSignInForm = async (app, email) => {
  await app.enterText("Work email", email);
  await app.press("Email me a code");
};

export const submitServerAddress = async (app, address) => {
  await app.enterText("Roomcue address", address);
  await app.press("Continue");
};
