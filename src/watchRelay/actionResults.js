import { getRejectionLabels } from "../domain/rejectionLabels";
import { formatRequestTitle } from "../domain/requestLabels";

const CONFIRMATION_TEXTS = {
  send: "Sent",
  ack: "You’re on the way",
  done: "Done",
  cancel: "Cancelled",
  release: "Back in the queue",
};

/** Turns an `OutboxResult` into what the watch shows. */
export const formatOutboxResult = (result, directory) => {
  const { clientId, status, kind, action, request } = result;
  if (status === "accepted") {
    const text = CONFIRMATION_TEXTS[action ?? kind];
    return { clientId, status, text, detail: formatRequestTitle(request, directory) };
  }
  const { title, reason } = getRejectionLabels(result, directory);
  return { clientId, status, text: reason, detail: title };
};

export const formatOutboxEntry = ({ clientId, request }, directory) => ({
  clientId,
  status: "pending",
  text: "Pending",
  detail: `${formatRequestTitle(request, directory)}. Your phone keeps trying.`,
});
