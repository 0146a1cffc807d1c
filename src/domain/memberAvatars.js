import { MEMBER_COLORS } from "../constants/theme";

const TITLE_PATTERN = /^(\S{2,}\.|Dr)\s+/;

/** Returns null without a `colourIndex`, which a room's computer and a member cached by version 1.0.0 lack. */
export const getMemberColor = ({ colourIndex = null }) =>
  colourIndex === null ? null : MEMBER_COLORS[colourIndex % MEMBER_COLORS.length];

/** Lists the possible initials of a name, best first. A title is skipped, so "Dr. Okafor" starts with "O". */
const listInitials = (displayName) => {
  const words = displayName.replace(TITLE_PATTERN, "").split(/\s+/);
  const [firstLetter, ...otherLetters] = words.join("");
  const [surnameLetter] = words.length > 1 ? words.at(-1) : [""];
  const suffixes = [surnameLetter.toUpperCase(), ...otherLetters.map((letter) => letter.toLowerCase())];
  return suffixes.map((suffix) => firstLetter.toUpperCase() + suffix);
};

export const getInitials = (displayName) => listInitials(displayName)[0];

/** Returns different initials for each of `members`, by id: "Maya" and "Marcus" become "My" and "Mr". */
export const assignInitials = (members) => {
  // Initials are ambiguous when several names have them at the same index of `listInitials`.
  const nameCounts = new Map();
  for (const { displayName } of members) {
    for (const [index, initials] of listInitials(displayName).entries()) {
      const key = `${index}/${initials}`;
      nameCounts.set(key, (nameCounts.get(key) ?? 0) + 1);
    }
  }

  const initialsById = {};
  const usedInitials = new Set();
  const isUsable = (initials, index) =>
    nameCounts.get(`${index}/${initials}`) === 1 && !usedInitials.has(initials);

  // Names that no letter tells apart get "M1", "M2" and so on.
  const lastNumbersByLetter = new Map();
  const takeNumberedInitial = (displayName) => {
    const [firstLetter] = getInitials(displayName);
    let number = (lastNumbersByLetter.get(firstLetter) ?? 0) + 1;
    while (usedInitials.has(firstLetter + number)) number += 1;
    lastNumbersByLetter.set(firstLetter, number);
    return firstLetter + number;
  };

  for (const { id, displayName } of members) {
    initialsById[id] = listInitials(displayName).find(isUsable) ?? takeNumberedInitial(displayName);
    usedInitials.add(initialsById[id]);
  }
  return initialsById;
};
