import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";
import { showSettings, showSettingsPath } from "../support/showSettings";

const server = setUpTestServer();
let office;
let adminClient;

beforeEach(async () => {
  office = await createOffice(server);
  adminClient = office.admin.httpClient;
});

const showAdminSettings = (...names) => showSettings(server, office.admin, ...names);

const getMember = async ({ id }) => (await adminClient.get("/members")).find((member) => member.id === id);

test("search ignores letter case and accents", async () => {
  await adminClient.patch(`/members/${office.staff.id}`, { displayName: "José Núñez" });
  const app = await showAdminSettings("Members");

  await app.enterText("Search members", "nunez JOSE ");

  expect(app.getByText("José Núñez")).toBeOnTheScreen();
  expect(app.queryByText("Provider B")).toBeNull();
});

test("staff have no admin entries in Settings", async () => {
  const app = await showSettings(server, office.staff);

  await app.findByText("Sign out");

  expect(app.queryByText("Members")).toBeNull();
});

test("a promotion reaches the member’s device live", async () => {
  const [admin, staff] = await launchApps(server, [office.admin, office.staff]);
  await staff.selectTab("Settings");

  await showSettingsPath(admin, "Members", /^Staff A/);
  await admin.press(/^Admin/, "radio");
  await admin.press("Save");

  expect(await staff.findByRole("button", { name: "Members" })).toBeOnTheScreen();
});

test("a demotion removes the admin screen that is shown", async () => {
  await adminClient.patch(`/members/${office.staff.id}`, { role: "admin" });
  const app = await showSettings(server, office.staff, "Rooms", "Add");
  await app.enterText("Room name", "Lab");

  await adminClient.patch(`/members/${office.staff.id}`, { role: "staff" });

  expect(await app.findByText("Staff · Test Clinic")).toBeOnTheScreen();
});

test("the last admin cannot change their role", async () => {
  const app = await showAdminSettings("Members", /^Avery Admin/);

  await app.press(/^Staff/, "radio");
  await app.press("Save");
  await app.press("Change my role");

  expect(await app.findByText(/^Your office needs at least one admin/)).toBeOnTheScreen();
});

test("the deactivation dialog says what happens to requests", async () => {
  const app = await showAdminSettings("Members", /^Provider B/, "Deactivate member");

  expect(await app.findByText(/Requests they’re on the way to go back to Waiting/)).toBeOnTheScreen();
});

test("deactivation signs the member out", async () => {
  const [admin, provider] = await launchApps(server, [office.admin, office.providerB]);

  await showSettingsPath(admin, "Members", /^Provider B/, "Deactivate member", "Deactivate");

  expect(await provider.findByText(/^Your office has deactivated your account/)).toBeOnTheScreen();
});

test("a deactivated member can be reactivated", async () => {
  await adminClient.patch(`/members/${office.staff.id}`, { active: false });

  const app = await showAdminSettings("Members", /^Staff A/, "Reactivate");
  await app.findByText("Reactivated Staff A");

  expect((await getMember(office.staff)).active).toBe(true);
});

test("an admin sets a member off duty", async () => {
  const app = await showAdminSettings(
    "Members",
    /^Provider B/,
    "Off duty until…",
    "Off duty until Tomorrow",
    "Back",
  );

  expect(await app.findByText("Provider · Off duty")).toBeOnTheScreen();
});

test("an admin puts a member back on duty", async () => {
  await adminClient.patch(`/members/${office.providerB.id}`, { offDutyUntil: "2999-01-01" });

  const app = await showAdminSettings("Members", /^Provider B/, "Put back on duty");
  await app.findByText("Provider B is back on duty");

  expect((await getMember(office.providerB)).offDutyUntil).toBeNull();
});

test("an admin changes a member's email address", async () => {
  const app = await showAdminSettings("Members", /^Staff A/);

  await app.enterText("Email", " New@Example.com ");
  await app.press("Save");
  await app.findByText("Saved Staff A");

  expect((await getMember(office.staff)).email).toBe("new@example.com");
});

test("another member's address is rejected beside the field", async () => {
  const app = await showAdminSettings("Members", /^Staff A/);

  await app.enterText("Email", office.providerB.email);
  await app.press("Save");

  expect(await app.findByText(/^Already in your office/)).toBeOnTheScreen();
});

test("Members marks an invite whose email failed", async () => {
  const invite = await adminClient.post("/invites", { email: "sam@example.com", role: "staff" });
  const app = await showAdminSettings();
  app.device.proxy.stubResponse(/^GET \/invites$/, [{ ...invite, emailSent: false }]);

  await app.press("Members");

  expect(await app.findByText("Staff · Email not sent")).toBeOnTheScreen();
});

describe("another admin", () => {
  beforeEach(() => adminClient.patch(`/members/${office.staff.id}`, { role: "admin" }));

  test("has no email field and no pairing code", async () => {
    const app = await showAdminSettings("Members", /^Staff A/);

    await app.findByLabelText("Name");

    expect(app.queryByLabelText("Email")).toBeNull();
    expect(app.queryByText("Show a pairing code")).toBeNull();
  });

  test("has their invites named before a deactivation", async () => {
    await office.staff.httpClient.post("/invites", { email: "sam@example.com", role: "admin" });

    const app = await showAdminSettings("Members", /^Staff A/, "Deactivate member");

    expect(await app.findByText(/Unused invites are cancelled: sam@example\.com\./)).toBeOnTheScreen();
  });

  test("has their paired devices named before a demotion", async () => {
    const { code } = await office.staff.httpClient.post(`/rooms/${office.room.id}/pairing-code`);
    await server.httpClient.post("/pair", { code });
    const app = await showAdminSettings("Members", /^Staff A/);

    await app.press(/^Provider/, "radio");
    await app.press("Save");

    expect(await app.findByText(/Devices that this admin paired are signed out: Room 2\./)).toBeOnTheScreen();
  });
});
