const MAX_LENGTH = 14;
/** Names begin alike when they share this many leading characters. */
const SHARED_PREFIX_LENGTH = 8;
const MIN_HEAD_LENGTH = 4;

const groupByPrefix = (names) => {
  const groups = new Map();
  for (const name of names) {
    const prefix = [...name].slice(0, SHARED_PREFIX_LENGTH).join("");
    if (!groups.has(prefix)) groups.set(prefix, []);
    groups.get(prefix).push(name);
  }
  return [...groups.values()];
};

/** Returns the code point index of the word in which `names` first differ, or of the character if that word is long. */
const getSplitIndex = (names) => {
  const [first, ...others] = names.map((name) => [...name]);
  let index = 0;
  while (index < first.length && others.every((other) => other[index] === first[index])) index += 1;
  const wordIndex = first.lastIndexOf(" ", index - 1) + 1;
  const isWordLong = wordIndex === 0 || index - wordIndex >= SHARED_PREFIX_LENGTH;
  return isWordLong ? index : wordIndex;
};

/** Keeps the whole words of `head` that fit `maxLength`, or else a part of its first word. */
const truncateHead = (head, maxLength) => {
  const characters = [...head];
  const spaceIndex = characters.lastIndexOf(" ", maxLength);
  return characters.slice(0, spaceIndex >= MIN_HEAD_LENGTH ? spaceIndex : maxLength).join("");
};

const shortenGroup = (names, maxLength) => {
  if (names.length === 1 || names.every((name) => name.length <= maxLength)) {
    return names.map((name) => [name, name]);
  }
  const splitIndex = getSplitIndex(names);
  const getTail = (name) => [...name].slice(splitIndex).join("").trim();
  // The tails can begin alike too, as in "East Wing Bay 1" and "East Wing Bay 2" beside "West Wing".
  const shortTails = getShortNames(names.map(getTail), SHARED_PREFIX_LENGTH);
  return names.map((name) => {
    const suffix = `… ${shortTails.get(getTail(name))}`.trim();
    const head = [...name].slice(0, splitIndex).join("");
    const headLength = Math.max(MIN_HEAD_LENGTH, maxLength - suffix.length);
    return [name, name.length <= maxLength ? name : truncateHead(head, headLength).trim() + suffix];
  });
};

/**
 * Returns a `Map` from each of `names` to a form that stays distinct when a layout truncates its end. Long names
 * that begin alike lose the middle that they share, as in "Treatment… 2"; every other name is unchanged.
 */
export const getShortNames = (names, maxLength = MAX_LENGTH) =>
  new Map(groupByPrefix([...new Set(names)]).flatMap((group) => shortenGroup(group, maxLength)));
