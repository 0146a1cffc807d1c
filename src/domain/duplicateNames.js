import memoizeOne from "memoize-one";
import { getTargetableMembers } from "./members";

const getNameKey = ({ displayName }) => displayName.normalize("NFKC").toLowerCase();

const countMembersByName = memoizeOne((directory) => {
  const memberCounts = new Map();
  for (const nameKey of getTargetableMembers(directory).map(getNameKey)) {
    memberCounts.set(nameKey, (memberCounts.get(nameKey) ?? 0) + 1);
  }
  return memberCounts;
});

/**
 * Returns the email address of `person` if another active member has the same name, and otherwise null.
 * It is always null when the signed-in `member` is a room's computer, whose screen a patient can see.
 */
export const getDistinguishingEmail = (person, { directory, member }) => {
  const hasDuplicateName = countMembersByName(directory).get(getNameKey(person)) > 1;
  return hasDuplicateName && !member.roomId ? person.email : null;
};
