import { isRecipient, isTimed } from "./requestRules";
import { createPersonTarget, getTarget } from "./targets";

/** @typedef {keyof typeof REQUEST_ACTIONS} RequestAction */

/**
 * @typedef {object} RequestActionDefinition
 * @property {string} label The button's text, on a screen, a notification and the watch.
 * @property {string} icon An Ionicons name.
 * @property {string} confirmation Shown only after the server has accepted the action.
 * @property {(request: object, member: object) => boolean} isAllowed The server enforces the same rule.
 * @property {(tap: { memberId: string, time: string, payload: object }) => object} getChanges The fields
 *   that the request shows until the server responds.
 * @property {(request: object) => object} [getPayload] Fields of the transition that come from the request
 *   as the member saw it.
 */

const isWaiting = ({ status }) => status === "waiting";
const isAcknowledged = ({ status }) => status === "acknowledged";
const isAdmin = ({ role }) => role === "admin";
const isSender = ({ senderId }, member) => senderId === member.id;
const isAssignee = ({ assigneeId }, member) => assigneeId === member.id;

const getAcknowledgeChanges = ({ memberId, time }) => ({
  status: "acknowledged",
  assigneeId: memberId,
  acknowledgedAt: time,
});

// The server alone decides the recipients of a new target.
const getTargetChanges = (target) => ({
  ...target,
  recipientIds: [],
  candidateId: null,
  fallbackReason: null,
  receipts: [],
});

/** The `payload` of "reassign" holds the fields of a `Target`, a `roomId`, or both. */
const getReassignChanges = ({ memberId, time, payload }) => ({
  ...(payload.targetKind && getTargetChanges(getTarget(payload))),
  ...(payload.roomId && { roomId: payload.roomId }),
  reassignedById: memberId,
  reassignedAt: time,
  reassignReason: payload.targetKind ? "handover" : "room_change",
});

/** @type {Record<string, RequestActionDefinition>} In the order of their buttons. */
export const REQUEST_ACTIONS = {
  ack: {
    label: "On my way",
    icon: "walk",
    confirmation: "You’re on the way",
    isAllowed: (request, member) => isWaiting(request) && isRecipient(request, member.id),
    getChanges: getAcknowledgeChanges,
  },
  done: {
    label: "Done",
    icon: "checkmark",
    confirmation: "Done",
    isAllowed: (request, member) =>
      (isWaiting(request) && isRecipient(request, member.id)) ||
      (isAcknowledged(request) && isAssignee(request, member)),
    getChanges: ({ memberId, time }) => ({ status: "done", assigneeId: memberId, doneAt: time }),
  },
  claim: {
    label: "I’ll take it",
    icon: "hand-left",
    confirmation: "You’re on the way",
    isAllowed: (request, member) => isWaiting(request) && !isTimed(request) && member.isProvider,
    getChanges: (tap) => ({
      ...getTargetChanges(createPersonTarget(tap.memberId)),
      ...getAcknowledgeChanges(tap),
      recipientIds: [tap.memberId],
    }),
  },
  reassign: {
    label: "Send to someone else",
    icon: "arrow-redo",
    confirmation: "Passed on",
    isAllowed: (request, member) =>
      isWaiting(request) && (isSender(request, member) || isRecipient(request, member.id) || isAdmin(member)),
    getChanges: getReassignChanges,
  },
  release: {
    label: "Return to queue",
    icon: "arrow-undo",
    confirmation: "Back in the queue",
    isAllowed: (request, member) =>
      isAcknowledged(request) && (isAssignee(request, member) || isAdmin(member)),
    getChanges: ({ memberId, time }) => ({
      status: "waiting",
      assigneeId: null,
      releasedById: memberId,
      releasedAt: time,
      receipts: [],
    }),
    // The server rejects a delayed return that would remove a later assignee.
    getPayload: ({ assigneeId }) => ({ assigneeId }),
  },
  cancel: {
    label: "Cancel request",
    icon: "close",
    confirmation: "Cancelled",
    isAllowed: (request, member) => isWaiting(request) && (isSender(request, member) || isAdmin(member)),
    getChanges: ({ memberId, time }) => ({ status: "cancelled", cancelledById: memberId, cancelledAt: time }),
  },
};

/**
 * Returns the actions that get a button. A recipient gets "ack" in place of "claim".
 * @returns {RequestAction[]}
 */
export const getAllowedActions = (request, member) => {
  const actions = Object.keys(REQUEST_ACTIONS).filter((action) =>
    REQUEST_ACTIONS[action].isAllowed(request, member),
  );
  return actions.includes("ack") ? actions.filter((action) => action !== "claim") : actions;
};

/** Returns the text for an accepted send or transition, given as an `OutboxEntry` or an `OutboxResult`. */
export const getConfirmation = ({ kind, action, payload }) => {
  if (kind === "send") return "Sent";
  const isRoomChange = action === "reassign" && !payload.targetKind;
  return isRoomChange ? "Room changed" : REQUEST_ACTIONS[action].confirmation;
};
