import { useCallback } from "react";
import { getConfirmation } from "../../domain/requestActions";
import { formatRequestTitle } from "../../domain/requestLabels";
import { useSession } from "../useSession";
import { useToast } from "../useToast";

/** By the entry's `action`, or its `kind` for a send. */
const PENDING_PHRASES = {
  send: "will go out",
  done: "will be finished",
  cancel: "will be cancelled",
  release: "will be returned",
};

const formatAcceptedMessage = (result, directory) => {
  // After a change of room, `payload.roomId` replaces the room that the request had at the tap.
  const title = formatRequestTitle({ ...result.request, ...result.payload }, directory);
  const isVerb = result.kind === "send" || result.action === "cancel";
  return `${getConfirmation(result)}${isVerb ? "" : ":"} ${title}`;
};

const formatPendingMessage = ({ kind, action, request }, directory) => {
  const phrase = PENDING_PHRASES[action ?? kind] ?? "will be updated";
  return `Pending: ${formatRequestTitle(request, directory)} ${phrase} when you’re online`;
};

/** Returns the toast's texts for the entry `entryId`, or null if it is neither accepted nor in the outbox. */
const describeEntry = ({ outboxEntries, outboxResults, directory }, entryId, acceptedDetail) => {
  const result = outboxResults.find(({ clientId }) => clientId === entryId);
  if (result?.status === "accepted") {
    return { message: formatAcceptedMessage(result, directory), detail: acceptedDetail };
  }
  const entry = outboxEntries.find(({ clientId }) => clientId === entryId);
  return entry ? { message: formatPendingMessage(entry, directory) } : null;
};

/**
 * Returns a stable `showResultToast(entryId, toastAction, acceptedDetail)` for the outbox entry of a send or a
 * transition. The toast confirms the entry once the server has accepted it, and until then says that it is
 * Pending. A rejection has its own toast.
 */
export const useResultToast = () => {
  const session = useSession();
  const showToast = useToast();

  return useCallback(
    async (entryId, toastAction, acceptedDetail) => {
      if ((await session.waitForResult(entryId)) === "rejected") return;
      showToast((state) => {
        const texts = describeEntry(state, entryId, acceptedDetail);
        return texts && { ...texts, action: toastAction };
      });
    },
    [session, showToast],
  );
};
