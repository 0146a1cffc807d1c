/** Splits `items` into rows of `columnCount`; the last row can be shorter. */
export const splitIntoRows = (items, columnCount) =>
  Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

const HORIZONTAL_OFFSETS = { ArrowLeft: -1, ArrowRight: 1 };
const VERTICAL_OFFSETS = { ArrowUp: -1, ArrowDown: 1 };

const getWrappedItem = (items, index) => items.at(index % items.length);

/** Returns the item of `rows` that `keyName` leads to from `item`, wrapping at the ends, or null for another key. */
export const getAdjacentItem = (rows, item, keyName) => {
  if (keyName in HORIZONTAL_OFFSETS) {
    const items = rows.flat();
    return getWrappedItem(items, items.indexOf(item) + HORIZONTAL_OFFSETS[keyName]);
  }
  if (keyName in VERTICAL_OFFSETS) {
    const rowIndex = rows.findIndex((row) => row.includes(item));
    const adjacentRow = getWrappedItem(rows, rowIndex + VERTICAL_OFFSETS[keyName]);
    return adjacentRow[rows[rowIndex].indexOf(item)] ?? adjacentRow.at(-1);
  }
  return null;
};
