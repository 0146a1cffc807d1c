import { checkScreen } from "./support/checkScreen";
import { goOnline } from "./support/goOnline";
import { expect, test } from "./support/replaceableExport";
import { waitForServiceWorker } from "./support/serviceWorker";
import { COMPUTER_VIEWPORT } from "./support/viewports";
import { waitForTransitions } from "./support/waitForTransitions";

test.use({ reusesProfiles: false });

const getReloadButton = (page) => page.getByRole("button", { name: "Reload" });

const getBundleName = async (page) =>
  (await page.locator("script[src]").getAttribute("src")).split("/").at(-1);

/** Interrupts the connection as a restart of the server does, and resolves when Reload is offered. */
const reconnectToNewExport = async ({ page, proxy }) => {
  proxy.setOnline(false);
  await expect(page).toHaveTitle(/^Offline/);
  await goOnline(page, proxy);
  await getReloadButton(page).waitFor();
};

test.describe("a member's tab", () => {
  let app;

  test.beforeEach(async ({ office, launchApp }) => {
    app = await launchApp({
      member: office.staff,
      viewport: COMPUTER_VIEWPORT,
      permissions: ["notifications"],
    });
    await waitForServiceWorker(app.page);
    await app.page.getByText("Nothing waiting").click();
  });

  test("offers Reload after the server restarts with a new export", async ({ server, replaceExport }) => {
    await expect(getReloadButton(app.page)).toBeHidden();

    await server.kill();
    replaceExport();
    await server.start();

    await expect(getReloadButton(app.page)).toBeVisible({ timeout: 60000 });
    await checkScreen(app.page, "computer-new-version");
  });

  test("starts the new export from the cache on Reload", async ({ replaceExport }) => {
    const newBundleName = replaceExport();
    await reconnectToNewExport(app);
    app.proxy.setOnline(false);

    await Promise.all([app.page.waitForEvent("load"), getReloadButton(app.page).click()]);

    await expect(app.page.getByText("Nothing waiting")).toBeVisible();
    await expect(getReloadButton(app.page)).toBeHidden();
    expect(await getBundleName(app.page)).toBe(newBundleName);
  });
});

test.describe("a room's computer with a new export", () => {
  let page;
  let proxy;
  let newBundleName;

  /** Resolves to whether the page has started to reload after `duration` without input. */
  const isReloadingAfter = async (duration) => {
    await page.evaluate(() => {
      window.navigation.addEventListener("navigate", (event) => {
        window.isReloading = event.navigationType === "reload";
        event.preventDefault();
      });
    });
    await page.clock.fastForward(duration);
    await waitForTransitions(page);
    return page.evaluate(() => window.isReloading ?? false);
  };

  test.beforeEach(async ({ startRoomComputer, replaceExport }) => {
    ({ page, proxy } = await startRoomComputer());
    await waitForServiceWorker(page);
    newBundleName = replaceExport();
    await reconnectToNewExport({ page, proxy });
    // The installed clock could not cancel a press guard's timer that is already running.
    await waitForTransitions(page);
    await page.clock.install();
    // The input restarts the idle timer, now on the installed clock.
    await page.mouse.move(1, 1);
  });

  test("reloads after 10 idle minutes", async () => {
    await Promise.all([page.waitForEvent("load"), page.clock.fastForward("10:00")]);

    expect(await getBundleName(page)).toBe(newBundleName);
  });

  test("counts the 10 minutes from the last input", async () => {
    await page.clock.fastForward("09:00");
    await page.mouse.move(2, 2);

    expect(await isReloadingAfter("09:00")).toBe(false);
    expect(await isReloadingAfter("01:00")).toBe(true);
  });

  test("does not reload while Send is visible", async () => {
    await page.getByRole("button", { name: "Add a note or choose someone else" }).click();
    await page.getByRole("heading", { name: "What’s ready?" }).waitFor();

    expect(await isReloadingAfter("10:00")).toBe(false);
  });

  test("does not reload while a send is Pending", async () => {
    proxy.setOnline(false);
    await page.getByRole("button", { name: /Patient seated/ }).click();
    await page.getByText("1 action is still Pending").waitFor();

    expect(await isReloadingAfter("10:00")).toBe(false);
  });
});
