import { createNewOfficeAdmin } from "../../support/newOffice";
import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { goOnline } from "../support/goOnline";
import { expect, test } from "../support/roomFixtures";
import { LONG_NAME, LONG_ROOM_NAME } from "../support/sampleOffice";
import { COMPUTER_VIEWPORT } from "../support/viewports";

// A browser has no font scale. At a zoom of 200%, a window is half as wide and high.
const ZOOMED_PHONE = { viewport: { width: 195, height: 422 }, deviceScaleFactor: 2 };
const ZOOMED_COMPUTER = { viewport: { width: 640, height: 360 }, deviceScaleFactor: 2 };
const LAYOUTS = { phone: {}, computer: { viewport: COMPUTER_VIEWPORT }, "zoomed-phone": ZOOMED_PHONE };

const setLongNames = async ({ admin: { httpClient }, roomsByName, providerB }) => {
  await httpClient.patch(`/rooms/${roomsByName["Op 4"].id}`, { name: LONG_ROOM_NAME.replace(/B$/, "A") });
  await httpClient.patch(`/rooms/${roomsByName["Op 7"].id}`, { name: LONG_ROOM_NAME });
  await httpClient.patch(`/members/${providerB.id}`, { displayName: LONG_NAME });
};

for (const [layout, contextOptions] of Object.entries(LAYOUTS)) {
  test(`Rooms shows a room's signal on a ${layout}`, async ({ office, showRoomBoard }) => {
    await office.fillRooms();

    const { page } = await showRoomBoard(contextOptions);

    const signalLabel = page.getByText("Numbing").filter({ visible: true });
    await signalLabel.scrollIntoViewIfNeeded();
    await expect(signalLabel).toBeInViewport();
    await checkScreen(page, `board-${layout}`);
  });

  test(`the room screen offers its signals on a ${layout}`, async ({ office, showRoomBoard }) => {
    await office.fillRooms();
    const { page } = await showRoomBoard(contextOptions);

    await clickButtons(page, /^Op 5/);

    const sendButton = page.getByRole("button", { name: /^Send Patient seated/ });
    await sendButton.scrollIntoViewIfNeeded();
    await expect(sendButton).toBeInViewport();
    await checkScreen(page, `room-screen-${layout}`);
  });
}

for (const layout of ["phone", "computer"]) {
  test(`Rooms shortens a long room name on a ${layout}`, async ({ office, showRoomBoard }) => {
    await office.fillRooms();
    await setLongNames(office);
    const { page } = await showRoomBoard(LAYOUTS[layout]);

    const shortName = page.getByText("Paediatric… B").filter({ visible: true });
    await shortName.scrollIntoViewIfNeeded();

    await expect(shortName).toBeInViewport();
    await checkScreen(page, `board-long-names-${layout}`);
  });
}

test("the title is not truncated on a zoomed phone", async ({ showRoomBoard }) => {
  const { page } = await showRoomBoard(ZOOMED_PHONE);

  const title = page.getByRole("heading", { name: "Received" });

  expect(await title.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
});

test("the room screen has the section In this room on a tablet", async ({ office, showRoomBoard }) => {
  await office.fillRooms();
  const { page } = await showRoomBoard({ viewport: { width: 960, height: 600 } });

  await clickButtons(page, /^Op 8/);

  await expect(page.getByRole("heading", { name: "In this room" })).toBeVisible();
  await checkScreen(page, "room-screen-tablet");
});

test("the room screen shortens a long room name in its title", async ({ office, showRoomBoard }) => {
  await setLongNames(office);
  const { page } = await showRoomBoard();

  await clickButtons(page, /^Paediatric… B/);
  await page.getByRole("radio", { name: LONG_NAME }).click();

  await expect(page.getByRole("heading", { name: "Paediatric… B" })).toBeVisible();
  await checkScreen(page, "room-long-names");
});

test("Rooms says that a new office has no rooms", async ({ server, showRoomBoard }) => {
  const { page } = await showRoomBoard({ member: await createNewOfficeAdmin(server) });

  await expect(page.getByText("No rooms yet")).toBeVisible();
  await checkScreen(page, "board-empty");
});

for (const [layout, screenName] of [
  ["phone", "board-offline-phone"],
  ["computer", "board-offline"],
]) {
  test(`Rooms offers Retry on a ${layout} that is offline`, async ({ office, showRoomBoard }) => {
    await office.fillRooms();
    const { page, proxy } = await showRoomBoard(LAYOUTS[layout]);

    proxy.setOnline(false);

    await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
    await checkScreen(page, screenName);
  });
}

test("the room screen offers Undo for a Pending send", async ({ showRoomBoard }) => {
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

  test("lets a request's recipient answer in the room", async ({ startRoomComputer }) => {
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

  test("offers Retry while offline", async ({ startRoomComputer }) => {
    const { page, proxy } = await startRoomComputer();

    proxy.setOnline(false);

    await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
    await checkScreen(page, "room-computer-offline");
  });

  test("offers Try again for a rejected send", async ({ office, startRoomComputer }) => {
    const { page, proxy } = await startRoomComputer();
    await page.getByRole("radio", { name: "Dr. Haddad" }).click();
    proxy.setOnline(false);
    await page.getByRole("button", { name: "Retry" }).waitFor();
    await clickButtons(page, /^Send Patient seated/);
    await office.admin.httpClient.patch(`/members/${office.providerB.id}`, { active: false });

    await goOnline(page, proxy);

    await expect(page.getByRole("button", { name: "Try again: Patient seated, Op 7" })).toBeVisible();
    await checkScreen(page, "room-computer-rejected");
  });

  test("has a long room name as its title", async ({ office, startRoomComputer }) => {
    await setLongNames(office);
    const { page } = await startRoomComputer();

    await page.getByRole("radio", { name: LONG_NAME }).click();

    await expect(page.getByRole("heading", { name: LONG_ROOM_NAME })).toBeVisible();
    await checkScreen(page, "room-computer-long-names");
  });

  test("offers its signals at 200% zoom", async ({ startRoomComputer }) => {
    const { page } = await startRoomComputer(ZOOMED_COMPUTER);
    const sendButton = page.getByRole("button", { name: /^Send Patient seated/ });

    await sendButton.scrollIntoViewIfNeeded();

    await expect(sendButton).toBeInViewport();
    await checkScreen(page, "room-computer-zoomed");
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
