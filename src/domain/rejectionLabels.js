import { formatRequestTitle } from "./requestLabels";

/** Returns the texts for a rejected `OutboxResult`: what it was about, and why it failed. */
export const getRejectionLabels = ({ kind, request, reason }, directory) => {
  if (kind === "member") return { title: "Your status wasn’t changed", reason };
  if (kind === "prefs") return { title: "Your settings weren’t saved", reason };
  const requestTitle = formatRequestTitle(request, directory);
  return { title: kind === "send" ? `Not sent: ${requestTitle}` : requestTitle, reason };
};
