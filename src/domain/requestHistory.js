import { getMemberName } from "./requestLabels";

/** Returns the `text`, `icon` and `intent` of one line in a request's history. */
export const describeRequestEvent = ({ kind, reason, memberId, subjectMemberId }, directory, viewerId) => {
  const getName = (id) => (id === viewerId ? "you" : getMemberName(id, directory));
  const firstOffer = subjectMemberId ? `, offered to ${getName(subjectMemberId)}` : "";
  const descriptions = {
    created: { icon: "paper-plane", intent: "info", text: `Sent by ${getName(memberId)}${firstOffer}` },
    ack: { icon: "walk", intent: "info", text: `Acknowledged by ${getName(memberId)}` },
    done: { icon: "checkmark", intent: "success", text: `Done by ${getName(memberId)}` },
    cancel: { icon: "close", intent: "error", text: `Cancelled by ${getName(memberId)}` },
    expired: { icon: "time", intent: "neutral", text: "Expired after 12 hours" },
    offer: { icon: "swap-horizontal", intent: "warning", text: `Offered to ${getName(subjectMemberId)}` },
    fallback: { icon: "people", intent: "warning", text: "Shown to all providers" },
    release: { icon: "arrow-undo", intent: "warning", text: `Returned to the queue by ${getName(memberId)}` },
    deactivation: {
      icon: "arrow-undo",
      intent: "warning",
      text: "Returned to the queue after a deactivation",
    },
  };
  return descriptions[reason ?? kind];
};
