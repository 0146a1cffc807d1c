const naturalCollator = new Intl.Collator("en", { numeric: true, sensitivity: "base" });

/** Sorts "Room 2" before "Room 10". */
export const sortNaturally = (items, key) =>
  [...items].sort((left, right) => naturalCollator.compare(left[key], right[key]));

export const countCodePoints = (text) => [...text].length;

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

const ORDINAL_SUFFIXES = { 1: "st", 2: "nd", 3: "rd" };

/** Hermes has no `Intl.PluralRules`. */
export const formatOrdinal = (number) => {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${isTeen ? "th" : (ORDINAL_SUFFIXES[number % 10] ?? "th")}`;
};

/** Replaces the space in "Room 4", "8:35 AM" and "Dr. Haddad" with a no-break space. */
export const insertNoBreakSpaces = (text) =>
  text.replace(/(\w) (?=\d|[AP]M\b)/g, "$1\u00A0").replace(/\bDr\. /g, "Dr.\u00A0");
