import { expect, getHeading, getPath, showTargetStep, test } from "./support/computerFixtures";
import { waitForTransitions } from "./support/waitForTransitions";

/** Presses the browser's Back, and resolves when the app has finished adjusting the history. */
const pressBack = async (page) => {
  await waitForTransitions(page);
  await page.goBack();
  await waitForTransitions(page);
};

test("Back from a request shows Received", async ({ office, launchComputer }) => {
  await office.createRequest({ target: office.admin.target });
  const page = await launchComputer("/app/");
  await page.getByText("Op 1").click();
  await getHeading(page, "Request").waitFor();

  await pressBack(page);

  await expect(getHeading(page, "Received")).toBeVisible();
});

test("Forward shows the request again", async ({ office, launchComputer }) => {
  const { clientId } = await office.createRequest();
  const page = await launchComputer(`/app/requests/${clientId}`);
  await getHeading(page, "Request").waitFor();
  await pressBack(page);

  await page.goForward();

  await expect(getHeading(page, "Request")).toBeVisible();
});

test("Back shows the previous tab", async ({ launchComputer }) => {
  const page = await launchComputer("/app/sent");
  await page.getByRole("tab", { name: "Settings" }).click();
  await getHeading(page, "Settings").waitFor();

  await pressBack(page);

  await expect(getHeading(page, "Sent")).toBeVisible();
});

test("Back from a bookmark passes through its parent screens", async ({ office, launchComputer }) => {
  const page = await launchComputer(`/app/settings/members/${office.staff.id}`);
  await getHeading(page, "Edit member").waitFor();

  for (const heading of ["Members", "Settings", "Received"]) {
    await pressBack(page);

    await expect(getHeading(page, heading)).toBeVisible();
  }
});

test("Back in Send goes one step at a time, also after a reload", async ({ launchComputer }) => {
  const page = await launchComputer("/app/");
  await page.getByRole("button", { name: "Send a signal" }).click();
  await expect.poll(() => getPath(page)).toBe("/app/send");
  await page.reload();
  await showTargetStep(page);

  for (const heading of ["Which room?", "What’s ready?", "Received"]) {
    await pressBack(page);

    await expect(getHeading(page, heading)).toBeVisible();
  }
});

test("Back after a send shows Received", async ({ launchComputer }) => {
  const page = await launchComputer("/app/send");
  await showTargetStep(page);
  await page.getByRole("button", { name: /^Send to/ }).click();
  await expect.poll(() => getPath(page)).toBe("/app/sent");

  await pressBack(page);

  await expect(getHeading(page, "Received")).toBeVisible();
});

for (const [answer, expectedPath] of [
  ["Keep editing", "/app/settings/rooms/edit"],
  ["Discard", "/app/settings/rooms"],
]) {
  test(`Back from an unsaved form and ${answer} ends at ${expectedPath}`, async ({ launchComputer }) => {
    const page = await launchComputer("/app/settings/rooms/edit");
    await page.getByLabel("Room name").fill("Lab");

    await pressBack(page);
    await page.getByRole("button", { name: answer }).click();

    await waitForTransitions(page);
    await expect.poll(() => getPath(page)).toBe(expectedPath);
  });
}
