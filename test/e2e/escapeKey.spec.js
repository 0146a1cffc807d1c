import { expect, getHeading, showTargetStep, test } from "./support/computerFixtures";
import { waitForTransitions } from "./support/waitForTransitions";

test("Escape closes only the top screen", async ({ office, launchComputer }) => {
  const { clientId } = await office.createRequest();
  const page = await launchComputer(`/app/requests/${clientId}/change-room`);
  await getHeading(page, "Change room").waitFor();

  await page.keyboard.press("Escape");

  await expect(getHeading(page, "Request")).toBeVisible();
});

test("Escape closes Send from its third step", async ({ launchComputer }) => {
  const page = await launchComputer("/app/send");
  await showTargetStep(page);

  await page.keyboard.press("Escape");

  await expect(getHeading(page, "Received")).toBeVisible();
});

test("a held Escape in an edited field asks before the form closes", async ({ launchComputer }) => {
  const page = await launchComputer("/app/settings/rooms/edit");
  await page.getByLabel("Room name").fill("Lab");

  await page.keyboard.down("Escape");
  await waitForTransitions(page);
  await page.keyboard.up("Escape");

  await waitForTransitions(page);
  await expect(getHeading(page, "Discard your changes?")).toBeVisible();
});

test("Escape closes a dialog and leaves its screen", async ({ office, launchComputer }) => {
  const page = await launchComputer(`/app/settings/rooms/edit/${office.room.id}`);
  await page.getByRole("button", { name: /^Delete/ }).click();
  await page.getByRole("dialog").waitFor();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getHeading(page, "Edit room")).toBeVisible();
});
