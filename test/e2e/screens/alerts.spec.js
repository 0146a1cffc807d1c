import { devices } from "@playwright/test";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";
import { createSampleOffice } from "../support/sampleOffice";
import { signIn } from "../support/signIn";

let office;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
});

test("a muted browser and its alert preferences", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB });
  await expect(page.getByRole("button", { name: "Turn on sound" })).toBeVisible();
  await checkScreen(page, "received-muted");

  await page.getByRole("tab", { name: "Settings" }).click();
  await checkScreen(page, "settings-notifications-off");

  await page.getByRole("button", { name: /^This browser/ }).click();
  await checkScreen(page, "device-alerts");

  await page.getByRole("switch", { name: "Notifications" }).click();
  await checkScreen(page, "device-alerts-off");
});

test("a browser that has denied notifications", async ({ openApp }) => {
  const { page } = await openApp({ member: office.admin, permissions: [] });
  await page.getByRole("tab", { name: "Settings" }).click();

  await expect(page.getByText("This browser blocks Roomcue’s notifications")).toBeVisible();
  await checkScreen(page, "settings-denied");
});

test("Watch settings on the Basic plan", async ({ openApp }) => {
  await office.update({ plan: "basic" });
  const { page } = await openApp({ member: office.providerB });
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Watch/ }).click();

  await expect(page.getByRole("heading", { name: "Not included in your office plan" })).toBeVisible();
  await checkScreen(page, "settings-watch-plan");
});

test("the reason for notifications after a sign-in", async ({ server, openApp }) => {
  const { page } = await openApp();

  await signIn(page, server, office.staff);

  await expect(page.getByRole("heading", { name: "Know when a room is ready" })).toBeVisible();
  await checkScreen(page, "notification-reason");
});

test("an address without HTTPS", async ({ openApp }) => {
  const { page } = await openApp();
  await page.addInitScript(() => Object.defineProperty(window, "isSecureContext", { value: false }));
  await page.reload();

  await expect(page.getByText("Roomcue can’t run here")).toBeVisible();
  await checkScreen(page, "insecure-address");
});

test("a second tab", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB });
  await expect(page.getByText("Nothing waiting")).toBeVisible();
  const secondPage = await page.context().newPage();
  await secondPage.goto(page.url());

  await expect(secondPage.getByRole("button", { name: "Use here" })).toBeVisible();
  await checkScreen(secondPage, "inactive-tab");
});

test("an activation link on Android hands its token to the app", async ({ openApp }) => {
  const invite = await office.admin.httpClient.post("/invites", { email: "sam@example.com", role: "staff" });
  const { pathname, hash } = new URL(invite.activationUrl);
  const { page, proxy } = await openApp({ path: pathname + hash, userAgent: devices["Pixel 7"].userAgent });
  await expect(page.getByRole("button", { name: "Open in the app" })).toBeVisible();
  await checkScreen(page, "activation-android");
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Page.enable");
  const navigation = new Promise((resolve) => devTools.once("Page.frameRequestedNavigation", resolve));

  await page.getByRole("button", { name: "Open in the app" }).click();

  const fallbackUrl = encodeURIComponent(proxy.url + pathname + hash);
  expect((await navigation).url).toBe(
    `intent://activate?${hash.slice(1)}#Intent;scheme=roomcue;package=app.roomcue;S.browser_fallback_url=${fallbackUrl};end`,
  );
});
