import { setImmediate as flushPromises } from "node:timers/promises";
import { act, fireEvent } from "@testing-library/react-native";
import { createWatchRecentSend, createWatchRow } from "../fakes/fakePhone";
import { renderWithFakePhone } from "./renderWatch";

const DONE_NAME = "Done: Patient seated, Room 2";

/** Presses Room 2's Done `delayMs` from now, and resolves to the actions that the phone has received. */
const pressDoneAfter = async (delayMs, { watch, phone, screen }) => {
  const button = await screen.findByRole("button", { name: DONE_NAME });
  await flushPromises();
  act(() => watch.scheduler.advanceTime(delayMs));
  fireEvent.press(button);
  await flushPromises();
  return phone.taps.map(({ action }) => action);
};

test.each([
  [499, []],
  [500, ["done"]],
])("Done %i ms after a new row has moved it sends %j", async (delayMs, expectedActions) => {
  const devices = await renderWithFakePhone({ rows: [createWatchRow()] });
  await devices.screen.findReadyButton(DONE_NAME);

  await devices.phone.sendQueue({ rows: [createWatchRow({ roomName: "Room 4" }), createWatchRow()] });
  await devices.screen.findByText("Room 4");

  expect(await pressDoneAfter(delayMs, devices)).toEqual(expectedActions);
});

test.each([
  [499, ["ack"]],
  [500, ["ack", "done"]],
])("Done %i ms after a result has uncovered it makes the taps %j", async (delayMs, expectedActions) => {
  const devices = await renderWithFakePhone({ rows: [createWatchRow()] });
  await devices.screen.pressReadyButton(/^On my way/);
  await devices.screen.findByText("Accepted");
  await flushPromises();

  act(() => devices.watch.scheduler.advanceTime(1500));

  expect(await pressDoneAfter(delayMs, devices)).toEqual(expectedActions);
});

test("Send again keeps its order while it is visible", async () => {
  const [first, second] = [createWatchRecentSend(), createWatchRecentSend({ roomName: "Room 4" })];
  const { phone, screen } = await renderWithFakePhone({ recentSends: [first, second] });
  await screen.pressReadyButton("Send again");

  await phone.sendQueue({ recentSends: [{ ...second, status: "waiting" }, first] });
  await screen.findByText("Waiting · Doctors");

  expect(screen.getAllByText(/^Room/).map(({ children }) => children[0])).toEqual(["Room 2", "Room 4"]);
});
