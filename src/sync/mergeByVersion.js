/**
 * Merges two lists by `id`; the higher `version` wins, whatever the order of arrival.
 * Unchanged items keep their identity, and so does the list, so their rows do not render again.
 */
export const mergeByVersion = (currentItems, incomingItems) => {
  const itemsById = new Map(currentItems.map((item) => [item.id, item]));
  let hasChanged = false;
  for (const item of incomingItems) {
    const currentItem = itemsById.get(item.id);
    if (currentItem && currentItem.version >= item.version) continue;
    itemsById.set(item.id, item);
    hasChanged = true;
  }
  return hasChanged ? [...itemsById.values()] : currentItems;
};
