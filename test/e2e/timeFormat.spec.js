import { expect, test } from "./support/adminFixtures";
import { clickButtons } from "./support/clickButtons";
import { serveSampleReports } from "./support/sampleReport";

test("a request's history shows 24-hour times in the locale en-GB", async ({ office, launchApp }) => {
  const request = await office.createRequest({ target: office.admin.target });
  const { page } = await launchApp({ member: office.admin, locale: "en-GB", timezoneId: "UTC" });
  await page.route(`**/requests/${request.id}`, async (route) => {
    const detail = await office.admin.getRequest(request);
    const events = detail.events.map((event) => ({ ...event, at: `${event.at.slice(0, 10)}T14:19:00Z` }));
    await route.fulfill({ json: { ...detail, events } });
  });

  await clickButtons(page, /^Patient seated/);

  await expect(page.getByText("14:19", { exact: true })).toBeVisible();
});

test("the wait-time chart's hours follow the browser's locale", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin, { locale: "en-GB" });
  await serveSampleReports(page, office);

  await clickButtons(page, "Wait times");

  await expect(page.getByRole("img", { name: /; 14:00, 2 min 18 s;/ })).toBeVisible();
});
