import { isAddressedOnlyTo } from "../domain/handover";
import { findDuplicateRequest } from "../domain/recentSends";
import { formatRequestTitle } from "../domain/requestLabels";
import { getTargetName, getTargetWarning } from "../domain/targets";
import { MAX_WATCH_TAP_AGE_MS } from "../watchProtocol/constants";
import { getSessionStatus } from "./snapshot";
import { getWatchButton } from "./watchButtons";

// Each check returns the rejection or the question that keeps a tap out of the outbox, or null.

const createRejection = (text, detail) => ({ status: "rejected", text, detail });

const createQuestion = (text, detail, choices) => ({ status: "question", text, detail, choices });

const createSendChoices = (changes) => [
  { label: "Don’t send", changes: null },
  { label: "Send anyway", changes },
];

export const checkSession = (session, { memberId }) => {
  if (session?.memberId !== memberId) return createRejection("You’re signed out", "Nothing was sent.");
  switch (getSessionStatus(session)) {
    case "ready":
      return null;
    case "planExcluded":
      return createRejection("Not included in your office plan", "Nothing was sent.");
    default:
      return createRejection("Your phone isn’t ready", "Nothing was sent. Try again.");
  }
};

const checkTarget = (target, { isUnreachableConfirmed }, { directory, member }, now) => {
  const warning = getTargetWarning(target, directory, now, member.id);
  if (!warning || isUnreachableConfirmed) return null;
  const detail = `To: ${getTargetName(target, directory)}`;
  return createQuestion(warning, detail, createSendChoices({ isUnreachableConfirmed: true }));
};

const checkDuplicate = ({ draft, isDuplicateConfirmed }, { openRequests, directory }) => {
  if (isDuplicateConfirmed || !findDuplicateRequest(openRequests, draft, directory)) return null;
  const choices = createSendChoices({ isDuplicateConfirmed: true });
  return createQuestion("Already waiting", formatRequestTitle(draft, directory), choices);
};

/** A request that was sent to the member alone would return to the same member. */
const checkRelease = (request, { isKeepConfirmed }, { directory, member }) => {
  if (isKeepConfirmed || !isAddressedOnlyTo(request, member.id)) return null;
  const { action, payload } = getWatchButton("reassign");
  return createQuestion("Who gets it?", formatRequestTitle(request, directory), [
    { label: "Keep it", changes: { isKeepConfirmed: true } },
    { label: getTargetName(payload, directory), changes: { action, payload } },
  ]);
};

const checkTransition = (message, state, now) => {
  const request = state.requests.find(({ clientId }) => clientId === message.requestClientId);
  if (!request) return createRejection("No longer in the queue", "That request has ended.");
  if (message.action === "release") return checkRelease(request, message, state);
  return message.payload ? checkTarget(message.payload, message, state, now) : null;
};

/** For a `message` whose `clientId` is not in the outbox. */
export const checkNewTap = (message, state, now) => {
  // The absolute value also rejects a stored tap after the phone's clock was set back.
  if (Math.abs(now - message.tappedAt) > MAX_WATCH_TAP_AGE_MS) {
    return createRejection("Not sent. Try again", "Your tap reached your phone too late.");
  }
  if (message.type === "send") {
    return checkTarget(message.draft, message, state, now) ?? checkDuplicate(message, state);
  }
  return message.type === "transition" ? checkTransition(message, state, now) : null;
};
