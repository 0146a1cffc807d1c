import EmptyState from "./EmptyState";

const NoMatches = () => (
  <EmptyState icon="search" title="No matches" message="Check the spelling, or try fewer letters." />
);

export default NoMatches;
