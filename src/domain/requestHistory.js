import { getNameForViewer, getRoomName } from "./requestLabels";
import { getTargetName } from "./targets";

const UNKNOWN_EVENT = {
  icon: "ellipsis-horizontal",
  intent: "neutral",
  formatText: ({ actor }) => (actor ? `Changed by ${actor}` : "Changed"),
};

/** By the event's `reason`, or by its `kind` when it has no reason. */
export const EVENT_DESCRIPTIONS = {
  created: {
    icon: "paper-plane",
    intent: "info",
    formatText: ({ actor, subject }) =>
      subject ? `Sent by ${actor}, offered to ${subject}` : `Sent by ${actor}`,
  },
  ack: { icon: "walk", intent: "info", formatText: ({ actor }) => `Acknowledged by ${actor}` },
  done: { icon: "checkmark", intent: "success", formatText: ({ actor }) => `Done by ${actor}` },
  cancel: { icon: "close", intent: "error", formatText: ({ actor }) => `Cancelled by ${actor}` },
  expired: { icon: "time", intent: "neutral", formatText: () => "Expired after 12 hours" },
  offer: { icon: "swap-horizontal", intent: "warning", formatText: ({ subject }) => `Offered to ${subject}` },
  fallback: { icon: "people", intent: "warning", formatText: () => "Shown to all providers" },
  release: {
    icon: "arrow-undo",
    intent: "warning",
    formatText: ({ actor }) => `Returned to the queue by ${actor}`,
  },
  deactivation: {
    icon: "arrow-undo",
    intent: "warning",
    formatText: () => "Returned to the queue after a deactivation",
  },
  handover: {
    icon: "arrow-redo",
    intent: "info",
    formatText: ({ actor, target, room }) =>
      `Passed on by ${actor} to ${target}${room ? `, for ${room}` : ""}`,
  },
  room_change: {
    icon: "location",
    intent: "info",
    formatText: ({ actor, room }) => `Room changed to ${room} by ${actor}`,
  },
  claim: { icon: "hand-left", intent: "info", formatText: ({ actor }) => `Taken over by ${actor}` },
};

export const getEventName = ({ reason, kind }) => reason ?? kind;

/** Returns the names of what `event` refers to. A name is null when the event has no such reference. */
const getEventNames = (event, directory, viewerId) => {
  const getName = (memberId) => (memberId ? getNameForViewer(memberId, directory, viewerId) : null);
  const { memberId, subjectMemberId, targetKind, targetMemberId, roomId, computerRoomId } = event;
  return {
    actor: computerRoomId
      ? `${getName(memberId)}, at ${getRoomName(computerRoomId, directory)}`
      : getName(memberId),
    subject: getName(subjectMemberId),
    target: targetKind ? (getName(targetMemberId) ?? getTargetName(event, directory)) : null,
    room: roomId ? getRoomName(roomId, directory) : null,
  };
};

/** Returns the `text`, `icon` and `intent` of one line in a request's history. */
export const describeRequestEvent = (event, directory, viewerId) => {
  const { icon, intent, formatText } = EVENT_DESCRIPTIONS[getEventName(event)] ?? UNKNOWN_EVENT;
  return { icon, intent, text: formatText(getEventNames(event, directory, viewerId)) };
};
