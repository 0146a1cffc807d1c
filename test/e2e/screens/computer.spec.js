import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/fixtures";
import { createSampleOffice } from "../support/sampleOffice";
import { COMPUTER_VIEWPORT } from "../support/viewports";

test("Welcome on a computer", async ({ openApp }) => {
  const { page } = await openApp({ viewport: COMPUTER_VIEWPORT });

  await expect(page.getByRole("heading", { name: "Welcome" })).toBeVisible();
  await checkScreen(page, "computer-welcome");
});

test("the tabs and Send on a computer", async ({ server, openApp }) => {
  const office = await createSampleOffice(server);
  await office.fillQueue();
  await office.createRequest({ signal: "Step out first", queuedSeconds: 700 });
  const { page } = await openApp({ member: office.admin, viewport: COMPUTER_VIEWPORT });
  await page.getByRole("radio", { name: "Whole office" }).click();
  await checkScreen(page, "computer-received");

  await clickButtons(page, "Send a signal", /^X-rays ready/);
  await checkScreen(page, "computer-send");

  await page.getByRole("radio", { name: /^Consult/ }).click();
  await clickButtons(page, "Send to next available");
  await checkScreen(page, "computer-sent");

  await page.getByRole("tab", { name: "Settings" }).click();
  await checkScreen(page, "computer-settings");
});
