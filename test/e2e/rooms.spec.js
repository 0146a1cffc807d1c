import { clickButtons } from "./support/clickButtons";
import { expect, test } from "./support/roomFixtures";
import { COMPUTER_VIEWPORT } from "./support/viewports";

const countScrollableElements = (page) =>
  page.evaluate(
    () =>
      [...document.querySelectorAll("div")].filter(
        (element) =>
          getComputedStyle(element).overflowY === "auto" && element.scrollHeight > element.clientHeight,
      ).length,
  );

test("twelve rooms fit a 1280 by 720 screen without scrolling", async ({ office, showRoomBoard }) => {
  await office.fillRooms();

  const { page } = await showRoomBoard({ viewport: COMPUTER_VIEWPORT });

  await expect(page.getByRole("button", { name: /^Sterilization/ })).toBeInViewport({ ratio: 0.99 });
  await expect.poll(() => countScrollableElements(page)).toBe(0);
});

test("a board that has lost its connection says so across its whole width", async ({ showRoomBoard }) => {
  const { page, proxy } = await showRoomBoard({ viewport: COMPUTER_VIEWPORT });

  proxy.setOnline(false);

  const banner = page.locator("[aria-live]", { hasText: "Offline. Last synced" });
  expect(await banner.boundingBox()).toMatchObject({ x: 104, width: 1176 });
});

test.describe("with the room screen preloaded", () => {
  const waitForPreload = (page) => page.getByText("Send to").waitFor({ state: "attached" });

  test("a key sends nothing from the board", async ({ office, showRoomBoard }) => {
    const { page } = await showRoomBoard({ viewport: COMPUTER_VIEWPORT });
    await waitForPreload(page);

    await page.keyboard.press("4");

    await clickButtons(page, /^Op 7/);
    await page.keyboard.press("2");
    await expect
      .poll(office.staff.getRequests)
      .toMatchObject([{ signalTypeId: office.getSignalId("Patient seated") }]);
  });

  test("a tile shows its room after the browser's Back from another room", async ({ showRoomBoard }) => {
    const { page } = await showRoomBoard();
    await waitForPreload(page);
    await clickButtons(page, /^Op 3/);
    await page.goBack();

    await clickButtons(page, /^Op 2/);

    await expect(page.getByRole("heading", { name: "Op 2" })).toBeInViewport();
  });
});

test.describe("on a room's computer", () => {
  test("one key sends a routine signal", async ({ office, startRoomComputer }) => {
    const { page } = await startRoomComputer();

    await page.keyboard.press("2");

    await expect
      .poll(office.staff.getRequests)
      .toMatchObject([
        { signalTypeId: office.getSignalId("Patient seated"), roomId: office.roomsByName["Op 7"].id },
      ]);
  });

  test("a held key sends once, without the duplicate question", async ({ startRoomComputer }) => {
    const { page } = await startRoomComputer();

    await page.keyboard.down("2");
    await page.keyboard.down("2");

    await expect(page.getByText("Sent Patient seated · Op 7")).toBeVisible();
    await expect(page.getByText("Already waiting")).toBeHidden();
  });

  test("a key sends nothing while a dialog is visible", async ({ office, startRoomComputer }) => {
    const { page } = await startRoomComputer();
    await page.keyboard.press("2");
    await page.keyboard.press("2");
    await page.getByText("Already waiting").waitFor();

    await page.keyboard.press("4");

    await clickButtons(page, "Don’t send");
    await expect.poll(office.staff.getRequests).toHaveLength(1);
    await expect(page.getByRole("timer")).toHaveCount(1);
  });

  test("a key sends nothing from another tab", async ({ startRoomComputer }) => {
    const { page } = await startRoomComputer();
    await page.getByRole("tab", { name: "Settings" }).click();

    await page.keyboard.press("4");

    await page.getByRole("tab", { name: "Op 7" }).click();
    await expect(page.getByText("No signal")).toBeVisible();
  });

  test("no button moves when requests arrive and its target disconnects", async ({
    office,
    startRoomComputer,
  }) => {
    const { page } = await startRoomComputer();
    await page.getByRole("radio", { name: "Dr. Lindqvist" }).click();
    const button = page.getByRole("button", { name: /^Send Numbing to Dr\. Lindqvist/ });
    const initialBox = await button.boundingBox();

    await office.fillRooms();

    await expect(button).toContainText("No device connected");
    expect(await button.boundingBox()).toEqual(initialBox);
  });
});
