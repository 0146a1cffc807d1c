import { getUnattendedReason } from "./reachability";
import { getAllowedActions } from "./requestActions";

/**
 * Returns the allowed actions that have a button on the request's row in `view`; its own screen has the rest.
 * @param {import("./requestSummary").CardView} view
 */
export const getRowActions = (request, view, { directory, member }, now) => {
  const unattendedReason = getUnattendedReason(request, directory, now);
  const isShownByAction = {
    done: view !== "sender",
    claim: view === "office" || view === "room",
    // A recipient who reads the row is reachable, whatever the cached directory says.
    reassign: view === "recipient" ? unattendedReason === "returned" : unattendedReason !== null,
  };
  // An unconfirmed Done keeps the area of its buttons, so that the rows below move only once.
  const isFinishing = request.status === "done" && request.isUnconfirmed;
  const actions = isFinishing ? ["done"] : getAllowedActions(request, member);
  return actions.filter((action) => isShownByAction[action]);
};
