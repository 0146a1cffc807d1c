import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";
import { LONG_NAME } from "../../support/sampleOffice";
import { REPORT_URL_PATTERN, serveSampleReports } from "../../support/sampleReport";
import { COMPUTER_VIEWPORT } from "../../support/viewports";

test("Wait times names the slowest hour", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await serveSampleReports(page, office);

  await clickButtons(page, "Wait times");

  await expect(page.getByText("Slowest hour: 11 AM, 3 min 40 s")).toBeVisible();
  await checkScreen(page, "wait-times");
});

test("the breakdowns list a provider with a long name", async ({ office, showSettings }) => {
  await office.admin.httpClient.patch(`/members/${office.providerC.id}`, { displayName: LONG_NAME });
  const { page } = await showSettings(office.admin);
  await serveSampleReports(page, office);
  await clickButtons(page, "Wait times");

  await page.getByText(/^A wait runs from/).scrollIntoViewIfNeeded();

  await expect(page.getByText(LONG_NAME)).toBeInViewport();
  await checkScreen(page, "wait-times-breakdowns");
});

test("a month's report uses a computer's width", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin, { viewport: COMPUTER_VIEWPORT });
  await serveSampleReports(page, office);
  await clickButtons(page, "Wait times");

  await page.getByRole("radio", { name: "Month" }).click();
  await clickButtons(page, "Previous month");

  await expect(page.getByRole("img", { name: /^Typical wait, by weekday/ })).toBeInViewport({ ratio: 1 });
  await checkScreen(page, "wait-times-month");
});

test("Wait times marks a period without an answered request", async ({ office, showSettings }) => {
  await office.createRequest();
  const { page } = await showSettings(office.admin);
  await clickButtons(page, "Wait times");

  await page.getByRole("radio", { name: "Today" }).click();

  await expect(page.getByText("None in this period")).toHaveCount(1);
  await checkScreen(page, "wait-times-unanswered");
});

test("Wait times says that a new office has no signals", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);

  await clickButtons(page, "Wait times");

  await expect(page.getByText("No signals in the last 7 days")).toBeVisible();
  await checkScreen(page, "wait-times-empty");
});

test("Wait times shows progress while the report loads", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await page.route(REPORT_URL_PATTERN, () => {});

  await clickButtons(page, "Wait times");

  await expect(page.getByText("Loading wait times…")).toBeVisible();
  await checkScreen(page, "wait-times-loading");
});

test("Wait times shows an error when the report fails to load", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await page.route(REPORT_URL_PATTERN, (route) => route.abort());

  await clickButtons(page, "Wait times");

  await expect(page.getByText("Couldn’t load wait times")).toBeVisible();
  await checkScreen(page, "wait-times-error");
});

test("Wait times asks for a connection while offline", async ({ office, showSettings }) => {
  const { page, proxy } = await showSettings(office.admin);
  proxy.setOnline(false);

  await clickButtons(page, "Wait times");

  await expect(page.getByText("Wait times need a connection")).toBeVisible();
  await checkScreen(page, "wait-times-offline");
});
