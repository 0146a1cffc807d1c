import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";

const MAX_ROW_COUNT = 20;

const getStatusIcon = ({ problem, skipReason }) => {
  if (problem) return { name: "alert-circle", color: "error" };
  return skipReason
    ? { name: "remove-circle-outline", color: "mutedText" }
    : { name: "add-circle", color: "success" };
};

/** Shows how a pasted list was read, before anything is added. */
const EntryPreview = ({ entries }) => (
  <ListSection title="Preview">
    {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
      <ListRow
        key={entry.key}
        leading={<Icon size={22} {...getStatusIcon(entry)} />}
        title={entry.label}
        subtitle={entry.problem ?? entry.skipReason ?? entry.detail}
      />
    ))}
    {entries.length > MAX_ROW_COUNT && (
      <ListRow icon="ellipsis-horizontal" title={`And ${entries.length - MAX_ROW_COUNT} more`} />
    )}
  </ListSection>
);

export default EntryPreview;
