import { randomUUID } from "node:crypto";
import {
  blockAutoplay,
  clickNotification,
  hideTab,
  listNotifications,
  recordTones,
  waitForNotification,
} from "./support/browserNotifications";
import { expect, test } from "./support/fixtures";
import { goOnline } from "./support/goOnline";
import { createSampleOffice } from "./support/sampleOffice";
import { waitForServiceWorker } from "./support/serviceWorker";

const SIGNAL_TITLE = "Patient seated · Room 2";

test.use({ reusesProfiles: false });

let office;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
});

/** Resolves when the app has loaded the queue and can show notifications. */
const launchNotifyingApp = async (launchApp, member = office.providerB) => {
  const app = await launchApp({ member, permissions: ["notifications"] });
  await app.page.getByText("Nothing waiting").waitFor();
  await waitForServiceWorker(app.page);
  return app;
};

const launchHiddenApp = async (launchApp) => {
  const app = await launchNotifyingApp(launchApp);
  await hideTab(app.page);
  return app;
};

const launchSecondTab = async (page) => {
  await page.getByRole("tab", { name: "Settings" }).waitFor();
  const secondPage = await page.context().newPage();
  await secondPage.goto(page.url());
  await secondPage.getByText("Already open in another tab").waitFor();
  return secondPage;
};

test("a reloaded page that nobody clicked offers Turn on sound", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB });

  await page.reload();

  await expect(page.getByRole("button", { name: "Turn on sound" })).toBeVisible();
});

test("a page that nobody clicked counts signals in its title", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB });

  await office.createRequest();

  await expect(page).toHaveTitle("(1) Roomcue");
});

for (const [signal, expectedTone] of [
  ["Patient seated", "chime"],
  ["Urgent", "urgent"],
]) {
  test(`after Turn on sound, ${signal} plays the tone ${expectedTone}`, async ({ launchApp }) => {
    const { page } = await launchApp({ member: office.providerB });
    await page.getByRole("button", { name: "Turn on sound" }).click();
    await page.getByRole("button", { name: "Turn on sound" }).waitFor({ state: "hidden" });
    const listTones = await recordTones(page);

    await office.createRequest({ signal });

    await expect.poll(listTones).toEqual([expectedTone]);
  });
}

test("a signal to a hidden tab shows a notification without the note", async ({ launchApp }) => {
  const { page } = await launchHiddenApp(launchApp);

  await office.createRequest({ note: "Private" });

  expect(await waitForNotification(page, SIGNAL_TITLE)).toEqual({
    title: "Patient seated · Room 2",
    body: "From Jordan · To you",
    buttons: ["On my way", "Done"],
    silent: true,
    requireInteraction: true,
  });
});

test("cancelling a request closes its notification", async ({ launchApp }) => {
  const { page } = await launchHiddenApp(launchApp);
  const request = await office.createRequest();
  await waitForNotification(page, SIGNAL_TITLE);

  await office.staff.postTransition(request, "cancel");

  await expect.poll(() => listNotifications(page)).toEqual([]);
});

test("a notification has the system's sound when the tone is blocked", async ({ launchApp }) => {
  const { page } = await launchHiddenApp(launchApp);
  await blockAutoplay(page);

  await office.createRequest({ signal: "Urgent" });

  expect(await waitForNotification(page, "Urgent · Room 2")).toMatchObject({ silent: false });
});

test("after three routine signals, only the first and an urgent one are persistent", async ({
  launchApp,
}) => {
  const { page } = await launchHiddenApp(launchApp);

  for (const signal of ["Patient seated", "Ready for check", "Step out first", "Urgent"]) {
    await office.createRequest({ signal });
    await waitForNotification(page, `${signal} · Room 2`);
  }

  const persistentNotifications = (await listNotifications(page)).filter((item) => item.requireInteraction);
  expect(persistentNotifications.map(({ title }) => title).sort()).toEqual([
    "Patient seated · Room 2",
    "Urgent · Room 2",
  ]);
});

test("a signal to the focused page plays the tone and shows no notification", async ({ launchApp }) => {
  const { page } = await launchNotifyingApp(launchApp);
  const listTones = await recordTones(page);

  await office.createRequest();
  await expect.poll(listTones).toEqual(["chime"]);
  // Posts are sequential, so the first one has ended when the second tone starts.
  await office.createRequest({ signal: "Ready for check" });
  await expect.poll(listTones).toEqual(["chime", "chime"]);

  expect(await listNotifications(page)).toEqual([]);
});

