import { expect, test } from "./support/roomFixtures";
import { COMPUTER_VIEWPORT } from "./support/viewports";

let page;

test.beforeEach(async ({ office, launchApp }) => {
  ({ page } = await launchApp({ member: office.staff, viewport: COMPUTER_VIEWPORT }));
  await page.getByText("Nothing waiting").waitFor();
});

/** Presses `keys` in turn, once the step that asks `question` has focused an option. */
const pressKeys = async (question, ...keys) => {
  await page.getByRole("heading", { name: question }).waitFor();
  await page.locator(":focus").waitFor();
  for (const key of keys) await page.keyboard.press(key);
};

const showRoomStep = async () => {
  await page.keyboard.press("s");
  await pressKeys("What’s ready?", "Enter");
};

const showTargetStep = async () => {
  await showRoomStep();
  await pressKeys("Which room?", "Enter");
};

test("Patient seated in Op 7 reaches a named provider in 9 keys from Received", async ({ office }) => {
  await page.keyboard.press("s");
  await pressKeys("What’s ready?", "ArrowRight", "Enter");
  await pressKeys("Which room?", "ArrowDown", "ArrowRight", "ArrowRight", "Enter");
  await pressKeys("Who is it for?", "ArrowRight", "Enter");

  await expect
    .poll(office.staff.getRequests)
    .toMatchObject([office.createDraft({ roomId: office.roomsByName["Op 7"].id })]);
});

test("the room list is one tab stop", async () => {
  await showRoomStep();

  await pressKeys("Which room?", "Tab");

  await expect(page.getByLabel("Add a note (optional)")).toBeFocused();
});

test("the target list is one tab stop", async () => {
  await showTargetStep();

  await pressKeys("Who is it for?", "Tab");

  await expect(page.getByRole("button", { name: "Send to next available" })).toBeFocused();
});

test("an arrow key selects the target that it focuses", async () => {
  await showTargetStep();

  await pressKeys("Who is it for?", "ArrowDown");

  await expect(page.getByRole("radio", { name: /^Dr\. Okafor/ })).toBeChecked();
});

test("a held Enter key stops at the room step", async () => {
  await page.keyboard.press("s");
  await pressKeys("What’s ready?");

  for (let repeatCount = 0; repeatCount < 5; repeatCount += 1) await page.keyboard.down("Enter");
  await page.keyboard.up("Enter");
  await pressKeys("Which room?", "ArrowRight");

  await expect(page.getByRole("radio", { name: "Op 2" })).toBeFocused();
});

test("all twelve rooms are visible without scrolling", async () => {
  await showRoomStep();

  await expect(page.getByRole("radio", { name: "Sterilization" })).toBeInViewport({ ratio: 0.99 });
});
