import { getTargetableMembers } from "./members";

const getNameKey = ({ displayName }) => displayName.normalize().toLowerCase();

/**
 * Returns the email address of `person` if another active member has the same name, and otherwise null.
 * It is always null when the signed-in `member` is a room's computer, whose screen a patient can see.
 */
export const getDistinguishingEmail = (person, { directory, member }) => {
  if (member.roomId) return null;
  const nameKey = getNameKey(person);
  const matchingMembers = getTargetableMembers(directory).filter((other) => getNameKey(other) === nameKey);
  return matchingMembers.length > 1 ? person.email : null;
};
