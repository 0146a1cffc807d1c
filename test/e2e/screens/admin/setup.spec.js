import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";

test("the set-up checklist after its first step", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);

  await page.getByRole("radio", { name: "Yes" }).click();

  await expect(page.getByText("1 of 4 done")).toBeVisible();
  await checkScreen(page, "setup-checklist");
});
