import Banner from "../common/Banner";

/** Says that the item of a `form` from `useCatalogForm` is archived or was deleted. `typeLabel` names its kind. */
const ItemBanner = ({ form, typeLabel }) => {
  if (form.wasDeletedElsewhere) {
    return (
      <Banner
        isInline
        icon="alert-circle"
        message={`Someone just deleted this ${typeLabel}. Save to add it again.`}
      />
    );
  }
  if (!form.item?.archived) return null;
  return (
    <Banner
      isInline
      intent="neutral"
      icon="archive"
      message={`This ${typeLabel} is archived, so nobody can choose it.`}
      actionLabel="Restore"
      onActionPress={form.restoreItem}
    />
  );
};

export default ItemBanner;
