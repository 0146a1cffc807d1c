import { isNotificationPressIgnored } from "../utils/pressGuard";

/**
 * Tracks when the buttons of one device's notifications move, so that a press that was aimed at another
 * button can be ignored. Times are the device's, in epoch milliseconds.
 */
export const createButtonGuard = () => {
  // `{ requestClientId, actions, moveTime }` for each posted notification, by id.
  const notifications = new Map();
  let lastPress = null;

  const hasButtons = () => [...notifications.values()].some(({ actions }) => actions.length > 0);

  // The system chooses the order of the notifications, so any of them can move when their list changes.
  const recordListChange = (time) => {
    for (const notification of notifications.values()) notification.moveTime = time;
  };

  const recordPost = ({ id, requestClientId, actions }, time) => {
    const previous = notifications.get(id);
    const hadButtons = hasButtons();
    const isButtonReplaced = previous?.actions.some(
      (action, index) => actions[index] && actions[index] !== action,
    );
    const moveTime = isButtonReplaced ? time : (previous?.moveTime ?? -Infinity);
    notifications.set(id, { requestClientId, actions, moveTime });
    // Without an earlier button, the member cannot have aimed at anything else.
    if (!previous && hadButtons) recordListChange(time);
  };

  const recordDismissal = (id, time) => {
    if (notifications.delete(id)) recordListChange(time);
  };

  /** Returns false for a press that has to be ignored. */
  const acceptPress = (press) => {
    const { requestClientId, pressedAt } = press;
    // A press is handled some time after it was made, so a move can be later than the press.
    const hasJustMoved = [...notifications.values()]
      .filter((notification) => notification.requestClientId === requestClientId)
      .some(({ moveTime }) => moveTime <= pressedAt && isNotificationPressIgnored(moveTime, pressedAt));
    // The second press of a double tap can precede the move that the first one causes.
    const isDoubleTap =
      lastPress?.requestClientId === requestClientId &&
      isNotificationPressIgnored(lastPress.pressedAt, pressedAt);
    if (hasJustMoved || isDoubleTap) return false;
    lastPress = press;
    return true;
  };

  return { recordPost, recordDismissal, acceptPress };
};
