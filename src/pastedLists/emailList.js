import { emailSchema, normalizeText } from "../domain/validation";
import {
  cleanPastedText,
  convertSeparatorsToTabs,
  createSkippedEntry,
  markRepeatedEntries,
} from "./pastedList";
import { hasSeveralCells } from "./pastedTable";

const MAIL_FIELD_PATTERN = /^\s*(to|cc|bcc|from):/i;
// Outlook leaves out the quotes around "Doe, Jane", and separates recipients with semicolons.
const SURNAME_PATTERN = /(^|;) *[A-Z][^@,;."\t]*,(?=[^@,;"\t]+<)/g;
const QUOTED_NAME_PATTERN = /^"[^"]*"(?= ?<)/;
const WORD_SEPARATOR_PATTERN = /mailto:|[\s<>()[\]"“”,;]/i;
const SURROUNDING_PUNCTUATION_PATTERN = /^['‘]|['’.]$/g;
const DOMAIN_ENDING_PATTERN = /\w\.[a-z]{2,}>?$/;

const hasAddress = (text) => text.includes("@");

/** True also for an address whose "@" was mistyped, which has to be reported instead of skipped. */
const resemblesAddress = (cell) => hasAddress(cell) || DOMAIN_ENDING_PATTERN.test(cell);

const splitCells = (line) =>
  convertSeparatorsToTabs(line.replace(MAIL_FIELD_PATTERN, "").replace(SURNAME_PATTERN, "$1"))
    .split("\t")
    .map(normalizeText);

/** True when there are several rows with an address, all of one width and with it in the same column. */
const hasAddressColumn = (rows) => {
  const addressPositions = rows.flatMap((cells) =>
    cells.flatMap((cell, index) => (hasAddress(cell) ? `${index}/${cells.length}` : [])),
  );
  return addressPositions.length > 1 && new Set(addressPositions).size === 1;
};

/** Drops a table's other columns, such as names. A row without an address is kept, so that it is reported. */
const selectAddressCells = (cells) => {
  const addressCells = cells.filter(resemblesAddress);
  return addressCells.length > 0 ? addressCells : [normalizeText(cells.join(" "))];
};

/** Returns the addresses in `cell`, or the whole cell when it is unclear what they are. */
const extractAddresses = (cell) => {
  const words = cell.replace(QUOTED_NAME_PATTERN, "").split(WORD_SEPARATOR_PATTERN).filter(Boolean);
  const addresses = words.filter(hasAddress);
  // Without brackets, "sam lee@example.com" may be a mistyped "sam.lee@example.com".
  const isBracketed = (address) => ["<", "(", "[", ":"].some((prefix) => cell.includes(prefix + address));
  const isUnambiguous = addresses.length === words.length || addresses.some(isBracketed);
  return isUnambiguous
    ? addresses.map((address) => address.replace(SURROUNDING_PUNCTUATION_PATTERN, ""))
    : [cell];
};

const createEntry = (address) => {
  const { data: email = address, error } = emailSchema.safeParse(address);
  return { key: email, label: email, text: email, problem: error?.issues[0].message };
};

/**
 * Reads email addresses that were typed, or copied from a mail client or a spreadsheet.
 * @returns {import("./pastedList").ListEntry[]} The `key` is the address in lower case.
 */
export const parseEmailList = (text) => {
  const allRows = cleanPastedText(text)
    .split("\n")
    .map(splitCells)
    .filter((cells) => cells.some(Boolean));
  // The rows above the first address are a title or a table's header.
  const firstAddressIndex = allRows.findIndex((cells) => cells.some(resemblesAddress));
  const headingRows = firstAddressIndex === -1 ? [] : allRows.slice(0, firstAddressIndex);
  const rows = allRows.slice(headingRows.length);

  const hasHeader = headingRows.some(hasSeveralCells);
  const hasColumns = text.includes("\t") || hasAddressColumn(rows);
  // Without a header, a row with several addresses is a list, whose other cells have to be reported.
  const isTableRow = (row) => hasHeader || (hasColumns && row.filter(hasAddress).length <= 1);
  const addressCells = rows.flatMap((row) => (isTableRow(row) ? selectAddressCells(row) : row));
  return [
    ...headingRows.map((cells) => createSkippedEntry(cells, "No address on this line")),
    ...markRepeatedEntries(addressCells.filter(Boolean).flatMap(extractAddresses).map(createEntry)),
  ];
};
