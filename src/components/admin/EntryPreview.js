import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";

const MAX_ROW_COUNT = 20;

const describeEntry = ({ problem, skipReason, detail }) => {
  if (skipReason)
    return { icon: "remove-circle-outline", color: "mutedText", text: `Skipped · ${skipReason}` };
  if (problem) return { icon: "alert-circle", color: "error", text: problem };
  return { icon: "add-circle", color: "success", text: detail };
};

/** Shows how a pasted list was read, before anything is added. */
const EntryPreview = ({ entries }) => {
  const hiddenEntries = entries.slice(MAX_ROW_COUNT);
  const hiddenSkipCount = hiddenEntries.filter(({ skipReason }) => skipReason).length;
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
          subtitle={hiddenSkipCount > 0 && `${hiddenSkipCount} of them skipped`}
        />
      )}
    </ListSection>
  );
};

export default EntryPreview;
