import dayjs from "dayjs";
import { setStringAsync } from "expo-clipboard";
import { parseActivationToken } from "../../src/utils/activationInput";
import { setUpTestServer } from "../support/jestServer";
import { createNewOfficeAdmin } from "../support/newOffice";
import { createOffice } from "../support/office";
import { openApps, renderApps } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";
import { openSettings, openSettingsPath } from "./adminApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const server = setUpTestServer();
let office;
let api;

beforeEach(async () => {
  office = await createOffice(server);
  api = office.admin.httpClient;
});

const openAsAdmin = (...names) => openSettings(server, office.admin, ...names);

const getMember = async ({ id }) => (await api.get("/members")).find((member) => member.id === id);

const getInvitedEmails = async () => (await api.get("/invites")).map(({ email }) => email);

describe("members", () => {
  test("search ignores letter case and accents", async () => {
    await api.patch(`/members/${office.staff.id}`, { displayName: "José Núñez" });
    const app = await openAsAdmin("Members");

    await app.enterText("Search members", "nunez JOSE ");

    expect(app.getByText("José Núñez")).toBeOnTheScreen();
    expect(app.queryByText("Provider B")).toBeNull();
  });

  test("a promotion reaches the member’s device live", async () => {
    const [admin, staff] = await openApps(server, [office.admin, office.staff]);
    await staff.openTab("Settings");
    expect(staff.queryByText("Members")).toBeNull();

    await openSettingsPath(admin, "Members", /^Staff A/);
    await admin.press(/^Admin/, "radio");
    await admin.press("Save");

    expect(await staff.findByRole("button", { name: "Members" })).toBeOnTheScreen();
  });

  test("a demotion closes the admin screens that are open", async () => {
    await api.patch(`/members/${office.staff.id}`, { role: "admin" });
    const app = await openSettings(server, office.staff, "Rooms", "Add");
    await app.enterText("Room name", "Lab");

    await api.patch(`/members/${office.staff.id}`, { role: "staff" });

    expect(await app.findByText("Staff · Test Clinic")).toBeOnTheScreen();
  });

  test("the last admin cannot change their role", async () => {
    const app = await openAsAdmin("Members", /^Avery Admin/);

    await app.press(/^Staff/, "radio");
    await app.press("Save");
    await app.press("Change my role");

    expect(await app.findByText(/^Your office needs at least one admin/)).toBeOnTheScreen();
  });

  test("deactivation says what happens to requests, and signs the member out", async () => {
    const [admin, provider] = await openApps(server, [office.admin, office.providerB]);

    await openSettingsPath(admin, "Members", /^Provider B/, "Deactivate member");
    await admin.findByText(/Requests they’re on the way to go back to Waiting/);
    await admin.press("Deactivate");

    expect(await provider.findByText(/^Your office has deactivated your account/)).toBeOnTheScreen();
  });

  test("a deactivated member can be reactivated", async () => {
    await api.patch(`/members/${office.staff.id}`, { active: false });

    const app = await openAsAdmin("Members", /^Staff A/, "Reactivate");
    await app.findByText("Reactivated Staff A");

    expect((await getMember(office.staff)).active).toBe(true);
  });

  test("an admin sets a member off duty", async () => {
    const app = await openAsAdmin("Members", /^Provider B/, "Off duty until…", "Set off duty", "Back");

    expect(await app.findByText("Provider · Off duty")).toBeOnTheScreen();
  });

  test("an admin puts a member back on duty", async () => {
    await api.patch(`/members/${office.providerB.id}`, { offDutyUntil: "2999-01-01" });

    const app = await openAsAdmin("Members", /^Provider B/, "Put back on duty");
    await app.findByText("Provider B is back on duty");

    expect((await getMember(office.providerB)).offDutyUntil).toBeNull();
  });
});

describe("invites", () => {
  const lookUpLink = (link) =>
    server.httpClient.post("/invites/lookup", { token: parseActivationToken(link) });

  test("a new invite has its role, and its link can be copied", async () => {
    const app = await openAsAdmin("Members", "Invite by email");

    await app.enterText("Email addresses", "sam@example.com");
    await app.press(/^Provider/, "radio");
    await app.press("Send invite");
    await app.press("Copy link");
    await app.press("Done");

    expect(await app.findByText("Provider · Link expires in 7 days")).toBeOnTheScreen();
    expect(await lookUpLink(setStringAsync.mock.lastCall[0])).toEqual({ officeName: "Test Clinic" });
  });

  test("a pasted list invites each new address once", async () => {
    const app = await openAsAdmin("Members", "Invite by email");

    await app.enterText(
      "Email addresses",
      `Sam Lee <sam@example.com>; kim@example.com\r\n\r\nSAM@example.com, ${office.staff.email}\r\n`,
    );
    await app.press("Send 2 invites");
    await app.findByText("Invited just now");

    expect(await getInvitedEmails()).toEqual(["kim@example.com", "sam@example.com"]);
  });

  test("an unreadable address is named, and the list stays in the form", async () => {
    const app = await openAsAdmin("Members", "Invite by email");

    await app.enterText("Email addresses", "sam@example.com, kim.example.com");
    await app.press("Send invite");

    expect(
      await app.findByText("“kim.example.com”: That doesn’t look like an email address"),
    ).toBeOnTheScreen();
    expect(app.getByLabelText("Email addresses")).toHaveDisplayValue("sam@example.com, kim.example.com");
    expect(await getInvitedEmails()).toEqual([]);
  });

  test("resending gives a new link to copy", async () => {
    const { activationUrl } = await api.post("/invites", { email: "sam@example.com", role: "staff" });

    await openAsAdmin("Members", /^sam@/, "Resend invite", "Copy link");

    const [copiedLink] = setStringAsync.mock.lastCall;
    expect(copiedLink).not.toBe(activationUrl);
    expect((await server.getMail("sam@example.com"))[0].text).toContain(copiedLink);
  });

  test("an invite can be revoked", async () => {
    await api.post("/invites", { email: "sam@example.com", role: "staff" });

    const app = await openAsAdmin("Members", /^sam@/, "Revoke invite");
    await app.findByText("Revoked the invite for sam@example.com");

    expect(await getInvitedEmails()).toEqual([]);
  });

  test("an invite that was created while offline appears after reconnecting", async () => {
    const app = await openAsAdmin("Members");
    await app.device.goOffline();
    await api.post("/invites", { email: "sam@example.com", role: "staff" });

    await app.device.goOnline();

    expect(await app.findByText("sam@example.com")).toBeOnTheScreen();
  });
});

