import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";

test("Groups in a new office", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);

  await clickButtons(page, "Groups");

  await expect(page.getByText("No groups yet")).toBeVisible();
  await checkScreen(page, "groups-empty");
});

test("the list of groups", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Groups");

  await expect(page.getByRole("button", { name: "Doctors 2 people" })).toBeVisible();
  await checkScreen(page, "groups");
});

test("a group's form", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Groups", /^Doctors/);

  await expect(page.getByRole("checkbox", { name: "Dr. Haddad" })).toBeChecked();
  await checkScreen(page, "group-form");
});
