import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";

/** The Delete row for the saved and unarchived item of a `form` from `useCatalogForm`. */
const ItemActions = ({ form, typeLabel }) => {
  if (!form.item || form.item.archived) return null;
  return (
    <ListSection>
      <ListRow
        icon="trash-outline"
        title={`Delete ${typeLabel}`}
        isDestructive
        trailing={null}
        onPress={form.removeItem}
      />
    </ListSection>
  );
};

export default ItemActions;
