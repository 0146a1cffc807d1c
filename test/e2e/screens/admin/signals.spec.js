import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";
import { COMPUTER_VIEWPORT } from "../../support/viewports";

test("Custom signals offers ready-made signals in a new office", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);

  await clickButtons(page, "Custom signals");

  await expect(page.getByRole("button", { name: /^Ready-made signals/ })).toBeVisible();
  await checkScreen(page, "signals-empty");
});

test("Custom signals marks a deactivated default target", async ({ office, showSettings }) => {
  const { httpClient } = office.admin;
  await httpClient.post("/signals", {
    label: "Numbing",
    icon: "water",
    colour: "#AD1457",
    urgency: 2,
    alertDelayMinutes: 5,
    defaultTargetKind: "next",
  });
  await httpClient.post("/signals", {
    label: "Room turnover",
    icon: "sparkles",
    colour: "#546E7A",
    urgency: 1,
    defaultTargetKind: "person",
    defaultTargetMemberId: office.staff.id,
  });
  await httpClient.patch(`/members/${office.staff.id}`, { active: false });
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Custom signals");

  await expect(page.getByText("Jordan is deactivated")).toBeVisible();
  await checkScreen(page, "signals-at-limit");
});

test("a custom signal's form preselects its icon", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Custom signals", /^X-rays ready/);

  await expect(page.getByRole("radio", { name: "Scan" })).toBeChecked();
  await checkScreen(page, "signal-form");
});

test("a new signal's form shows a preview on a computer", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin, { viewport: COMPUTER_VIEWPORT });

  await clickButtons(page, "Custom signals", "Add");

  await expect(page.getByText("Your signal")).toBeVisible();
  await checkScreen(page, "signal-form-new");
});

test("a signal's form rejects a Late after value over 240 minutes", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await clickButtons(page, "Custom signals", /^X-rays ready/);

  await page.getByLabel("Late after (minutes)").fill("300");

  await expect(page.getByText("Enter a whole number of minutes from 1 to 240")).toBeVisible();
  await checkScreen(page, "signal-form-error");
});

test("Default target preselects No default for a signal without one", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Custom signals", /^X-rays ready/, /^Default target/);

  await expect(page.getByRole("radio", { name: "No default" })).toBeChecked();
  await checkScreen(page, "signal-target");
});

test("a built-in signal's form has one prefilled field", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Custom signals", /^Ready for check/);

  await expect(page.getByRole("textbox")).toHaveValue("10");
  await checkScreen(page, "signal-form-built-in");
});
