const foldText = (text) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();

/** Returns a test for whether a text has every word of `query`, ignoring case, accents and apostrophes. */
export const createSearchMatcher = (query) => {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => foldText(text).includes(word));
};
