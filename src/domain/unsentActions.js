import { omitPrefsEntries } from "./pendingActions";
import { REQUEST_ACTIONS } from "./requestActions";
import { formatRequestTitle } from "./requestLabels";
import { getTargetName } from "./targets";

const describeSend = (draft, directory) =>
  `${formatRequestTitle(draft, directory)}, for ${getTargetName(draft, directory)}`;

const describeEntry = ({ kind, draft, request, action }, directory) => {
  if (kind === "member") return "Your new status";
  // `directory` is null when a session ends before its first fetch.
  if (kind === "send") return directory ? describeSend(draft, directory) : "A signal";
  const { label } = REQUEST_ACTIONS[action];
  return directory ? `${label}: ${formatRequestTitle(request, directory)}` : label;
};

/** Returns a line for each Pending action. It has no note, because a signed-out device shows it. */
export const describeUnsentActions = ({ outboxEntries, directory }) =>
  omitPrefsEntries(outboxEntries).map((entry) => describeEntry(entry, directory));
