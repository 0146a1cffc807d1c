import { getErrorMessage } from "./errorMessages";

const INVALID_LINK_MESSAGES = {
  link_damaged: "Part of this one is missing or was changed on its way to you.",
  invite_invalid: "This one has expired or was already used.",
  pairing_code_invalid: "A pairing link works once, for 10 minutes.",
};

/** Words the failure of an activation link or a pairing link. `canRetry` is false if the link is invalid. */
export const describeLinkError = (error) => {
  const message = INVALID_LINK_MESSAGES[error.code];
  return message
    ? { title: "Ask your office for a new link", message, canRetry: false }
    : { title: "Couldn’t check your link", message: getErrorMessage(error), canRetry: true };
};
