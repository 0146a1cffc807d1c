import { createNewOfficeAdmin } from "../../support/newOffice";
import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/fixtures";
import { LONG_NAME, LONG_ROOM_NAME, createSampleOffice } from "../support/sampleOffice";

let office;
let adminClient;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server, { plan: "basic" });
  adminClient = office.admin.httpClient;
});

const openSettings = async (openApp, member = office.admin) => {
  const app = await openApp({ member, permissions: ["notifications"] });
  await app.page.getByRole("tab", { name: "Settings" }).click();
  return app;
};

test("a new office", async ({ server, openApp }) => {
  const { page } = await openSettings(openApp, await createNewOfficeAdmin(server));
  await page.getByRole("radio", { name: "Yes" }).click();
  await page.getByText("1 of 4 done").scrollIntoViewIfNeeded();
  await checkScreen(page, "setup-checklist");

  await clickButtons(page, "Wait times");
  await expect(page.getByText("No signals in the last 7 days")).toBeVisible();
  await checkScreen(page, "wait-times-empty");

  await clickButtons(page, "Back", "Groups");
  await checkScreen(page, "groups-empty");

  await clickButtons(page, "Back", "Custom signals");
  await checkScreen(page, "signals-empty");

  await clickButtons(page, "Add", "Save");
  await expect(page.getByText("Enter the signal’s label")).toBeVisible();
  await checkScreen(page, "signal-form-error");

  await clickButtons(page, "Back", "Back", "Rooms");
  await checkScreen(page, "rooms-empty");

  await clickButtons(page, "Add several");
  await page.getByLabel("Room names").fill(`Room 1\tFront hall\nRoom 2\tBack hall\n${LONG_ROOM_NAME}2`);
  await clickButtons(page, "Add 2 rooms");
  await checkScreen(page, "rooms-pasted");
});

test("members and the account", async ({ openApp }) => {
  await adminClient.post("/invites", { email: "sam@example.com", role: "staff" });
  await adminClient.patch(`/members/${office.members[4].id}`, { displayName: LONG_NAME, active: false });
  const { page } = await openSettings(openApp);
  await clickButtons(page, /^Dr. Okafor/);
  await checkScreen(page, "account");

  await clickButtons(page, "Back", "Members");
  await expect(page.getByText("sam@example.com")).toBeVisible();
  await checkScreen(page, "members");

  await clickButtons(page, /^sam@/);
  await checkScreen(page, "invite-actions");

  await clickButtons(page, "Cancel", /^Dr. Okafor/);
  await checkScreen(page, "member-form");

  await clickButtons(page, "Back", /^Dr. Wilhelmina/);
  await checkScreen(page, "member-form-deactivated");
});

test("Members when the invites fail to load, and a search without matches", async ({ openApp }) => {
  const { page } = await openSettings(openApp);
  await page.route("**/invites", (route) => route.abort());
  await clickButtons(page, "Members");
  await expect(page.getByText("Couldn’t load the pending invites")).toBeVisible();
  await checkScreen(page, "members-error");

  await page.getByRole("searchbox").fill("Riley");
  await checkScreen(page, "members-no-matches");
});

test("an invite whose email could not be sent still has its link", async ({ openApp }) => {
  const { page } = await openSettings(openApp);
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await clickButtons(page, "Members", "Invite by email");
  await page.getByLabel("Email addresses").fill(`Sam <sam@example.com>, ${office.staff.email}`);
  await checkScreen(page, "invite-form");

  await page.route("**/invites", async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    const response = await route.fetch();
    return route.fulfill({ response, json: { ...(await response.json()), emailSent: false } });
  });
  await clickButtons(page, "Send invite", "Copy link");
  await expect(page.getByText("We couldn’t email sam@example.com")).toBeVisible();
  await checkScreen(page, "invite-link");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain("/app/activate#token=");
});

test("rooms and groups", async ({ openApp }) => {
  await adminClient.post("/rooms", { name: LONG_ROOM_NAME });
  await adminClient.patch(`/rooms/${office.otherRoom.id}`, { archived: true });
  const { page, proxy } = await openSettings(openApp);
  await clickButtons(page, "Groups");
  await checkScreen(page, "groups");

  await clickButtons(page, /^Doctors/);
  await checkScreen(page, "group-form");

  await clickButtons(page, "Back", "Back", "Rooms");
  await checkScreen(page, "rooms");

  await clickButtons(page, /^Room 4/);
  await checkScreen(page, "room-form-archived");

  await clickButtons(page, "Back", /^Room 2/);
  proxy.setOnline(false);
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
  await checkScreen(page, "room-form-offline");
});

test("custom signals", async ({ openApp }) => {
  await adminClient.post("/signals", {
    label: "Numb and ready",
    colour: "#AD1457",
    urgency: 2,
    defaultTargetKind: "next",
  });
  await adminClient.post("/signals", { label: "Room turnover", colour: "#546E7A", urgency: 1 });
  const { page } = await openSettings(openApp);
  await clickButtons(page, "Custom signals");
  await expect(page.getByRole("img", { name: "Locked" })).toHaveCount(4);
  await checkScreen(page, "signals-at-limit");

  await clickButtons(page, /^Numb and ready/);
  await checkScreen(page, "signal-form");

  await clickButtons(page, /^Default target/);
  await checkScreen(page, "signal-target");
});

test("wait times loading, failed and offline", async ({ openApp }) => {
  const { page, proxy } = await openSettings(openApp);
  const reportRoute = new Promise((resolve) => page.route("**/reports/wait-times?days=7", resolve));
  await clickButtons(page, "Wait times");
  await checkScreen(page, "wait-times-loading");

  await (await reportRoute).abort();
  await expect(page.getByText("Couldn’t load wait times")).toBeVisible();
  await checkScreen(page, "wait-times-error");

  proxy.setOnline(false);
  await expect(page.getByText("Wait times need a connection")).toBeVisible();
  await checkScreen(page, "wait-times-offline");
});

test("wait times", async ({ openApp }) => {
  const hourlySeconds = [70, 110, 150, 220, 52, 100, 138, 170, 92];
  const report = {
    count: 412,
    medianSeconds: 108,
    p90Seconds: 365,
    byHour: hourlySeconds.map((medianSeconds, index) => ({ hour: 8 + index, count: 45, medianSeconds })),
    bySignal: [
      { signalTypeId: office.getSignalId("Ready for check"), count: 265, medianSeconds: 151 },
      { signalTypeId: office.getSignalId("Patient seated"), count: 146, medianSeconds: 100 },
      { signalTypeId: office.getSignalId("Urgent"), count: 1, medianSeconds: null },
    ],
    byRoom: [{ roomId: office.room.id, count: 412, medianSeconds: 108 }],
  };
  const { page } = await openSettings(openApp);
  await page.route("**/reports/wait-times?days=7", (route) => route.fulfill({ json: report }));

  await clickButtons(page, "Wait times");

  await expect(page.getByText("Longest: 3:40 at 11 AM")).toBeVisible();
  await checkScreen(page, "wait-times");
});
