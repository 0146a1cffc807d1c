import { useSearch } from "../../hooks/useSearch";
import NoMatches from "../common/NoMatches";
import SearchField from "../common/SearchField";
import PanelList from "./PanelList";

/** A `PanelList` with a search field; `minItemCount` is as for `useSearch`. Each section adds `getSearchText(item)`. */
const SearchableList = ({ searchLabel, minItemCount, sections, header, footer, emptyState }) => {
  const itemCount = sections.flatMap(({ data }) => data).length;
  const { query, setQuery, matchesQuery, hasSearchField } = useSearch(itemCount, minItemCount);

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
      emptyState={query === "" ? emptyState : <NoMatches />}
    />
  );
};

export default SearchableList;
