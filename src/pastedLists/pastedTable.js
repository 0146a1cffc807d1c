import Papa from "papaparse";
import { normalizeText } from "../domain/validation";

// In order of precedence. The delimiters other than the tab also separate the entries of a typed list, so a
// text is a table only when at least two of its lines have them.
const TABLE_FORMATS = [
  { delimiter: "\t", minRowCount: 1 },
  { delimiter: "|", minRowCount: 2 },
  { delimiter: ";", minRowCount: 2 },
  { delimiter: ",", minRowCount: 2 },
];

/** Returns the cells of each line that is not empty. */
export const parseRows = (text, delimiter) => {
  const options = { delimiter, skipEmptyLines: "greedy", transform: normalizeText };
  const { data, errors } = Papa.parse(text, options);
  // An unclosed quote would join all the following lines into one cell. `fastMode` reads quotes as text.
  return errors.length === 0 ? data : Papa.parse(text, { ...options, fastMode: true }).data;
};

export const hasSeveralCells = (cells) => cells.filter(Boolean).length > 1;

const hasDelimiterInMostRows = ({ rows }) =>
  rows.filter((cells) => cells.length > 1).length > rows.length / 2;

/** Returns `{ delimiter, rows }`, or null when `text` has no columns. */
export const parseTable = (text) => {
  const tables = [];
  for (const { delimiter, minRowCount } of TABLE_FORMATS) {
    const rows = parseRows(text, delimiter);
    if (rows.filter(hasSeveralCells).length >= minRowCount) tables.push({ delimiter, rows });
  }
  // One stray tab must not override the commas of every line.
  return tables.find(hasDelimiterInMostRows) ?? tables[0] ?? null;
};

/** Returns the indexes of the columns that have text in at least one of `rows`, in ascending order. */
export const getUsedColumnIndexes = (rows) => {
  const indexes = new Set();
  for (const cells of rows) {
    for (const [index, cell] of cells.entries()) {
      if (cell) indexes.add(index);
    }
  }
  return [...indexes].sort((left, right) => left - right);
};
