import { isComputer } from "../../domain/deliveryKind";
import { createBusyChanges } from "../../domain/members";
import { REQUEST_ACTIONS, getAllowedActions } from "../../domain/requestActions";

/** @typedef {"ack" | "done" | "busy"} ButtonAction */

const ANSWER_ACTIONS = ["ack", "done"];

export const BUSY_BUTTON_MINUTES = 10;

export const isButtonAction = (action) => action === "busy" || ANSWER_ACTIONS.includes(action);

/** @param {ButtonAction} action */
export const getButtonLabel = (action) =>
  action === "busy" ? `Busy ${BUSY_BUTTON_MINUTES} min` : REQUEST_ACTIONS[action].label;

/** Returns the `changes` for `updateAvailability` after a tap on the Busy button at the time `tappedAt`. */
export const getBusyButtonChanges = (tappedAt) => createBusyChanges(BUSY_BUTTON_MINUTES, tappedAt);

/** @returns {ButtonAction[]} The buttons of a request's notification, from left to right. */
export const getButtonActions = (request, { state, deviceKind, isBusy }) => {
  const actions = getAllowedActions(request, state.member).filter(isButtonAction);
  // A browser's notification has at most two buttons.
  const hasBusyButton = request.status === "waiting" && !isBusy && !isComputer(deviceKind);
  return hasBusyButton ? [...actions, "busy"] : actions;
};
