import { useState } from "react";

const pickKeys = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

/**
 * For a list whose rows have `keys`, from top to bottom. `positionKeys[index]` changes when that row moves or
 * changes its height. Each row passes its `onLayout` event to `recordLayout(key, event)`.
 */
export const useRowPositions = (keys) => {
  const [heightsByKey, setHeightsByKey] = useState({});

  const recordLayout = (key, { nativeEvent: { layout } }) => {
    const height = Math.round(layout.height);
    // A browser reports a height of 0 while another screen covers the list.
    if (height === 0 || height === heightsByKey[key]) return;
    setHeightsByKey((heights) => ({ ...pickKeys(heights, keys), [key]: height }));
  };

  const positionKeys = [];
  let offset = 0;
  for (const [index, key] of keys.entries()) {
    const height = heightsByKey[key] ?? 0;
    positionKeys.push(`${index}/${offset}/${height}`);
    offset += height;
  }
  return { positionKeys, heightsByKey, recordLayout };
};
