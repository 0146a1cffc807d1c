import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";
import { createSampleOffice } from "../support/sampleOffice";
import { COMPUTER_VIEWPORT } from "../support/viewports";

test("the first start on a computer shows Welcome", async ({ launchApp }) => {
  const { page } = await launchApp({ viewport: COMPUTER_VIEWPORT });

  await expect(page.getByRole("heading", { name: "Welcome" })).toBeVisible();
  await checkScreen(page, "computer-welcome");
});

test.describe("an admin's computer", () => {
  let launchComputer;

  test.beforeEach(async ({ server, launchApp }) => {
    const office = await createSampleOffice(server);
    await office.fillQueue();
    await office.createRequest({ signal: "Step out first", queuedSeconds: 700 });
    launchComputer = (path) =>
      launchApp({ member: office.admin, path, viewport: COMPUTER_VIEWPORT, permissions: ["notifications"] });
  });

  test("lists another provider's request under Whole office", async () => {
    const { page } = await launchComputer("/app/");

    await page.getByRole("radio", { name: "Whole office" }).click();

    await expect(page.getByText("Step out first")).toBeVisible();
    await checkScreen(page, "computer-received");
  });

  test("shows a request's detail when its card is clicked", async () => {
    const { page } = await launchComputer("/app/");

    await page.getByText("Hygiene 1").click();

    await expect(page.getByText("Sent by Jordan")).toBeVisible();
    await checkScreen(page, "computer-request");
  });

  for (const [screenName, path, heading] of [
    ["computer-settings", "/app/settings", "Settings"],
    ["computer-members", "/app/settings/members", "Members"],
    ["computer-not-found", "/app/unknown", "Nothing at this address"],
  ]) {
    test(`shows "${heading}" at ${path}`, async () => {
      const { page } = await launchComputer(path);

      await expect(page.getByRole("heading", { name: heading, exact: true })).toBeVisible();
      await checkScreen(page, screenName);
    });
  }
});
