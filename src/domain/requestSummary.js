import { MAX_URGENCY } from "../constants/signals";
import { formatClockTime } from "../utils/time";
import { describeDelivery, describeUnattended } from "./delivery";
import { getUnattendedReason } from "./reachability";
import { formatTarget, getMemberName } from "./requestLabels";
import {
  formatAssignee,
  formatEnd,
  formatFallback,
  formatLastHandover,
  formatQueuePosition,
  formatSince,
  formatTargetBusy,
  formatUnconfirmedAction,
} from "./requestProgress";
import { isOpen, isTimed } from "./requestRules";
import { getCurrentTarget } from "./targets";

/**
 * Where a request's card is shown: under "For me", in Sent, under "Whole office", on a room's screen, or on
 * the request's own screen.
 * @typedef {"recipient" | "sender" | "office" | "room" | "detail"} CardView
 */

/**
 * The lines below a card's room. Every field is a string or null, so that two summaries compare shallowly.
 * @typedef {{ text: ?string, icon: ?string, warningText: ?string, warningIcon: ?string }} RequestSummary
 */

/** Returns the result of `getCurrentTarget`, with the `name` that a card shows. */
export const describeAddressee = (request, { directory, member }, now) => {
  const { assigneeId, candidateId } = request;
  const target = getCurrentTarget(request, directory);
  if (assigneeId) {
    // The assignee reads this beside the Done button, and "since" is part of the summary.
    const isOnTheWayShown = assigneeId !== member.id && !formatSince(request, now);
    const onTheWayText = isOnTheWayShown ? formatAssignee(request, directory, member.id, now) : null;
    return { ...target, name: onTheWayText ?? target.name };
  }
  return candidateId ? { ...target, name: `Offered to ${target.name}` } : target;
};

const formatSender = ({ senderId }, directory) => `From ${getMemberName(senderId, directory)}`;

/** The progress of such a request is shown by `AnswerButtons`. */
const isAnsweredByViewer = (request, member) => isOpen(request) && request.assigneeId === member.id;

const listRecipientFacts = (request, { directory, member }, now) => {
  const handoverText = formatLastHandover(request, directory, member.id);
  const isTargetImplied = handoverText && request.targetMemberId === member.id;
  const targetText = isTargetImplied ? null : formatTarget(request, directory, member.id);
  if (isAnsweredByViewer(request, member)) return [formatSender(request, directory), targetText];
  return [
    formatSender(request, directory),
    formatAssignee(request, directory, member.id, now) ?? targetText,
    handoverText,
    formatFallback(request),
    formatUnconfirmedAction(request),
  ];
};

const listProgressFacts = (request, state, now) => {
  const { directory, member } = state;
  if (isAnsweredByViewer(request, member)) return [];
  const unattendedReason = getUnattendedReason(request, directory, now);
  return [
    formatUnconfirmedAction(request),
    isTimed(request) && `Alerts at ${formatClockTime(request.createdAt)}`,
    formatSince(request, now) && `Since ${formatClockTime(request.acknowledgedAt)}`,
    !unattendedReason && formatTargetBusy(request, directory, now),
    !unattendedReason && formatQueuePosition(request, state),
    unattendedReason !== "returned" && formatLastHandover(request, directory, member.id),
    formatFallback(request),
    formatEnd(request, directory, member.id),
  ];
};

const createSummary = (facts, delivery) => {
  const warning = delivery?.isWarning ? delivery : null;
  const status = warning ? null : delivery;
  return {
    text: [status?.text, ...facts].filter(Boolean).join(" · ") || null,
    icon: status?.icon ?? null,
    warningText: warning?.text ?? null,
    warningIcon: warning?.icon ?? null,
  };
};

/**
 * @param {CardView} view
 * @returns {RequestSummary}
 */
export const summarizeRequest = (request, view, state, now) => {
  const { directory, member } = state;
  if (view === "recipient") return createSummary(listRecipientFacts(request, state, now), null);

  const facts = listProgressFacts(request, state, now);
  const unattended = describeUnattended(request, directory, now, member.id);
  if (view === "office") return createSummary([formatSender(request, directory), ...facts], unattended);
  const delivery = describeDelivery(request, directory, now);
  if (view !== "detail") return createSummary(facts, delivery);
  const urgencyText = `Urgency ${request.urgency} of ${MAX_URGENCY}`;
  return createSummary([...facts, urgencyText], request.senderId === member.id ? delivery : unattended);
};
