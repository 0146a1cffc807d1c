import Papa from "papaparse";
import { roomSchema } from "../domain/roomSchema";
import { normalizeText } from "../domain/validation";
import { cleanPastedText, convertSeparatorsToTabs, removeRepeatedEntries } from "./pastedList";

const NAME_HEADER_PATTERN = /^(rooms?|(room )?names?):?$/i;
const HINT_HEADER_PATTERN = /^(location( hint)?|hint|area|floor|where):?$/i;
const TABLE_DELIMITERS = ["\t", ";", ","];

const isNameHeader = (cell) => NAME_HEADER_PATTERN.test(cell);

const isHintHeader = (cell) => HINT_HEADER_PATTERN.test(cell);

/** Equal for names that differ only in letter case, as on the server. */
export const getRoomKey = (name) => name.normalize("NFKD").toLowerCase();

const removeEmptyColumns = (rows) => {
  const usedIndexes = new Set(rows.flatMap((cells) => cells.flatMap((cell, index) => (cell ? index : []))));
  return rows.map((cells) => cells.filter((_, index) => usedIndexes.has(index)));
};

/** An unclosed quote would join all the following lines into one name, so quotes then count as text. */
const parseRows = (text, delimiter) => {
  const options = { delimiter, skipEmptyLines: "greedy", transform: normalizeText };
  const { data, errors } = Papa.parse(text, options);
  return removeEmptyColumns(
    errors.length === 0 ? data : Papa.parse(text, { ...options, fastMode: true }).data,
  );
};

const createEntry = (name = "", locationHint = "") => {
  const cells = locationHint ? [name, locationHint] : [name];
  return {
    key: getRoomKey(name || locationHint),
    label: name || locationHint,
    detail: locationHint,
    text: Papa.unparse([cells], { delimiter: "\t", quotes: (cell) => /[,;]/.test(cell) }),
    problem: roomSchema.safeParse({ name, locationHint }).error?.issues[0].message,
  };
};

/** Returns the entries below a header that names both columns, or null when there is no such header. */
const parseLabelledTable = (text, delimiter) => {
  const rows = parseRows(text, delimiter);
  const headerIndex = rows.findIndex((cells) => cells.some(isNameHeader) && cells.some(isHintHeader));
  if (headerIndex === -1) return null;
  const nameIndex = rows[headerIndex].findIndex(isNameHeader);
  const hintIndex = rows[headerIndex].findIndex(isHintHeader);
  return rows.slice(headerIndex + 1).map((cells) => createEntry(cells[nameIndex], cells[hintIndex]));
};

const parseUnlabelledList = (text, hintChoice) => {
  const isSpreadsheet = text.split("\n").some((line) => line.trim().includes("\t"));
  const allRows = parseRows(isSpreadsheet ? text : convertSeparatorsToTabs(text), "\t");
  const [firstRow] = allRows;
  const hasHeading =
    allRows.length > 1 && isNameHeader(firstRow[0]) && (isSpreadsheet || firstRow.length === 1);
  const rows = hasHeading ? allRows.slice(1) : allRows;

  const hasTwoColumns = rows.some((cells) => cells[1]) && rows.every((cells) => cells.length <= 2);
  const canHaveHints = hasTwoColumns || (isSpreadsheet && allRows.length > 1);
  const hasHints = canHaveHints ? (hintChoice ?? isSpreadsheet) : null;
  const entries = hasHints
    ? rows.map(([name, locationHint]) => createEntry(name, locationHint))
    : rows.flat().map((name) => createEntry(name));
  return { entries, hasHints };
};

/**
 * Reads rooms that were typed, or copied from a document or a spreadsheet.
 *
 * Without a header, a second column holds either more rooms or location hints. `hintChoice` says which; when
 * it is null, only a spreadsheet's column counts as hints. The result's `hasHints` is the reading that was
 * used, or null when there was no choice.
 * @returns {{ entries: import("./pastedList").ListEntry[], hasHints: boolean | null }}
 */
export const parseRoomList = (pastedText, hintChoice = null) => {
  const text = cleanPastedText(pastedText);
  const tableEntries = TABLE_DELIMITERS.map((delimiter) => parseLabelledTable(text, delimiter)).find(Boolean);
  const { entries, hasHints } = tableEntries
    ? { entries: tableEntries, hasHints: null }
    : parseUnlabelledList(text, hintChoice);
  return { entries: removeRepeatedEntries(entries.filter(({ label }) => label)), hasHints };
};
