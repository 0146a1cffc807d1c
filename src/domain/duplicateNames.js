import { getTargetableMembers } from "./members";

const getNameKey = ({ displayName }) => displayName.normalize().toLowerCase();

const countMembersByNameKey = (directory) => {
  const counts = new Map();
  for (const nameKey of getTargetableMembers(directory).map(getNameKey)) {
    counts.set(nameKey, (counts.get(nameKey) ?? 0) + 1);
  }
  return counts;
};

// A cache, because each row of a list of people needs the counts.
const countsByDirectory = new WeakMap();

/**
 * Returns the email address of `person` if another active member has the same name, and otherwise null.
 * It is always null when the signed-in `member` is a room's computer, whose screen a patient can see.
 */
export const getDistinguishingEmail = (person, { directory, member }) => {
  if (member.roomId) return null;
  if (!countsByDirectory.has(directory)) countsByDirectory.set(directory, countMembersByNameKey(directory));
  return countsByDirectory.get(directory).get(getNameKey(person)) > 1 ? person.email : null;
};
