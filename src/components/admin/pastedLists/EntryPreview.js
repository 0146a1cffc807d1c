import Icon from "../../common/Icon";
import ListRow from "../../common/ListRow";
import ListSection from "../../common/ListSection";

const MAX_ROW_COUNT = 20;

const describeEntry = ({ problem, skipReason, detail }) => {
  if (skipReason)
    return { icon: "remove-circle-outline", color: "mutedText", text: `Skipped · ${skipReason}` };
  if (problem) return { icon: "alert-circle", color: "error", text: problem };
  return { icon: "add-circle", color: "success", text: detail };
};

/** Returns a line for each `skipReason` in `entries`, such as "2 skipped · Listed twice". */
const formatSkipCounts = (entries) => {
  const countsByReason = new Map();
  for (const { skipReason } of entries) {
    if (skipReason) countsByReason.set(skipReason, (countsByReason.get(skipReason) ?? 0) + 1);
  }
  return [...countsByReason].map(([reason, count]) => `${count} skipped · ${reason}`).join("\n");
};

/** Shows how a pasted list was read, before anything is added. */
const EntryPreview = ({ entries }) => {
  const hiddenEntries = entries.slice(MAX_ROW_COUNT);
  return (
    <ListSection title="Preview">
      {entries.slice(0, MAX_ROW_COUNT).map((entry, index) => {
        const { icon, color, text } = describeEntry(entry);
        return (
          <ListRow
            key={index}
            leading={<Icon name={icon} size={22} color={color} />}
            title={entry.label}
            subtitle={text}
          />
        );
      })}
      {hiddenEntries.length > 0 && (
        <ListRow
          icon="ellipsis-horizontal"
          title={`And ${hiddenEntries.length} more`}
          subtitle={formatSkipCounts(hiddenEntries)}
        />
      )}
    </ListSection>
  );
};

export default EntryPreview;
