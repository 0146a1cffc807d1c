import { formatCount } from "../utils/text";

const INVALID_REFERENCE_MESSAGES = {
  roomId: "That room is no longer in use",
  signalTypeId: "That signal is no longer in use",
  targetGroupId: "That group is no longer in use",
  targetMemberId: "That person is no longer in your office",
};

const INVALID_FIELD_MESSAGES = {
  email: "That doesn’t look like an email address",
  note: "The note is too long or has characters that can’t be sent",
  offDutyUntil: "That day can’t be chosen",
};

/** `signalCount` exceeds `signalLimit` after a downgrade. */
export const formatPlanLimit = (signalLimit, signalCount = signalLimit) => {
  const removalCount = signalCount > signalLimit ? signalCount - signalLimit + 1 : "one";
  return `Your plan includes ${formatCount(signalLimit, "custom signal")}. Remove ${removalCount} to add another`;
};

const formatCountLimit = ({ limit, resource }) => {
  switch (resource) {
    case "sender_open_requests":
      return `You have ${limit} open requests. Cancel some first`;
    case "unrouted_requests":
      return `You have reached today’s limit of ${limit} cancelled or expired sends`;
    case "transitions":
      return "This request has been changed too often. Finish or cancel it, and send a new one";
    default:
      return `Your office has reached its limit of ${limit} ${resource.replaceAll("_", " ")}`;
  }
};

const MESSAGE_FORMATTERS = {
  network_error: () => "Can’t reach Roomcue. Check your connection and try again",
  bad_certificate: () =>
    "This device doesn’t trust the server’s certificate. Check its date and time, or ask whoever looks after your office’s computers",
  https_required: () => "Roomcue needs a secure address that starts with https://. Ask your office for it",
  not_roomcue_server: ({ host }) => `${host} isn’t a Roomcue server. Check the address with your office`,
  server_unreachable: ({ host }) => `Can’t reach ${host}. Check the address and your connection`,
  server_unknown: () =>
    "Roomcue was updated and needs your office’s address. Sign in again, and anything Pending will be sent",
  database_unavailable: () => "Roomcue isn’t responding. Try again in a moment",
  mail_unavailable: () => "We couldn’t send the email. Try again in a moment",
  session_expired: () => "You were signed out. Sign in again to keep getting signals",
  member_deactivated: () => "Your office has deactivated your account. Ask an admin if this is a mistake",
  office_inactive: () => "Your office’s Roomcue account isn’t active. Ask your office manager",
  invalid_code: () => "That code is wrong or has expired. Check it, or ask for a new one",
  code_limit: ({ limit }) => `No new code was sent. This address has reached its limit of ${limit} for now`,
  pairing_code_invalid: () =>
    "That code is wrong, used or expired. Check it, or ask your admin for a new one",
  resend_limit: ({ limit }) =>
    `An invite can be resent ${limit} times. Revoke it, check the address and invite again`,
  invite_invalid: () => "Ask your office for a new link",
  email_not_invited: () => "Use the email address that this link was sent to",
  forbidden: () => "You’re not allowed to do that",
  not_recipient: () => "This request is no longer for you",
  built_in_signal: () => "Built-in signals can’t be changed",
  not_found: () => "It no longer exists",
  already_assigned: ({ assigneeName }) => `Already taken by ${assigneeName}`,
  request_cancelled: ({ cancelledByName }) =>
    cancelledByName ? `${cancelledByName} cancelled this request` : "This request has expired",
  request_reassigned: ({ targetName }) => `This request was passed on to ${targetName ?? "all providers"}`,
  action_obsolete: () => "A newer change has replaced yours",
  status_conflict: () => "This request has changed since you saw it",
  duplicate_name: ({ archived }) =>
    archived ? "An archived item has this name. Restore it instead" : "This name is already in use",
  already_member: () => "Already in your office. If they were deactivated, reactivate them under Members",
  already_invited: () => "Already invited",
  plan_limit: ({ limit }) => formatPlanLimit(limit),
  count_limit: formatCountLimit,
  last_admin: () => "Your office needs at least one admin. Make someone else an admin first",
  body_too_large: () => "That’s too much to save at once",
  no_recipient: () => "There’s nobody to receive it",
  invalid_reference: ({ field }) =>
    INVALID_REFERENCE_MESSAGES[field] ?? "Something you chose was just removed",
  invalid_field: ({ field }) => INVALID_FIELD_MESSAGES[field] ?? "This has characters that can’t be saved",
};

export const isKnownErrorCode = (code) => code in MESSAGE_FORMATTERS;

/** Turns an `ApiError` into its users' words, with no final full stop. */
export const getErrorMessage = ({ code, details }) =>
  MESSAGE_FORMATTERS[code]?.(details) ?? "Something went wrong. Try again";
