import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { createPairingCode, startSignedOutApp } from "./signInSteps";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const showPairingScreen = async () => {
  const app = await startSignedOutApp(server);
  await app.press("Use a pairing code");
  return app;
};

const submitCode = async (app, text) => {
  await app.enterText("Pairing code", text);
  await app.press("Continue");
};

const waitForMemberName = ({ device }) =>
  waitUntil(() => device.getSession() && device.getState().member?.displayName);

test("a room's computer is set up with one typed code", async () => {
  const { code } = await office.admin.httpClient.post(`/rooms/${office.room.id}/pairing-code`);
  const app = await showPairingScreen();

  await submitCode(app, code.toLowerCase().replaceAll("-", " "));

  expect(await waitForMemberName(app)).toBe("Room 2");
});

test("a pairing link signs in after one tap", async () => {
  const { pairingUrl } = await createPairingCode(office, office.staff);
  const app = await startSignedOutApp(server, { url: pairingUrl });

  await app.press("Continue");

  expect(await waitForMemberName(app)).toBe("Staff A");
});

test("a link pasted into the code field fills in its code", async () => {
  const { code, pairingUrl } = await createPairingCode(office, office.staff);
  const app = await showPairingScreen();

  await submitCode(app, pairingUrl);

  expect(await app.findByDisplayValue(code)).toBeOnTheScreen();
});

test("Continue signs in after the response to the code was lost", async () => {
  const { code } = await createPairingCode(office, office.staff);
  const app = await showPairingScreen();
  app.device.proxy.dropNextResponse(/^POST \/pair$/);
  await submitCode(app, code);
  await app.findByText(/^Can’t reach Roomcue/);

  await app.press("Continue");

  expect(await waitForMemberName(app)).toBe("Staff A");
});

test.each([
  ["AAAA-AAAA-AAAA", "That code is wrong, used or expired. Check it, or ask your admin for a new one"],
  ["004217", "A pairing code has 12 letters and digits"],
])("the code %s shows “%s”", async (code, expectedMessage) => {
  const app = await showPairingScreen();

  await submitCode(app, code);

  expect(await app.findByText(expectedMessage)).toBeOnTheScreen();
});
