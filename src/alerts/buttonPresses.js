import { getBusyButtonChanges } from "./planning/buttons";

/**
 * Stores the press of a notification's button in the outbox, dated from the press.
 * @param {import("./deviceAlerts").NotificationResponse} press
 * @returns {Promise<string | null>} The entry's `clientId`, or null if the request is no longer in the queue.
 */
export const enqueueButtonPress = async (press, { session, scheduler }) => {
  const { requestClientId, action, clientId, pressedAt } = press;
  const ageMs = Math.max(0, scheduler.getTime() - pressedAt);
  const tappedAt = Math.round(session.getServerTime() - ageMs);
  const options = { clientId, source: "notification", tappedAt };
  if (action === "busy") return session.updateAvailability(getBusyButtonChanges(tappedAt), options);

  const entryClientId = await session.transitionRequest(requestClientId, action, options);
  if (entryClientId !== null) return entryClientId;
  // A cache that could not be written or read lacks the request until the next fetch.
  await session.refresh();
  return session.transitionRequest(requestClientId, action, options);
};
