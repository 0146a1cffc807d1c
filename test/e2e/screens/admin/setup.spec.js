import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";

test("the set-up checklist counts a completed step", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);

  await page.getByRole("radio", { name: "Yes" }).click();

  await expect(page.getByText("1 of 4 done")).toBeVisible();
  await checkScreen(page, "setup-checklist");
});

test("the ready-made signals start with Dermatology unselected", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);

  await clickButtons(page, /Add ready-made signals/);

  await expect(page.getByRole("radio", { name: "Dermatology" })).not.toBeChecked();
  await checkScreen(page, "ready-made-signals-start");
});

test("Eye care proposes Dilating with a 20-minute alert delay", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);
  await clickButtons(page, /Add ready-made signals/);

  await page.getByRole("radio", { name: "Eye care" }).click();

  await expect(page.getByLabel("Dilating: alert after (minutes)")).toHaveValue("20");
  await checkScreen(page, "ready-made-signals");
});
