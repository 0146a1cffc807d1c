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
  return getAllowedActions(request, member).filter((action) => isShownByAction[action]);
};
