import { HOUR_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { showSentTab } from "./sentTab";

const server = setUpTestServer();
let office;
let sender;

// Leaves a send with a note in the outbox of a device that is offline.
beforeEach(async () => {
  office = await createOffice(server);
  sender = await showSentTab(server, office.staff);
  await sender.device.goOffline();
  await sender.device.getSession().sendSignal(office.createDraft({ note: "Tray is ready" }));
});

const archiveRoomAndReconnect = async () => {
  await office.admin.httpClient.patch(`/rooms/${office.room.id}`, { archived: true });
  await sender.device.replayOutbox();
  await sender.press("OK");
};

test("a rejected send stays in Sent with its note and its reason", async () => {
  await archiveRoomAndReconnect();

  expect(sender.getByText("Tray is ready")).toBeOnTheScreen();
  expect(sender.getByText("That room is no longer in use")).toBeOnTheScreen();
});

test("Dismiss removes a rejected send", async () => {
  await archiveRoomAndReconnect();

  await sender.press(/^Dismiss/);

  expect(await sender.findByText("Nothing sent today")).toBeOnTheScreen();
});

test("Try again asks for another room when the room was archived, and keeps the note", async () => {
  await archiveRoomAndReconnect();

  await sender.press(/^Try again/);
  await sender.press("Room 4", "radio");
  await sender.press("Send to Provider B");

  await sender.findByText("Sent Patient seated · Room 4");
  expect(await office.staff.getRequests()).toMatchObject([{ note: "Tray is ready" }]);
});

test("Try again repeats a send that expired in the outbox in one tap", async () => {
  await server.advanceClock(12 * HOUR_MS);
  sender.device.scheduler.advanceTime(12 * HOUR_MS);
  await sender.device.replayOutbox();

  await sender.press(/^Try again/);

  expect(await sender.findByText("Sent Patient seated · Room 2")).toBeOnTheScreen();
});
