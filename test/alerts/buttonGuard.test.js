import { createButtonGuard } from "../../src/alerts/buttonGuard";

let guard;

beforeEach(() => {
  guard = createButtonGuard();
});

const postNotification = (requestClientId, time, actions = ["ack", "done", "busy"]) =>
  guard.recordPost({ id: `request.${requestClientId}`, requestClientId, actions }, time);

const acceptPress = (requestClientId, pressedAt) => guard.acceptPress({ requestClientId, pressedAt });

test("the only notification accepts a press as soon as it is posted", () => {
  postNotification("first", 0);

  expect(acceptPress("first", 0)).toBe(true);
});

test.each([
  [5999, false],
  [6000, true],
])(
  "a notification that displaced another at 5000 ms accepts a press at %i ms: %s",
  (pressedAt, isAccepted) => {
    postNotification("first", 0);
    postNotification("second", 5000);

    expect(acceptPress("second", pressedAt)).toBe(isAccepted);
  },
);

test("a press that was made before a move and is handled after it is accepted", () => {
  postNotification("first", 0);
  postNotification("second", 5000);

  expect(acceptPress("first", 4990)).toBe(true);
});

test("the second counts from the move, not from the press that caused it", () => {
  postNotification("first", 0);
  acceptPress("first", 5000);
  postNotification("first", 5600, ["done"]);

  expect(acceptPress("first", 6300)).toBe(false);
});

test("the second press of a double tap is ignored before the notification is updated", () => {
  acceptPress("first", 5000);

  expect(acceptPress("first", 5190)).toBe(false);
});

test("On my way on one notification does not block another notification", () => {
  postNotification("first", 0);
  postNotification("second", 0);
  acceptPress("first", 5000);
  postNotification("first", 5000, ["done"]);

  expect(acceptPress("second", 5400)).toBe(true);
});

test("removing the Busy button does not block the buttons before it", () => {
  postNotification("first", 0);
  postNotification("first", 5000, ["ack", "done"]);

  expect(acceptPress("first", 5100)).toBe(true);
});