test("a click on the reminder leaves Settings for Received", async ({ launchApp }) => {
  await office.providerB.httpClient.patch("/members/me", { available: false });
  const { page } = await launchNotifyingApp(launchApp);
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^This browser/ }).click();
  await hideTab(page);
  await office.createRequest();
  await waitForNotification(page, SIGNAL_TITLE);
  // The end of Busy posts the reminder at once.
  await office.providerB.httpClient.patch("/members/me", { available: true });
  await waitForNotification(page, "1 waiting");

  await clickNotification(page.context(), "1 waiting");

  await expect(page.getByRole("tab", { name: /^Received/, selected: true })).toBeVisible();
});

test("switching Notifications off and on repeats no sound", async ({ launchApp }) => {
  const { page } = await launchNotifyingApp(launchApp, office.staff);
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^This browser/ }).click();
  const listTones = await recordTones(page);
  const overdueSend = { ...office.createDraft(), clientId: randomUUID(), queuedSeconds: 360 };
  await office.staff.httpClient.post("/requests", overdueSend);
  await waitForNotification(page, "Nobody has answered yet");

  await page.getByRole("switch", { name: "Notifications" }).click();
  await expect.poll(() => listNotifications(page)).toEqual([]);
  await page.getByRole("switch", { name: "Notifications" }).click();
  await waitForNotification(page, "Nobody has answered yet");

  expect(await listTones()).toEqual(["chime"]);
});

test("the title of an offline tab starts with Offline", async ({ launchApp }) => {
  const { page, proxy } = await launchHiddenApp(launchApp);

  proxy.setOnline(false);

  await expect(page).toHaveTitle("Offline · Roomcue");
});

test("a hidden tab that has had no server for 2 minutes shows Not receiving signals", async ({
  launchApp,
}) => {
  const { page, proxy } = await launchHiddenApp(launchApp);
  await page.clock.install();
  proxy.setOnline(false);
  await expect(page).toHaveTitle(/^Offline/);

  await page.clock.fastForward("02:00");

  await expect.poll(() => listNotifications(page)).toMatchObject([{ title: "Not receiving signals" }]);
});

test("On my way on a browser notification acknowledges the request", async ({ launchApp }) => {
  const { page } = await launchHiddenApp(launchApp);
  const request = await office.createRequest();
  await waitForNotification(page, SIGNAL_TITLE);

  await clickNotification(page.context(), SIGNAL_TITLE, "ack");

  await expect.poll(async () => (await office.staff.getRequest(request)).status).toBe("acknowledged");
});

test("On my way after every tab has closed acknowledges the request when the app starts", async ({
  launchApp,
}) => {
  const { page } = await launchHiddenApp(launchApp);
  const request = await office.createRequest();
  await waitForNotification(page, SIGNAL_TITLE);
  const appUrl = page.url();
  await page.goto("about:blank");

  await clickNotification(page.context(), SIGNAL_TITLE, "ack");
  await page.goto(appUrl);

  await expect.poll(async () => (await office.staff.getRequest(request)).status).toBe("acknowledged");
});

test("Use here removes the count from the first tab's title", async ({ launchApp }) => {
  await office.createRequest();
  const { page } = await launchApp({ member: office.providerB });
  await expect(page).toHaveTitle("(1) Roomcue");
  const secondPage = await launchSecondTab(page);

  await secondPage.getByRole("button", { name: "Use here" }).click();

  await expect(page).toHaveTitle("Roomcue");
});

test("Use here moves the app, with its Pending answer, to the second tab", async ({ launchApp }) => {
  const { page, proxy } = await launchApp({ member: office.providerB });
  const secondPage = await launchSecondTab(page);
  const request = await office.createRequest();
  await page.getByText("Room 2").click();
  await page.getByText("Sent by Jordan").waitFor();
  proxy.setOnline(false);
  await page.getByRole("button", { name: /^On my way/ }).click();

  await secondPage.getByRole("button", { name: "Use here" }).click();

  await expect(page.getByText("Already open in another tab")).toBeVisible();
  await expect(secondPage.getByText("Pending", { exact: true })).toBeVisible();
  await goOnline(secondPage, proxy);
  await expect.poll(async () => (await office.staff.getRequest(request)).status).toBe("acknowledged");
});

test("the second tab takes over when the first one closes", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB });
  const secondPage = await launchSecondTab(page);

  await page.close();

  await expect(secondPage.getByText("Nothing waiting")).toBeVisible();
});
