const MAX_LISTED_PROBLEM_COUNT = 5;
const MAX_QUOTED_LENGTH = 40;
// Dashes, dots, geometric shapes, dingbats, and the private-use characters of Word's symbol fonts.
// A tab after a bullet or a list number is kept, so that a table's row keeps its columns.
const BULLET_PATTERN = /^ *[-–—*·•‣⁃\u25a0-\u25ff\u2700-\u27bf\uf020-\uf0ff](?:[ \u00a0]+|(?=\t))/gm;
const LIST_NUMBER_PATTERN = /^ *\d+[.)](?:[ \u00a0]+|(?=\t))/gm;
// A fence with a language name on its own line, or one that shares its line with an entry.
const CODE_FENCE_PATTERN = /^```(?:text|plaintext|csv|tsv|markdown)$|```/gm;

/** Removes the markup and invisible characters that come along with copied text, and unifies line ends. */
export const cleanPastedText = (text) =>
  text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g, "")
    .replace(/\r\n?|[\v\u2028\u2029]/g, "\n")
    .replace(BULLET_PATTERN, "")
    .replace(LIST_NUMBER_PATTERN, "")
    .replace(CODE_FENCE_PATTERN, "");

/** Turns the commas, semicolons and vertical bars outside double quotes into tabs. */
export const convertSeparatorsToTabs = (text) =>
  text.replace(/("[^"\n]*")|[,;|] */g, (_, quotedText) => quotedText ?? "\t");

export const joinCells = (cells) => cells.filter(Boolean).join(", ");

/** Returns the entry for a line that is shown in the preview, but not added. */
export const createSkippedEntry = (cells, skipReason) => ({ label: joinCells(cells), skipReason });

/** Sets `skipReason` on each entry whose `key` an earlier entry has. */
export const markRepeatedEntries = (entries) => {
  const seenKeys = new Set();
  return entries.map((entry) => {
    if (seenKeys.has(entry.key)) return { ...entry, skipReason: "Listed twice" };
    if (entry.key) seenKeys.add(entry.key);
    return entry;
  });
};

/** Sets `skipReason` on each entry whose `key` is in the map `skipReasonsByKey`. */
export const markExistingEntries = (entries, skipReasonsByKey) =>
  entries.map((entry) => ({ ...entry, skipReason: entry.skipReason ?? skipReasonsByKey.get(entry.key) }));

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
 * @property {string} [key] Equal for entries that mean the same item. A line that names no item has none.
 * @property {string} label Names the entry to the user.
 * @property {string} [text] A line that parses to this entry again.
 * @property {string} [detail] Shown below `label`.
 * @property {string} [problem] Why the entry cannot be read, in the user's words.
 * @property {string} [skipReason] Why the entry will not be added, in the user's words.
 */
