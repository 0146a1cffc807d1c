import { MAX_URGENCY } from "../constants/signals";
import { getSignalIcon } from "../domain/directory";
import { findDuplicateRequest } from "../domain/recentSends";
import { REQUEST_ACTIONS } from "../domain/requestActions";
import { getRequestLabels } from "../domain/requestLabels";
import { formatAssignee } from "../domain/requestProgress";
import { summarizeRequest } from "../domain/requestSummary";
import { getRowButtons } from "./watchButtons";

/** Returns the label of the member's last action on `request` that the server has not accepted. */
const getPendingLabel = ({ clientId }, outboxEntries) => {
  const entry = outboxEntries.findLast(
    ({ kind, request }) => kind === "transition" && request.clientId === clientId,
  );
  return entry ? REQUEST_ACTIONS[entry.action].label : null;
};

export const createRow = (request, state, now) => {
  const { directory, member, outboxEntries } = state;
  const { clientId, status, createdAt, lateAt, note } = request;
  const { senderName, targetText, ...labels } = getRequestLabels(request, directory, member.id);
  return {
    ...labels,
    roomShortName: directory.roomsById[request.roomId]?.shortName,
    clientId,
    status,
    createdAt,
    lateAt,
    note,
    isUrgent: request.urgency === MAX_URGENCY,
    // The watch has no state between a tap and Pending.
    isPending: Boolean(request.isUnconfirmed),
    pendingLabel: getPendingLabel(request, outboxEntries),
    summaryText: summarizeRequest(request.confirmedRequest ?? request, "recipient", state, now).text,
    assigneeText: formatAssignee(request, directory, member.id, now),
    actions: getRowButtons(request, member),
  };
};

const getSendStatus = (draft, { openRequests, directory }) => {
  const duplicate = findDuplicateRequest(openRequests, draft, directory);
  if (!duplicate) return "ready";
  return duplicate.isUnconfirmed ? "pending" : "waiting";
};

export const createRecentSend = ({ key, signal, room, draft, targetName, targetWarning }, state) => ({
  key,
  signalLabel: signal.label,
  signalColor: signal.colour,
  signalIcon: getSignalIcon(signal),
  roomName: room.name,
  roomShortName: room.shortName,
  targetName,
  targetWarning,
  status: getSendStatus(draft, state),
  draft,
});
