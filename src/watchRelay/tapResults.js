import { AVAILABILITY_STYLES } from "../constants/availability";
import { formatBusy, formatOffDutyTitle, getAvailability } from "../domain/members";
import { getRejectionLabels } from "../domain/rejectionLabels";
import { getConfirmation } from "../domain/requestActions";
import { formatRequestTitle } from "../domain/requestLabels";
import { getWatchButton } from "./watchButtons";

/** Returns, for example, "Available" or "Busy until 8:35 AM" for the signed-in member. */
export const formatAvailability = ({ member, directory }, now) => {
  switch (getAvailability(member, now)) {
    case "busy":
      return formatBusy(member);
    case "offDuty":
      return formatOffDutyTitle(member, directory.office.timeZone, now);
    default:
      return AVAILABILITY_STYLES.available.label;
  }
};

/** Returns the fields of the "result" message for an `OutboxResult`. */
export const formatOutboxResult = (result, state, now) => {
  const { clientId, status, kind, request } = result;
  if (status === "rejected") {
    const { title, reason } = getRejectionLabels(result, state.directory);
    return { clientId, status, text: reason, detail: title };
  }
  if (kind === "member") return { clientId, status, text: formatAvailability(state, now), detail: "" };
  return {
    clientId,
    status,
    text: getConfirmation(result),
    detail: formatRequestTitle(request, state.directory),
  };
};

const describeEntry = ({ kind, action, request }, directory) => {
  if (kind === "member") return "Your new status";
  const title = formatRequestTitle(request, directory);
  return kind === "send" ? title : `“${getWatchButton(action).label}” for ${title}`;
};

/** Returns the fields of the "result" message for an `OutboxEntry`, which the server has not settled. */
export const formatOutboxEntry = (entry, { directory }) => ({
  clientId: entry.clientId,
  status: "pending",
  text: "Pending",
  detail: `${describeEntry(entry, directory)}. Your phone keeps trying.`,
});
