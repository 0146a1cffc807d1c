import memoizeOne from "memoize-one";
import { getTargetableMembers } from "./members";

const getNameKey = ({ displayName }) => displayName.normalize().toLowerCase();

// Memoized, because each row of a list of people calls it.
const countMembersByNameKey = memoizeOne((directory) => {
  const counts = new Map();
  for (const nameKey of getTargetableMembers(directory).map(getNameKey)) {
    counts.set(nameKey, (counts.get(nameKey) ?? 0) + 1);
  }
  return counts;
});

/**
 * Returns the email address of `person` if another active member has the same name, and otherwise null.
 * It is always null when the signed-in `member` is a room's computer, whose screen a patient can see.
 */
export const getDistinguishingEmail = (person, { directory, member }) => {
  if (member.roomId) return null;
  return countMembersByNameKey(directory).get(getNameKey(person)) > 1 ? person.email : null;
};
