import { createNewOfficeAdmin } from "../../support/newOffice";
import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/fixtures";
import { LONG_NAME, LONG_ROOM_NAME, createSampleOffice } from "../support/sampleOffice";

let office;
let api;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server, { plan: "basic" });
  api = office.admin.httpClient;
});

const openSettings = async (openApp, member = office.admin) => {
  const app = await openApp({ member, permissions: ["notifications"] });
  await app.page.getByRole("tab", { name: "Settings" }).click();
  return app;
};

test("a new office", async ({ server, openApp }) => {
  const { page } = await openSettings(openApp, await createNewOfficeAdmin(server));
  await page.getByRole("radio", { name: "Yes" }).click();
  await expect(page.getByText("1 of 4 done")).toBeVisible();
  await checkScreen(page, "setup-checklist");

  await clickButtons(page, "Wait times");
  await expect(page.getByText("No signals in the last 7 days")).toBeVisible();
  await checkScreen(page, "wait-times-empty");

  await clickButtons(page, "Back", "Rooms");
  await checkScreen(page, "rooms-empty");

  await clickButtons(page, "Add several");
  await page.getByLabel("Room names").fill(`Room 1\tFront hall\nRoom 2\tBack hall\n${LONG_ROOM_NAME}2`);
  await clickButtons(page, "Add 2 rooms");
  await checkScreen(page, "rooms-pasted");
});

test("members and the account", async ({ openApp }) => {
  await api.post("/invites", { email: "sam@example.com", role: "staff" });
  await api.patch(`/members/${office.members[4].id}`, { displayName: LONG_NAME, active: false });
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
  await api.post("/rooms", { name: LONG_ROOM_NAME });
  await api.patch(`/rooms/${office.otherRoom.id}`, { archived: true });
  const { page, proxy } = await openSettings(openApp);
  await clickButtons(page, "Groups", /^Doctors/);
  await checkScreen(page, "group-form");

  await clickButtons(page, "Back", "Back", "Rooms");
  await checkScreen(page, "rooms");

  await clickButtons(page, /^Room 2/);
  proxy.setOnline(false);
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
  await checkScreen(page, "room-form-offline");
});

test("a list of 500 rooms is virtualized and searchable", async ({ openApp }) => {
  for (let number = 1; number <= 495; number += 1) await api.post("/rooms", { name: `Exam ${number}` });
  const { page } = await openSettings(openApp);
  await clickButtons(page, "Rooms");
  await expect(page.getByText("Exam 20", { exact: true })).toBeAttached();
  expect(await page.getByText(/^Exam \d+$/).count()).toBeLessThan(100);

  await page.getByRole("searchbox").pressSequentially("exam 495");
  await expect(page.getByText(/^Exam \d+$/)).toHaveText(["Exam 495"]);
});

test("custom signals", async ({ openApp }) => {
  await api.post("/signals", {
    label: "Numb and ready",
    colour: "#AD1457",
    urgency: 2,
    defaultTargetKind: "next",
  });
  await api.post("/signals", { label: "Room turnover", colour: "#546E7A", urgency: 1 });
  const { page } = await openSettings(openApp);
  await clickButtons(page, "Custom signals");
  await expect(page.getByRole("img", { name: "Locked" })).toHaveCount(4);
  await checkScreen(page, "signals-at-limit");

  await clickButtons(page, /^Numb and ready/);
  await checkScreen(page, "signal-form");

  await clickButtons(page, /^Default target/);
  await checkScreen(page, "signal-target");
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
