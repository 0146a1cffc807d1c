import { waitUntil } from "../support/waitUntil";
import { expect, test } from "./support/fixtures";
import { goOnline } from "./support/goOnline";
import { createSampleOffice } from "./support/sampleOffice";

let office;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
});

const listNotifications = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map(({ title, body, actions }) => ({
      title,
      body,
      buttons: actions.map((action) => action.title),
    }));
  });

/** A test cannot click the operating system's notification, so it dispatches the browser's event. */
const pressNotificationButton = async (context, buttonAction) => {
  const serviceWorker = await waitUntil(() => context.serviceWorkers()[0]);
  await serviceWorker.evaluate(async (action) => {
    // Only a real click may open a window.
    self.clients.openWindow = async () => null;
    const [notification] = await self.registration.getNotifications();
    const event = new self.NotificationEvent("notificationclick", { notification, action });
    await new Promise((resolve) => self.dispatchEvent(Object.assign(event, { waitUntil: resolve })));
  }, buttonAction);
};

/** Resolves to a function that lists the addresses of the sounds that have started since. */
const recordSounds = async (page) => {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    window.playedSounds = [];
    HTMLMediaElement.prototype.play = async function playAndRecord() {
      await play.call(this);
      window.playedSounds.push(this.src);
    };
  });
  return () => page.evaluate(() => window.playedSounds);
};

const openSecondTab = async (page) => {
  await page.getByText("Nothing waiting").waitFor();
  const secondPage = await page.context().newPage();
  await secondPage.goto(page.url());
  await secondPage.getByText("Already open in another tab").waitFor();
  return secondPage;
};

test("a reloaded page that nobody clicked offers Turn on sound", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB });

  await page.reload();

  await expect(page.getByRole("button", { name: "Turn on sound" })).toBeVisible();
});

test("a page that nobody clicked counts signals in its title", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB });

  await office.createRequest();

  await expect(page).toHaveTitle("(1) Roomcue");
});

test("after Turn on sound a signal plays the tone", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB });
  await page.getByRole("button", { name: "Turn on sound" }).click();
  await page.getByRole("button", { name: "Turn on sound" }).waitFor({ state: "hidden" });
  const listSounds = await recordSounds(page);

  await office.createRequest();

  await expect.poll(listSounds).toEqual([expect.stringMatching(/chime.*\.wav$/)]);
});

test("a signal shows a browser notification until it is cancelled", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB, permissions: ["notifications"] });

  const request = await office.createRequest({ note: "Private" });
  await expect
    .poll(() => listNotifications(page))
    .toEqual([
      { title: "Patient seated · Room 2", body: "From Jordan · To you", buttons: ["On my way", "Done"] },
    ]);

  await office.staff.postTransition(request, "cancel");
  await expect.poll(() => listNotifications(page)).toEqual([]);
});

test("On my way on a browser notification acknowledges the request", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB, permissions: ["notifications"] });
  const request = await office.createRequest();
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  await pressNotificationButton(page.context(), "ack");

  await expect.poll(async () => (await office.staff.getRequest(request)).status).toBe("acknowledged");
});

test("On my way after every tab has closed acknowledges the request once the app opens", async ({
  openApp,
}) => {
  const { page } = await openApp({ member: office.providerB, permissions: ["notifications"] });
  const request = await office.createRequest();
  await expect.poll(() => listNotifications(page)).toHaveLength(1);
  const appUrl = page.url();
  await page.goto("about:blank");

  await pressNotificationButton(page.context(), "ack");
  await page.goto(appUrl);

  await expect.poll(async () => (await office.staff.getRequest(request)).status).toBe("acknowledged");
});

test("Use here moves the app, with its Pending answer, to the second tab", async ({ openApp }) => {
  const { page, proxy } = await openApp({ member: office.providerB });
  const secondPage = await openSecondTab(page);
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

test("the second tab takes over when the first one closes", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB });
  const secondPage = await openSecondTab(page);

  await page.close();

  await expect(secondPage.getByText("Nothing waiting")).toBeVisible();
});
