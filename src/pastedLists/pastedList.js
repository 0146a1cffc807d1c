const MAX_LISTED_PROBLEM_COUNT = 5;
const MAX_QUOTED_LENGTH = 40;
// A bullet, a list number or a Markdown code fence.
const MARKUP_PATTERN = /^ *(?:[-*•◦▪]|\d+[.)])[ \t]+|^```.*/gm;

/** Removes the markup and invisible characters that come along with copied text, and unifies line ends. */
export const cleanPastedText = (text) =>
  text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g, "")
    .replace(/\r\n?|[\v\u2028\u2029]/g, "\n")
    .replace(MARKUP_PATTERN, "");

/** Turns the commas and semicolons outside double quotes into tabs. */
export const convertSeparatorsToTabs = (text) =>
  text.replace(/("[^"\n]*")|[,;] */g, (_, quotedText) => quotedText ?? "\t");

/** Keeps the first of the entries that share a `key`. */
export const removeRepeatedEntries = (entries) => {
  const entriesByKey = new Map();
  for (const entry of entries) {
    if (!entriesByKey.has(entry.key)) entriesByKey.set(entry.key, entry);
  }
  return [...entriesByKey.values()];
};

const truncateLabel = (label) => {
  const codePoints = [...label];
  return codePoints.length > MAX_QUOTED_LENGTH
    ? `${codePoints.slice(0, MAX_QUOTED_LENGTH).join("")}…`
    : label;
};

/** Returns a line for each of the first few `{ label, problem }` entries. */
export const formatEntryProblems = (entries) => {
  const lines = entries
    .slice(0, MAX_LISTED_PROBLEM_COUNT)
    .map(({ label, problem }) => `“${truncateLabel(label)}”: ${problem}`);
  if (entries.length > lines.length) lines.push(`And ${entries.length - lines.length} more`);
  return lines.join("\n");
};

/**
 * @typedef {object} ListEntry
 * @property {string} key Equal for entries that mean the same item.
 * @property {string} label Names the entry to the user.
 * @property {string} text A line that parses to this entry again.
 * @property {string} [detail] Shown below `label`.
 * @property {string} [problem] Why the entry cannot be read, in the user's words.
 */
