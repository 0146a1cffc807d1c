import { useState } from "react";
import { createSearchMatcher } from "../../utils/search";
import EmptyState from "./EmptyState";
import PanelList from "./PanelList";
import SearchField from "./SearchField";

const LONG_LIST_LENGTH = 10;

const NO_MATCHES = (
  <EmptyState icon="search" title="No matches" message="Check the spelling, or try fewer letters." />
);

/** A `PanelList` that has a search field from `minItemCount` items. Each section adds `getSearchText(item)`. */
const SearchableList = ({
  searchLabel,
  minItemCount = LONG_LIST_LENGTH,
  sections,
  header,
  footer,
  emptyState,
}) => {
  const [query, setQuery] = useState("");
  const matchesQuery = createSearchMatcher(query);
  const hasSearchField = query !== "" || sections.flatMap(({ data }) => data).length >= minItemCount;

  return (
    <PanelList
      sections={sections.map((section) => ({
        ...section,
        data: section.data.filter((item) => matchesQuery(section.getSearchText(item))),
      }))}
      header={
        (header || hasSearchField) && (
          <>
            {header}
            {hasSearchField && <SearchField label={searchLabel} value={query} onChangeText={setQuery} />}
          </>
        )
      }
      footer={footer}
      emptyState={query === "" ? emptyState : NO_MATCHES}
    />
  );
};

export default SearchableList;