describe("account", () => {
  test("a member changes their own name", async () => {
    const app = await openSettings(server, office.staff, /^Staff A/);

    await app.enterText("Name your team will see", "Sam");
    await app.press("Save");
    await app.findByText("Saved your name");

    expect((await getMember(office.staff)).displayName).toBe("Sam");
  });

  test("signing out other devices keeps this one signed in", async () => {
    const app = await openSettings(server, office.staff, /^Staff A/, /^Sign out my other/, "Sign them out");

    expect(await app.findByText("Your other devices are signed out")).toBeOnTheScreen();
    await expect(office.staff.getRequests()).rejects.toMatchObject({ status: 401 });
  });
});

describe("setup checklist", () => {
  const openNewOffice = async () => openSettings(server, await createNewOfficeAdmin(server));

  test("answering Yes makes the admin a provider", async () => {
    const app = await openNewOffice();

    await app.press("Yes", "radio");

    expect(await app.findByText(/^Admin and provider/)).toBeOnTheScreen();
  });

  test("progress survives a restart", async () => {
    const { device, ...app } = await openNewOffice();
    await app.press("No", "radio");
    await app.press(/^Send a test alert/);
    await app.findByText("2 of 4 done");

    await device.restart();
    const [restartedApp] = renderApps([device]);
    await restartedApp.openTab("Settings");

    expect(await restartedApp.findByText("2 of 4 done")).toBeOnTheScreen();
  });

  test("it can be hidden", async () => {
    const app = await openNewOffice();

    await app.press("Hide the checklist");

    await expect(waitUntil(() => app.queryByText("Set up your office") === null)).resolves.toBe(true);
  });

  test("an office with rooms and a team has none", async () => {
    const app = await openAsAdmin("Rooms", "Back");

    await app.findByText("Wait times");

    expect(app.queryByText("Set up your office")).toBeNull();
  });
});

describe("wait times", () => {
  // The clock keeps running, so the waits are long enough to be shown in whole minutes.
  const createAnsweredRequest = async (waitMinutes, fields) => {
    const request = await office.createRequest({ queuedSeconds: waitMinutes * 60, ...fields });
    await office.providerB.postTransition(request, "done");
  };

  test("the figures, the chart’s text and the rows show the report", async () => {
    office = await createOffice(server, { timeZone: "UTC" });
    await server.setClock(`${dayjs().add(2, "day").format("YYYY-MM-DD")}T14:30:00Z`);
    await createAnsweredRequest(60);
    await createAnsweredRequest(180, { signal: "Urgent", roomId: office.otherRoom.id });

    const app = await openAsAdmin("Wait times");

    expect(
      await app.findByRole("img", { name: "Typical wait by hour: 3:00 hr at 11 AM, 1:00 hr at 1 PM" }),
    ).toBeOnTheScreen();
    expect(app.getByText("2:00 hr")).toBeOnTheScreen();
    expect(app.getByText("2:48 hr")).toBeOnTheScreen();
    expect(app.getByText("Urgent")).toBeOnTheScreen();
    expect(app.getByText("Room 4")).toBeOnTheScreen();
  });

  test("a period without signals says so", async () => {
    const app = await openAsAdmin("Wait times");

    await app.press("Today", "radio");

    expect(await app.findByText("No signals today")).toBeOnTheScreen();
  });

  test("a failed load can be tried again", async () => {
    const app = await openAsAdmin();
    app.device.proxy.dropNextReply(/^GET \/reports/);
    await app.press("Wait times");

    await app.press("Try again");

    expect(await app.findByText("No signals in the last 7 days")).toBeOnTheScreen();
  });

  test("the report loads when the connection returns", async () => {
    const app = await openAsAdmin();
    await app.device.goOffline();
    await app.press("Wait times");
    await app.findByText("Wait times need a connection");

    await app.device.goOnline();

    expect(await app.findByText("No signals in the last 7 days")).toBeOnTheScreen();
  });
});
