import { act } from "@testing-library/react-native";
import { HOUR_MS, MINUTE_MS } from "../../src/constants/durations";
import { findSignInLink } from "../../src/domain/signInLinks";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import {
  UNCONFIGURED_PHONE,
  createInvite,
  readCode,
  restartApp,
  startSignedOutApp,
  submitActivationForm,
} from "./signInSteps";

const INVITE_LIFETIME_MS = 7 * 24 * HOUR_MS;

const server = setUpTestServer();
let office;
let invite;

beforeEach(async () => {
  office = await createOffice(server);
  invite = await createInvite(office);
});

const startWithLink = () => startSignedOutApp(server, { url: invite.activationUrl });

test("a valid link and its code lead to an empty queue", async () => {
  const app = await startWithLink();

  await submitActivationForm(app, invite.email);
  await app.enterText("6-digit code", await readCode(server, invite.email));

  expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
});

test.each(["Test Clinic", "Not for emergencies or patient care decisions"])(
  "activation shows “%s”",
  async (text) => {
    const app = await startWithLink();

    expect(await app.findByText(text)).toBeOnTheScreen();
  },
);

test("an expired link asks for a new one", async () => {
  await server.advanceClock(INVITE_LIFETIME_MS);

  const app = await startWithLink();

  expect(await app.findByText("Ask your office for a new link")).toBeOnTheScreen();
});

test("a correct code binds no account after its link has expired", async () => {
  await server.advanceClock(INVITE_LIFETIME_MS - 5 * MINUTE_MS);
  const app = await startWithLink();
  await submitActivationForm(app, invite.email);
  const code = await readCode(server, invite.email);
  await server.advanceClock(5 * MINUTE_MS);

  await app.enterText("6-digit code", code);

  await app.findByText("Ask your office for a new link");
  expect(await office.admin.httpClient.get("/members")).toHaveLength(4);
});

test("a link that is revoked while the form is shown asks for a new one", async () => {
  const app = await startWithLink();
  await app.findByText("Test Clinic");
  await office.admin.httpClient.delete(`/invites/${invite.id}`);

  await submitActivationForm(app, invite.email);

  expect(await app.findByText("Ask your office for a new link")).toBeOnTheScreen();
});

test("a link that is cut before its token asks for a new one", async () => {
  const app = await startSignedOutApp(server, { url: `${server.url}/app/activate#tok` });

  expect(await app.findByText("Ask your office for a new link")).toBeOnTheScreen();
});

test("an address that was not invited is rejected", async () => {
  const app = await startWithLink();

  await submitActivationForm(app, "other@example.com");

  expect(await app.findByText("Use the email address that this link was sent to")).toBeOnTheScreen();
});

test("a link pasted with the text around it shows the activation", async () => {
  const app = await startSignedOutApp(server);
  await app.press("Paste my activation link");

  await app.enterText("Activation link", `Join here: <${invite.activationUrl}>.\r\n`);
  await app.press("Continue");

  expect(await app.findByText("Test Clinic")).toBeOnTheScreen();
});

test("the last of five codes can be entered past the limit", async () => {
  const body = {
    token: findSignInLink(invite.activationUrl).secret,
    email: invite.email,
    displayName: "Sam",
  };
  await Promise.all(Array.from({ length: 5 }, () => server.httpClient.post("/activate", body)));
  const app = await startWithLink();
  await submitActivationForm(app, invite.email);

  await app.enterText("6-digit code", await readCode(server, invite.email));

  expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
});

test("an activation's code can be entered after a restart", async () => {
  const firstApp = await startWithLink();
  await submitActivationForm(firstApp, invite.email);
  await firstApp.findByText("Check your email");
  const app = await restartApp(firstApp);

  await app.enterText("6-digit code", await readCode(server, invite.email));

  expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
});

describe("on an activation's code screen", () => {
  let app;

  beforeEach(async () => {
    app = await startSignedOutApp(server, {
      ...UNCONFIGURED_PHONE,
      serverUrl: server.url,
      url: invite.activationUrl,
    });
    await submitActivationForm(app, invite.email);
    await app.findByText("Check your email");
  });

  test("the code can be entered after the same link is followed again", async () => {
    await act(async () => app.device.links.emitUrl(invite.activationUrl));

    await app.enterText("6-digit code", await readCode(server, invite.email));

    expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
  });

  test("another server's link discards the stored invite token", async () => {
    const otherServerUrl = app.device.proxy.url;

    await act(async () => app.device.links.emitUrl(`${otherServerUrl}/app/activate#token=abc`));
    await app.findByText("Is this your office’s address?");

    expect(app.device.runtime.client.signInState.store.getState().codeRequest).toBeNull();
  });
});
