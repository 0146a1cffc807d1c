import { setStringAsync } from "expo-clipboard";
import { findSignInLink } from "../../src/domain/signInLinks";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { showSettings } from "../support/showSettings";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const server = setUpTestServer();
let office;
let adminClient;

beforeEach(async () => {
  office = await createOffice(server);
  adminClient = office.admin.httpClient;
});

const showAdminSettings = (...names) => showSettings(server, office.admin, ...names);

const getInvitedEmails = async () => (await adminClient.get("/invites")).map(({ email }) => email);

const lookUpLink = (link) =>
  server.httpClient.post("/invites/lookup", { token: findSignInLink(link).secret });

test("a new invite has the chosen role", async () => {
  const app = await showAdminSettings("Members", "Invite by email");

  await app.enterText("Email addresses", "sam@example.com");
  await app.press(/^Provider/, "radio");
  await app.press("Send invite");
  await app.press("Done");

  expect(await app.findByText("Provider · Link expires in 7 days")).toBeOnTheScreen();
});

test("a new invite’s link can be copied", async () => {
  const app = await showAdminSettings("Members", "Invite by email");
  await app.enterText("Email addresses", "sam@example.com");
  await app.press("Send invite");

  await app.press("Copy link");

  expect(await lookUpLink(setStringAsync.mock.lastCall[0])).toEqual({ officeName: "Test Clinic" });
});

test("a pasted list invites each new address once", async () => {
  const app = await showAdminSettings("Members", "Invite by email");

  await app.enterText(
    "Email addresses",
    `Sam Lee <sam@example.com>; kim@example.com\r\n\r\nSAM@example.com, ${office.staff.email}\r\n`,
  );
  await app.press("Send 2 invites");
  await app.findByText("Invited just now");

  expect(await getInvitedEmails()).toEqual(["kim@example.com", "sam@example.com"]);
});

test("an unreadable address is named, and the list stays in the form", async () => {
  const app = await showAdminSettings("Members", "Invite by email");

  await app.enterText("Email addresses", "sam@example.com, kim.example.com");
  await app.press("Send invite");

  expect(
    await app.findByText("“kim.example.com”: That doesn’t look like an email address"),
  ).toBeOnTheScreen();
  expect(app.getByLabelText("Email addresses")).toHaveDisplayValue("sam@example.com, kim.example.com");
  expect(await getInvitedEmails()).toEqual([]);
});

test("resending gives a new link to copy", async () => {
  const { activationUrl } = await adminClient.post("/invites", { email: "sam@example.com", role: "staff" });

  await showAdminSettings("Members", /^sam@/, "Resend invite", "Copy link");

  const [copiedLink] = setStringAsync.mock.lastCall;
  expect(copiedLink).not.toBe(activationUrl);
  expect((await server.getMail("sam@example.com"))[0].text).toContain(copiedLink);
});

test("an invite can be revoked", async () => {
  await adminClient.post("/invites", { email: "sam@example.com", role: "staff" });

  const app = await showAdminSettings("Members", /^sam@/, "Revoke invite");
  await app.findByText("Revoked the invite for sam@example.com");

  expect(await getInvitedEmails()).toEqual([]);
});

test("an invite that was created while offline appears after reconnecting", async () => {
  const app = await showAdminSettings("Members");
  await app.device.goOffline();
  await adminClient.post("/invites", { email: "sam@example.com", role: "staff" });

  await app.device.goOnline();

  expect(await app.findByText("sam@example.com")).toBeOnTheScreen();
});
