import { getMemberName } from "./requestLabels";

/** A pairing code or a new email address gives access to an account, so no admin gets one for another admin. */
export const canAccessAccount = (adminId, member) => member.role !== "admin" || member.id === adminId;

/**
 * Adds what an admin's deactivation or demotion ends to the `message` of its confirmation.
 * @param issuedAccess The response of `GET /members/{id}/issued-access`.
 */
export const appendIssuedAccess = (message, { inviteEmails, codeMemberIds, pairedMemberIds }, directory) => {
  const getNames = (memberIds) => memberIds.map((memberId) => getMemberName(memberId, directory)).sort();
  const lists = [
    { heading: "Devices that this admin paired are signed out", items: getNames(pairedMemberIds) },
    { heading: "Unused pairing codes are cancelled", items: getNames(codeMemberIds) },
    { heading: "Unused invites are cancelled", items: inviteEmails },
  ];
  const paragraphs = lists
    .filter(({ items }) => items.length > 0)
    .map(({ heading, items }) => `${heading}: ${items.join(", ")}.`);
  return [message, ...paragraphs].join("\n\n");
};
