import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";

test("Groups says that a new office has no groups", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);

  await clickButtons(page, "Groups");

  await expect(page.getByText("No groups yet")).toBeVisible();
  await checkScreen(page, "groups-empty");
});

test("Groups shows each group's member count", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Groups");

  await expect(page.getByRole("button", { name: "Doctors 2 people" })).toBeVisible();
  await checkScreen(page, "groups");
});

test("a group's form preselects its members", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Groups", /^Doctors/);

  await expect(page.getByRole("checkbox", { name: "Dr. Haddad" })).toBeChecked();
  await checkScreen(page, "group-form");
});
