import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";

const REPORT_URL_PATTERN = "**/reports/wait-times?*";

test("Wait times in a new office", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);

  await clickButtons(page, "Wait times");

  await expect(page.getByText("No signals in the last 7 days")).toBeVisible();
  await checkScreen(page, "wait-times-empty");
});

test("Wait times while loading", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await page.route(REPORT_URL_PATTERN, () => {});

  await clickButtons(page, "Wait times");

  await expect(page.getByText("Loading wait times…")).toBeVisible();
  await checkScreen(page, "wait-times-loading");
});

test("Wait times when the report fails to load", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await page.route(REPORT_URL_PATTERN, (route) => route.abort());

  await clickButtons(page, "Wait times");

  await expect(page.getByText("Couldn’t load wait times")).toBeVisible();
  await checkScreen(page, "wait-times-error");
});

test("Wait times while offline", async ({ office, showSettings }) => {
  const { page, proxy } = await showSettings(office.admin);
  proxy.setOnline(false);

  await clickButtons(page, "Wait times");

  await expect(page.getByText("Wait times need a connection")).toBeVisible();
  await checkScreen(page, "wait-times-offline");
});
