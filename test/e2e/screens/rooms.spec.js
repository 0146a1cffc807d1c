import { createNewOfficeAdmin } from "../../support/newOffice";
import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/roomFixtures";
import { LONG_NAME, LONG_ROOM_NAME } from "../support/sampleOffice";
import { COMPUTER_VIEWPORT } from "../support/viewports";

// A browser has no font scale. At a zoom of 200%, a phone's window is half as wide and high.
const ZOOMED_PHONE = { viewport: { width: 195, height: 422 }, deviceScaleFactor: 2 };
const LAYOUTS = { phone: {}, computer: { viewport: COMPUTER_VIEWPORT }, "zoomed-phone": ZOOMED_PHONE };

const setLongNames = async ({ admin: { httpClient }, roomsByName, providerB }) => {
  await httpClient.patch(`/rooms/${roomsByName["Op 4"].id}`, { name: LONG_ROOM_NAME.replace(/B$/, "A") });
  await httpClient.patch(`/rooms/${roomsByName["Op 7"].id}`, { name: LONG_ROOM_NAME });
  await httpClient.patch(`/members/${providerB.id}`, { displayName: LONG_NAME });
};

for (const [layout, contextOptions] of Object.entries(LAYOUTS)) {
  test(`Rooms on a ${layout}`, async ({ office, showRoomBoard }) => {
    await office.fillRooms();

    const { page } = await showRoomBoard(contextOptions);

    await page.getByText("Numbing").filter({ visible: true }).scrollIntoViewIfNeeded();
    await checkScreen(page, `board-${layout}`);
  });

  test(`the room screen on a ${layout}`, async ({ office, showRoomBoard }) => {
    await office.fillRooms();
    const { page } = await showRoomBoard(contextOptions);

    await clickButtons(page, /^Op 5/);

    await page.getByRole("button", { name: /^Send Patient seated/ }).scrollIntoViewIfNeeded();
    await checkScreen(page, `room-screen-${layout}`);
  });
}

for (const layout of ["phone", "computer"]) {
  test(`Rooms with long names on a ${layout}`, async ({ office, showRoomBoard }) => {
    await office.fillRooms();
    await setLongNames(office);
    const { page } = await showRoomBoard(LAYOUTS[layout]);

    await page.getByText("Paediatric… B").filter({ visible: true }).scrollIntoViewIfNeeded();

    await checkScreen(page, `board-long-names-${layout}`);
  });
}

test("the title is not truncated on a zoomed phone", async ({ showRoomBoard }) => {
  const { page } = await showRoomBoard(ZOOMED_PHONE);

  const title = page.getByRole("heading", { name: "Received" });

  expect(await title.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
});

test("the room screen on a tablet", async ({ office, showRoomBoard }) => {
  await office.fillRooms();
  const { page } = await showRoomBoard({ viewport: { width: 960, height: 600 } });

  await clickButtons(page, /^Op 8/);

  await expect(page.getByRole("heading", { name: "In this room" })).toBeVisible();
  await checkScreen(page, "room-screen-tablet");
});

test("the room screen with long names and no request", async ({ office, showRoomBoard }) => {
  await setLongNames(office);
  const { page } = await showRoomBoard();

  await clickButtons(page, /^Paediatric… B/);
  await page.getByRole("radio", { name: LONG_NAME }).click();

  await expect(page.getByRole("heading", { name: "Paediatric… B" })).toBeVisible();
  await checkScreen(page, "room-long-names");
});

test("Rooms in an office without rooms", async ({ server, showRoomBoard }) => {
  const { page } = await showRoomBoard({ member: await createNewOfficeAdmin(server) });

  await expect(page.getByText("No rooms yet")).toBeVisible();
  await checkScreen(page, "board-empty");
});

test("Rooms on a computer that is offline", async ({ office, showRoomBoard }) => {
  await office.fillRooms();
  const { page, proxy } = await showRoomBoard(LAYOUTS.computer);

  proxy.setOnline(false);

  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await checkScreen(page, "board-offline");
});

test("the room screen with a Pending send", async ({ showRoomBoard }) => {
  const { page, proxy } = await showRoomBoard();
  proxy.setOnline(false);
  await page.getByRole("button", { name: "Retry" }).waitFor();

  await clickButtons(page, /^Op 2/, /^Send Patient seated/);

  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
  await checkScreen(page, "room-pending");
});

test.describe("a room's computer", () => {
  test.beforeEach(async ({ office }) => {
    await office.fillRooms();
    await office.admin.httpClient.patch(`/rooms/${office.roomsByName["Op 7"].id}`, { allowsAnswers: true });
  });

  test("shows its room", async ({ startRoomComputer }) => {
    const { page } = await startRoomComputer();

    await page.getByRole("radio", { name: "Dr. Haddad" }).click();

    await expect(page.getByRole("button", { name: /^Dr\. Haddad is here/ })).toBeEnabled();
    await checkScreen(page, "room-computer");
  });

  test("asks who is answering", async ({ startRoomComputer }) => {
    const { page } = await startRoomComputer();

    await clickButtons(page, /^I’m here/);

    await expect(page.getByRole("heading", { name: "Who is here?" })).toBeVisible();
    await checkScreen(page, "room-computer-question");
  });

  for (const tabName of ["Rooms", "Settings"]) {
    test(`shows its ${tabName} tab`, async ({ startRoomComputer }) => {
      const { page } = await startRoomComputer();

      await page.getByRole("tab", { name: tabName }).click();

      await expect(page.getByRole("heading", { name: tabName })).toBeVisible();
      await checkScreen(page, `room-computer-${tabName.toLowerCase()}`);
    });
  }
});
