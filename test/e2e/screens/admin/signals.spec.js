import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";

test("Custom signals in a new office", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);

  await clickButtons(page, "Custom signals");

  await expect(page.getByText("Add signals in your team’s own words")).toBeVisible();
  await checkScreen(page, "signals-empty");
});
