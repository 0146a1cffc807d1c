import { existsSync } from "node:fs";
import { clickNotification, hideTab, recordTones, waitForNotification } from "./support/browserNotifications";
import { WEB_DIRECTORY } from "./support/exportWebApp";
import { expect, test } from "./support/fixtures";
import { goOnline } from "./support/goOnline";
import { createSampleOffice } from "./support/sampleOffice";
import { listCachedPaths, stopServiceWorker, waitForServiceWorker } from "./support/serviceWorker";

const SIGNAL_TITLE = "Patient seated · Room 2";

test.use({ reusesProfiles: false });

let office;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
});

/** Resolves when the app's files and the queue are both cached. */
const launchCachedApp = async (launchApp) => {
  const app = await launchApp({ member: office.providerB, permissions: ["notifications"] });
  await waitForServiceWorker(app.page);
  await waitForStoredText(app.page, office.room.id);
  return app;
};

const waitForStoredText = (page, expectedText) =>
  page.waitForFunction((text) => JSON.stringify(localStorage).includes(text), expectedText);

test("a reload without the server shows the cached queue and the offline banner", async ({ launchApp }) => {
  await office.createRequest();
  const { page, proxy } = await launchCachedApp(launchApp);
  proxy.setOnline(false);

  await page.reload();

  await expect(page.getByRole("button", { name: /^On my way/ })).toBeVisible();
  await expect(page.getByText(/^Offline\. Last synced at/)).toBeVisible();
});

test("the tones play after a reload without the server", async ({ launchApp }) => {
  const { page, proxy } = await launchCachedApp(launchApp);
  proxy.setOnline(false);
  await page.reload();
  const listTones = await recordTones(page);

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^This browser/ }).click();
  await page.getByRole("radio", { name: "Marimba" }).click();

  await expect.poll(listTones).toEqual(["marimba"]);
});

test("On my way with no tab and no server goes out when the server is back", async ({ launchApp }) => {
  const { page, proxy } = await launchCachedApp(launchApp);
  await hideTab(page);
  const request = await office.createRequest();
  await waitForNotification(page, SIGNAL_TITLE);
  await page.goto("about:blank");
  proxy.setOnline(false);

  await clickNotification(page.context(), SIGNAL_TITLE, "ack");
  await stopServiceWorker(page);
  // A real click opens this tab itself.
  await page.goto(`${proxy.url}/app/`);

  await expect(page.getByText("1 action is still Pending")).toBeVisible();
  await goOnline(page, proxy);
  await expect.poll(async () => (await office.staff.getRequest(request)).status).toBe("acknowledged");
});

test("a reconnection registers a missing service worker again", async ({ launchApp }) => {
  const { page, proxy } = await launchCachedApp(launchApp);
  proxy.setOnline(false);
  await expect(page).toHaveTitle(/^Offline/);
  // A failed first installation also leaves the page without a registration.
  await page.evaluate(async () => (await navigator.serviceWorker.ready).unregister());

  await goOnline(page, proxy);

  const getWorkerState = () =>
    page.evaluate(async () => (await navigator.serviceWorker.getRegistration())?.active?.state);
  await expect.poll(getWorkerState).toBe("activated");
});

test("the service worker caches nothing but files of the export", async ({ launchApp }) => {
  await office.createRequest({ note: "Bring the chart" });
  const { page } = await launchCachedApp(launchApp);
  await page.getByText("Room 2").click();
  await page.getByText("Sent by Jordan").waitFor();

  const cachedPaths = await listCachedPaths(page);

  expect(cachedPaths).toContain("/app/index.html");
  expect(cachedPaths.filter((path) => !existsSync(path.replace("/app", WEB_DIRECTORY)))).toEqual([]);
});
