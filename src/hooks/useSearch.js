import { useState } from "react";
import { createSearchMatcher } from "../utils/search";

const LONG_LIST_LENGTH = 16;

/** The search state of a list. Its field shows from `minItemCount` items, and stays while it has a query. */
export const useSearch = (itemCount, minItemCount = LONG_LIST_LENGTH) => {
  const [query, setQuery] = useState("");
  return {
    query,
    setQuery,
    matchesQuery: createSearchMatcher(query),
    hasSearchField: itemCount >= minItemCount || query !== "",
  };
};
