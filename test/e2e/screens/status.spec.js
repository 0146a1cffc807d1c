import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/fixtures";
import { createSampleOffice } from "../support/sampleOffice";
import { createProviderRequests } from "../support/sampleRequests";

let office;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
});

test("the status sheet preselects Available for an available member", async ({ launchApp }) => {
  await office.createRequest({ signal: "Urgent", target: office.groupTarget });
  const { page } = await launchApp({ member: office.providerB });

  await clickButtons(page, "Your status: Available");

  await expect(page.getByRole("radio", { name: "Available" })).toBeChecked();
  await checkScreen(page, "status");
});

test("the status sheet preselects Busy for a Busy member", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB });

  await clickButtons(page, "Your status: Available", "Busy for 10 min", "Your status: Busy");

  await expect(page.getByRole("radio", { name: /^Busy until/ })).toBeChecked();
  await checkScreen(page, "status-busy");
});

test("Pick a day offers seven days", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB });

  await clickButtons(page, "Your status: Available", "Pick a day");

  await expect(page.getByRole("button", { name: /day, / })).toHaveCount(7);
  await checkScreen(page, "status-pick-a-day");
});

test("Off duty in Settings offers Tomorrow, Monday and Pick a day", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB });
  await page.getByRole("tab", { name: "Settings" }).click();

  await clickButtons(page, "Off duty until…");

  await expect(page.getByRole("dialog").getByText(/^(Tomorrow|Monday|Pick a day)$/)).toHaveCount(3);
  await checkScreen(page, "off-duty");
});

test("Settings tells an off-duty member how to return sooner", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB });
  await clickButtons(page, "Your status: Available", "Off duty until Tomorrow");

  await page.getByRole("tab", { name: "Settings" }).click();

  await expect(page.getByText("Choose Available to come back sooner")).toBeVisible();
  await checkScreen(page, "settings-off-duty");
});

test("going off duty proposes a hand-over to Next available", async ({ launchApp }) => {
  await createProviderRequests(office);
  const { page } = await launchApp({ member: office.providerB });

  await clickButtons(page, "Your status: Available", "Off duty until Tomorrow");

  await expect(page.getByRole("radio", { name: /^Next available/ })).toBeChecked();
  await checkScreen(page, "handover-question");
});

test("Sign out asks for confirmation", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB });
  await page.getByRole("tab", { name: "Settings" }).click();

  await clickButtons(page, "Sign out");

  await expect(page.getByRole("dialog").getByText("Sign out?")).toBeVisible();
  await checkScreen(page, "sign-out-confirmation");
});
