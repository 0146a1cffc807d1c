import { randomUUID } from "node:crypto";
import { fireEventAsync } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView } from "react-native";
import { HOUR_MS } from "../../src/constants/durations";
import { createFakeLinks } from "../fakes/fakeLinks";
import { registerCleanup } from "../support/cleanup";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { findAncestor, openApps, renderApps } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();
let office;
let invite;

beforeEach(async () => {
  office = await createOffice(server);
  invite = await office.admin.httpClient.post("/invites", {
    email: `${randomUUID()}@example.com`,
    role: "staff",
  });
});

const openSignedOutApp = async (url) =>
  renderApps([await startDevice(server, { links: createFakeLinks(url) })])[0];

const readCode = (email) =>
  waitUntil(async () => (await server.getMail(email))[0]?.text.match(/(?<=\s)\d{3} ?\d{3}(?=\s)/)?.[0]);

const submitActivationForm = async (app, email = invite.email) => {
  await app.enterText("Name your team will see", "Sam");
  await app.enterText("Work email", email);
  await app.press("Email me a code");
};

test("a valid link and its code lead to an empty queue", async () => {
  const app = await openSignedOutApp(invite.activationUrl);

  await submitActivationForm(app);
  await app.enterText("6-digit code", await readCode(invite.email));

  expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
});

test.each(["Test Clinic", "Not for emergencies or patient care decisions"])(
  "activation shows “%s”",
  async (text) => {
    const app = await openSignedOutApp(invite.activationUrl);

    expect(await app.findByText(text)).toBeOnTheScreen();
  },
);

test("an expired link asks for a new one and binds no account", async () => {
  await server.advanceClock(7 * 24 * HOUR_MS);

  const app = await openSignedOutApp(invite.activationUrl);

  expect(await app.findByText("Ask your office for a new link")).toBeOnTheScreen();
  expect(await office.admin.httpClient.get("/members")).toHaveLength(4);
});

test("a link that is revoked while the form is open asks for a new one", async () => {
  const app = await openSignedOutApp(invite.activationUrl);
  await app.findByText("Test Clinic");
  await office.admin.httpClient.delete(`/invites/${invite.id}`);

  await submitActivationForm(app);

  expect(await app.findByText("Ask your office for a new link")).toBeOnTheScreen();
});

test("an address that was not invited is refused", async () => {
  const app = await openSignedOutApp(invite.activationUrl);

  await submitActivationForm(app, "other@example.com");

  expect(await app.findByText("Use the email address that this link was sent to")).toBeOnTheScreen();
});

test("a link pasted with the text around it opens the activation", async () => {
  const app = await openSignedOutApp();
  await app.press("Paste my activation link");

  await app.enterText("Activation link", `Join here: <${invite.activationUrl}>.\r\n`);
  await app.press("Continue");

  expect(await app.findByText("Test Clinic")).toBeOnTheScreen();
});

test("a valid link on a signed-in phone opens after a sign-out", async () => {
  const [app] = await openApps(server, [office.staff]);

  app.device.links.openUrl(invite.activationUrl);
  await app.press("Sign out");

  expect(await app.findByText("You’re invited to join")).toBeOnTheScreen();
});

describe("sign-in", () => {
  const requestCode = async (email) => {
    const app = await openSignedOutApp();
    await app.press("Already joined? Sign in");
    await app.enterText("Work email", email);
    await app.press("Email me a code");
    return app;
  };

  test("accepts an address in capitals with spaces around it", async () => {
    const app = await requestCode(` ${office.staff.email.toUpperCase()} `);

    await app.enterText("6-digit code", await readCode(office.staff.email));

    expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
  });

  test("accepts a code pasted with a space", async () => {
    const app = await requestCode(office.staff.email);
    const code = await readCode(office.staff.email);

    await app.enterText("6-digit code", `${code.slice(0, 3)} ${code.slice(-3)}`);

    expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
  });

  test("keeps the code above a keyboard that stayed open from the email field", async () => {
    const app = await openSignedOutApp();
    await app.press("Already joined? Sign in");
    await app.enterText("Work email", office.staff.email);
    DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 480, height: 300 } });
    registerCleanup(() => DeviceEventEmitter.emit("keyboardDidHide"));

    await app.press("Email me a code");
    const codeInput = await app.findByLabelText("6-digit code");
    const frame = findAncestor(codeInput, ({ type }) => type === KeyboardAvoidingView).findByType("View");
    await fireEventAsync(frame, "layout", {
      persist: () => {},
      nativeEvent: { layout: { y: 0, height: 780 } },
    });

    expect(frame).toHaveStyle({ paddingBottom: 300 });
  });

  test("explains a wrong code", async () => {
    const app = await requestCode("unknown@example.com");

    await app.enterText("6-digit code", "123456");

    expect(await app.findByText(/^That code is wrong/)).toBeOnTheScreen();
  });
});
