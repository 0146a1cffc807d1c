import { isNewTarget } from "../domain/handover";
import { REQUEST_ACTIONS, getAllowedActions } from "../domain/requestActions";
import { NEXT_AVAILABLE_TARGET } from "../domain/targets";

// The watch has no target picker, and it cancels a request only as the Undo of its send.
const BUTTON_OVERRIDES = {
  reassign: { label: "Pass to next available", payload: NEXT_AVAILABLE_TARGET },
  cancel: { label: "Undo" },
};

/** Returns the `action`, the `label` and any `payload` of the watch's button for a `RequestAction`. */
export const getWatchButton = (action) => ({
  action,
  label: REQUEST_ACTIONS[action].label,
  ...BUTTON_OVERRIDES[action],
});

export const getRowButtons = (request, member) =>
  getAllowedActions(request, member)
    .filter((action) => action !== "cancel")
    .filter((action) => action !== "reassign" || isNewTarget(NEXT_AVAILABLE_TARGET, request, member.id))
    .map(getWatchButton);
