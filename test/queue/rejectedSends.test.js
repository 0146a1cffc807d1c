import { HOUR_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { showSentTab } from "./sentTab";

const server = setUpTestServer();
let office;
let sender;

beforeEach(async () => {
  office = await createOffice(server);
  sender = await showSentTab(server, office.staff);
});

/** Sends a signal with a note while offline, and reconnects after its room was archived. */
const createRejectedSend = async () => {
  await sender.device.goOffline();
  await sender.device.getSession().sendSignal(office.createDraft({ note: "Tray is ready" }));
  await office.admin.httpClient.patch(`/rooms/${office.room.id}`, { archived: true });
  await sender.device.replayOutbox();
  await sender.press("OK");
};

test("a rejected send stays in Sent with its note and its reason", async () => {
  await createRejectedSend();

  expect(sender.getByText("Tray is ready")).toBeOnTheScreen();
  expect(sender.getByText("That room is no longer in use")).toBeOnTheScreen();
});

test("Dismiss removes a rejected send", async () => {
  await createRejectedSend();

  await sender.press(/^Dismiss/);

  expect(await sender.findByText("Nothing sent today")).toBeOnTheScreen();
});

test("Try again asks for another room when the room was archived, and keeps the note", async () => {
  await createRejectedSend();

  await sender.press(/^Try again/);
  await sender.press("Room 4", "radio");
  await sender.press("Send to Provider B");

  await sender.findByText("Sent Patient seated · Room 4");
  expect(await office.staff.getRequests()).toMatchObject([{ note: "Tray is ready" }]);
});

test("Try again repeats a send that expired in the outbox in one tap", async () => {
  const session = sender.device.getSession();
  await session.sendSignal(office.createDraft(), { tappedAt: session.getServerTime() - 13 * HOUR_MS });

  await sender.press(/^Try again/);

  expect(await sender.findByText("Sent Patient seated · Room 2")).toBeOnTheScreen();
});
