import { expect, getHeading, showTargetStep, test } from "./support/computerFixtures";

for (const [path, heading] of [
  ["/app/send", "Send a signal"],
  ["/app/settings/members", "Members"],
]) {
  test(`the rail and its count are visible beside ${heading} at 900 dp`, async ({
    office,
    launchComputer,
  }) => {
    const page = await launchComputer(path, { viewport: { width: 900, height: 720 } });
    await getHeading(page, heading).waitFor();

    await office.createRequest({ target: office.admin.target });

    await expect(page.getByRole("tab", { name: "Received, 1 waiting" })).toBeInViewport();
  });
}

test("the rail closes the screens above the tabs", async ({ launchComputer }) => {
  const page = await launchComputer("/app/settings/rooms/edit");
  await getHeading(page, "New room").waitFor();

  await page.getByRole("tab", { name: "Sent" }).click();

  await expect(getHeading(page, "Sent")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Sent", selected: true })).toBeVisible();
});

test("the rail asks before it discards a note", async ({ launchComputer }) => {
  const page = await launchComputer("/app/send");
  await showTargetStep(page, "Bring the chart");

  await page.getByRole("tab", { name: "Sent" }).click();

  await expect(getHeading(page, "Discard this signal?")).toBeVisible();
});

test("narrowing the window below 900 dp keeps Send's step", async ({ launchComputer }) => {
  const page = await launchComputer("/app/send");
  await showTargetStep(page);

  await page.setViewportSize({ width: 899, height: 720 });

  await expect(page.getByRole("tablist")).toBeHidden();
  await expect(getHeading(page, "Who is it for?")).toBeVisible();
});

test("an admin's Settings fits the window without scrolling", async ({ office, launchComputer }) => {
  // The first request completes the set-up checklist.
  await office.createRequest();

  const page = await launchComputer("/app/settings");

  await expect(page.getByRole("switch", { name: "Reduce motion" })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("button", { name: "Sign out" })).toBeInViewport({ ratio: 1 });
});

test("the browser draws its scrollbars dark in dark mode", async ({ launchComputer }) => {
  const page = await launchComputer("/app/", { colorScheme: "dark" });

  // Headless Chromium hides scrollbars. The system colour `Canvas` follows the same colour scheme as they do.
  const canvasColor = await page.getByRole("tablist").evaluate((element) => {
    element.style.color = "Canvas";
    return getComputedStyle(element).color;
  });

  expect(canvasColor).toBe("rgb(18, 18, 18)");
});
