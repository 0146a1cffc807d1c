/**
 * Merges two lists by `id`, and keeps the higher `version` whatever the order of arrival.
 * Unchanged items keep their identity, and so does an unchanged list, so their rows do not render again.
 */
export const mergeByVersion = (currentItems, incomingItems) => {
  const items = [...currentItems];
  let hasChanged = false;
  // `incomingItems` is usually one recent item, so a search from the end is faster than building an index.
  for (const item of incomingItems) {
    const index = items.findLastIndex(({ id }) => id === item.id);
    if (index !== -1 && items[index].version >= item.version) continue;
    if (index === -1) items.push(item);
    else items[index] = item;
    hasChanged = true;
  }
  return hasChanged ? items : currentItems;
};
