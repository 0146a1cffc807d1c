import { fireEventAsync } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView } from "react-native";
import { MINUTE_MS } from "../../src/constants/durations";
import { registerCleanup } from "../support/cleanup";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { findAncestor } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";
import { readCode, restartApp, startSignedOutApp, submitSignInForm } from "./signInSteps";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const requestCode = async (email, adapterOverrides) => {
  const app = await startSignedOutApp(server, adapterOverrides);
  await app.press("Already joined? Sign in");
  await submitSignInForm(app, email);
  await app.findByText("Check your email");
  return app;
};

const enterStaffCode = async (app) =>
  app.enterText("6-digit code", await readCode(server, office.staff.email));

test("an address in capitals with spaces around it is accepted", async () => {
  const app = await requestCode(` ${office.staff.email.toUpperCase()} `);

  await enterStaffCode(app);

  expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
});

test("a code pasted with a space is accepted", async () => {
  const app = await requestCode(office.staff.email);
  const code = await readCode(server, office.staff.email);

  await app.enterText("6-digit code", `${code.slice(0, 3)} ${code.slice(-3)}`);

  expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
});

test("the code stays above a keyboard that was shown for the email field", async () => {
  const app = await startSignedOutApp(server);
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

test("a wrong code is explained", async () => {
  const app = await requestCode("unknown@example.com");

  await app.enterText("6-digit code", "123456");

  expect(await app.findByText(/^That code is wrong/)).toBeOnTheScreen();
});

test("the code screen leads to a pairing code when no email comes", async () => {
  const app = await requestCode(office.staff.email);

  await app.press("Use a pairing code");

  expect(await app.findByLabelText("Pairing code")).toBeOnTheScreen();
});

test("a sixth code within an hour shows the limit, and how to get a pairing code", async () => {
  const { email } = office.staff;
  await Promise.all(Array.from({ length: 5 }, () => server.httpClient.post("/sign-in", { email })));

  const app = await requestCode(email);

  expect(
    app.getByText("No new code was sent. This address has reached its limit of 5 for now"),
  ).toBeOnTheScreen();
  expect(app.getByText(/ask an admin for a pairing code/)).toBeOnTheScreen();
});

test("Continue signs in after the response to the code was lost", async () => {
  const app = await requestCode(office.staff.email);
  app.device.proxy.dropNextResponse(/^POST \/verify$/);
  await enterStaffCode(app);
  await app.findByText(/^Can’t reach Roomcue/);

  await app.press("Continue");

  expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
});

test("a sign-out after a reinstallation leaves the member signed out", async () => {
  await office.staff.httpClient.post("/sign-out");
  const { email } = office.staff;
  await server.httpClient.post("/sign-in", { email });
  await server.httpClient.post("/verify", {
    email,
    code: await readCode(server, email),
    deviceId: "9774d56d",
  });
  const app = await requestCode(email, { systemDeviceId: "9774d56d" });
  await waitUntil(async () => (await server.getMail(email)).length === 2);
  await enterStaffCode(app);
  await app.findByText("Nothing waiting");
  const signOutResponse = app.device.proxy.holdNextResponse(/^POST \/sign-out$/);

  await app.device.runtime.client.signOut();

  (await signOutResponse).deliver();
  const members = await office.admin.httpClient.get("/members");
  expect(members.find(({ id }) => id === office.staff.id).isSignedIn).toBe(false);
});

describe("after a restart", () => {
  test("the code can still be entered", async () => {
    const app = await restartApp(await requestCode(office.staff.email));

    await enterStaffCode(app);

    expect(await app.findByText("Nothing waiting")).toBeOnTheScreen();
  });

  test("a code screen that the member had left is not restored", async () => {
    const firstApp = await requestCode(office.staff.email);
    await firstApp.press("Back");

    const app = await restartApp(firstApp);

    expect(await app.findByText("Welcome")).toBeOnTheScreen();
  });

  test("a code screen that is 10 minutes old is not restored", async () => {
    const firstApp = await requestCode(office.staff.email);
    const { signInState } = firstApp.device.runtime.client;
    const { codeRequest } = signInState.store.getState();
    await signInState.update({ codeRequest: { ...codeRequest, requestedAt: Date.now() - 10 * MINUTE_MS } });

    const app = await restartApp(firstApp);

    expect(await app.findByText("Welcome")).toBeOnTheScreen();
  });
});
