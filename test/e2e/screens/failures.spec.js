import { expect, test } from "../support/adminFixtures";
import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { goOnline } from "../support/goOnline";
import { createProviderRequests } from "../support/sampleRequests";

test("a render error shows the error screen", async ({ office, launchApp }) => {
  await office.createRequest({ note: "invalid" });
  const { page, proxy } = await launchApp({
    member: office.providerB,
    path: "/health",
    expectedError: "React error #31",
  });
  // React cannot render an object as text.
  await page.route(/\/requests(\?|$)/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('"invalid"', "{}") });
  });

  await page.goto(`${proxy.url}/app/`);

  await expect(page.getByText("This screen couldn’t be shown")).toBeVisible();
  await checkScreen(page, "render-error");
});

test("a Done without a response stays in the list, below a banner", async ({ office, launchApp }) => {
  await createProviderRequests(office);
  const { page } = await launchApp({ member: office.providerB });
  await page.getByRole("radio", { name: "For me" }).click();
  await page.route("**/transition", () => {});

  await clickButtons(page, "Done: Ready for check, Room 4");

  await expect(page.getByText("Roomcue isn’t responding")).toBeVisible();
  await expect(page.getByText("Finishing…")).toBeVisible();
  await checkScreen(page, "received-not-responding");
});

test("a link without a response shows progress on a signed-in device", async ({ office, launchApp }) => {
  const { page, proxy } = await launchApp({ member: office.staff, path: "/health" });
  await page.route("**/invites/lookup", () => {});

  await page.goto(`${proxy.url}/app/activate#token=abc`);

  await expect(page.getByRole("dialog", { name: "Checking your link…" })).toBeVisible();
  await checkScreen(page, "signed-in-link-loading");
});

test("Wait times keeps its figures when a refresh fails", async ({ office, showSettings }) => {
  await office.fillQueue();
  const { page, proxy } = await showSettings(office.admin);
  await clickButtons(page, "Wait times");
  await page.getByRole("button", { name: "Export as CSV" }).waitFor();
  await page.route("**/reports/wait-times?*", (route) => route.abort());
  proxy.setOnline(false);
  await page.getByRole("button", { name: "Retry" }).waitFor();

  await goOnline(page, proxy);

  await expect(page.getByText("Couldn’t refresh these figures")).toBeVisible();
  await expect(page.getByText("Typical wait", { exact: true })).toBeVisible();
  await checkScreen(page, "wait-times-refresh-error");
});
