import { createNewOfficeAdmin } from "../../support/newOffice";
import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/roomFixtures";
import { LONG_NAME, LONG_NOTE, LONG_ROOM_NAME } from "../support/sampleOffice";
import { COMPUTER_VIEWPORT } from "../support/viewports";

const showRoomStep = (page) => clickButtons(page, "Send a signal", /^Numbing/);

const showTargetStep = async (page) => {
  await showRoomStep(page);
  await page.getByRole("radio", { name: "Op 2" }).click();
};

const STEPS = [
  { name: "signal", question: "What’s ready?", showStep: (page) => clickButtons(page, "Send a signal") },
  { name: "room", question: "Which room?", showStep: showRoomStep },
  { name: "target", question: "Who is it for?", showStep: showTargetStep },
];

for (const [layout, contextOptions] of Object.entries({
  phone: {},
  computer: { viewport: COMPUTER_VIEWPORT },
})) {
  for (const { name, question, showStep } of STEPS) {
    test(`the ${name} step asks "${question}" on a ${layout}`, async ({ office, launchApp }) => {
      await office.fillRooms();
      const { page } = await launchApp({ member: office.staff, ...contextOptions });

      await showStep(page);

      await expect(page.getByRole("heading", { name: question })).toBeVisible();
      await checkScreen(page, `send-${name}-${layout}`);
    });
  }
}

test("Send says that a new office has no rooms", async ({ server, launchApp }) => {
  const { page } = await launchApp({ member: await createNewOfficeAdmin(server) });

  await clickButtons(page, "Send a signal");

  await expect(page.getByText("No rooms yet")).toBeVisible();
  await checkScreen(page, "send-no-rooms");
});

test("Send reports that the chosen room was archived", async ({ office, launchApp }) => {
  const { page } = await launchApp({ member: office.staff });
  await showTargetStep(page);

  await office.admin.httpClient.patch(`/rooms/${office.otherRoom.id}`, { archived: true });

  await expect(page.getByText("The room you chose was just removed")).toBeVisible();
  await checkScreen(page, "send-room-removed");
});

test("the room step rejects a note over 140 characters", async ({ office, launchApp }) => {
  await office.admin.httpClient.patch(`/rooms/${office.room.id}`, { locationHint: LONG_ROOM_NAME });
  await office.admin.httpClient.patch(`/rooms/${office.otherRoom.id}`, { name: LONG_ROOM_NAME });
  const { page } = await launchApp({ member: office.staff });
  await showRoomStep(page);

  await page.getByLabel("Add a note (optional)").fill(`${LONG_NOTE} More`);

  await expect(page.getByText("Use 140 characters or fewer")).toBeVisible();
  await checkScreen(page, "send-room-long-text");
});

test("the target step warns about an unreachable person", async ({ office, launchApp }) => {
  await office.admin.httpClient.patch(`/members/${office.providerB.id}`, { displayName: LONG_NAME });
  await office.providerB.disconnect();
  const { page } = await launchApp({ member: office.staff });
  await showTargetStep(page);

  await page.getByRole("radio", { name: LONG_NAME }).click();

  await expect(page.getByText("Your signal may not be seen")).toBeVisible();
  await checkScreen(page, "send-target-unreachable");
});

test("a duplicate send asks for confirmation", async ({ office, launchApp }) => {
  await office.createRequest();
  const { page } = await launchApp({ member: office.staff });

  await clickButtons(page, "Send a signal", /^Send again/);

  await expect(page.getByText("Already waiting")).toBeVisible();
  await checkScreen(page, "send-duplicate-confirmation");
});
