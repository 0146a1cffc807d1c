import Papa from "papaparse";
import { roomSchema } from "../domain/roomSchema";
import {
  cleanPastedText,
  convertSeparatorsToTabs,
  createSkippedEntry,
  joinCells,
  markRepeatedEntries,
} from "./pastedList";
import { getUsedColumnIndexes, parseRows, parseTable } from "./pastedTable";

/**
 * How the user chose to read a table. The first room is identified by its name instead of its row index, so
 * that the choice still applies after the lines above it are edited.
 * @typedef {object} ColumnChoice
 * @property {number} nameIndex The index of the column with the names.
 * @property {string} firstName The rows above the one with this name are skipped.
 * @property {number | null} hintIndex The index of the column with the location hints.
 */

/** The choice that reads each cell of a table as a room. */
export const EVERY_CELL_CHOICE = { nameIndex: null, firstName: null, hintIndex: null };

/** Equal for names that differ only in letter case, as on the server. */
export const getRoomKey = (name) => name.normalize("NFKD").toLowerCase();

/** Returns the `ColumnChoice` whose first room is the given cell. The hints default to the next column. */
export const createColumnChoice = (rows, rowIndex, nameIndex) => ({
  nameIndex,
  firstName: rows[rowIndex][nameIndex],
  hintIndex: getUsedColumnIndexes(rows.slice(rowIndex)).find((index) => index > nameIndex) ?? null,
});

const createEntry = (name, locationHint = "") => {
  const cells = locationHint ? [name, locationHint] : [name];
  return {
    key: getRoomKey(name),
    label: name,
    detail: locationHint,
    text: Papa.unparse([cells], { delimiter: "\t", quotes: (cell) => /[,;|]/.test(cell) }),
    problem: roomSchema.safeParse({ name, locationHint }).error?.issues[0].message,
  };
};

const createRowEntry = (cells, { nameIndex, hintIndex }) => {
  if (cells[nameIndex]) return createEntry(cells[nameIndex], cells[hintIndex]);
  return { label: joinCells(cells), problem: "This line has no room name" };
};

const readEveryCell = (text) =>
  parseRows(text, "\t")
    .flat()
    .filter(Boolean)
    .map((name) => createEntry(name));

const readList = (text, hasHeading) => {
  const [firstLine, ...otherLines] = text.trim().split("\n");
  const canHaveHeading = otherLines.length > 0;
  const entries =
    hasHeading && canHaveHeading
      ? [
          createSkippedEntry([firstLine], "Heading"),
          ...readEveryCell(convertSeparatorsToTabs(otherLines.join("\n"))),
        ]
      : readEveryCell(convertSeparatorsToTabs(text));
  return { entries, canHaveHeading, table: null };
};

const readTable = (text, { delimiter, rows }, choice) => {
  if (choice === EVERY_CELL_CHOICE) {
    const entries = readEveryCell(delimiter === "\t" ? text : convertSeparatorsToTabs(text));
    return { entries, table: { rows, choice, firstRowIndex: 0 } };
  }

  const firstRowIndex = choice ? rows.findIndex((cells) => cells[choice.nameIndex] === choice.firstName) : -1;
  if (firstRowIndex === -1) return { entries: [], table: { rows, choice: null, firstRowIndex: 0 } };

  const entries = rows.map((cells, index) =>
    index < firstRowIndex ? createSkippedEntry(cells, "Above the first room") : createRowEntry(cells, choice),
  );
  return { entries, table: { rows, choice, firstRowIndex } };
};

/**
 * Reads rooms that were typed, or copied from a document or a spreadsheet.
 *
 * The result's `table` is null for a plain list, whose first line is skipped if `hasHeading` is set. A table
 * is read as `columnChoice` says. While no choice applies to it, `table.choice` is null and `entries` is empty.
 * @returns {{
 *   entries: import("./pastedList").ListEntry[],
 *   canHaveHeading?: boolean,
 *   table: { rows: string[][], choice: ColumnChoice | null, firstRowIndex: number } | null,
 * }}
 */
export const parseRoomList = (pastedText, { columnChoice = null, hasHeading = false } = {}) => {
  const text = cleanPastedText(pastedText);
  const table = parseTable(text);
  const result = table ? readTable(text, table, columnChoice) : readList(text, hasHeading);
  return { ...result, entries: markRepeatedEntries(result.entries) };
};
