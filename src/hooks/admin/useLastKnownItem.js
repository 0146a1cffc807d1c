import { useState } from "react";

/** Keeps returning the last `item` after it has left the directory, so that its open form stays intact. */
export const useLastKnownItem = (item) => {
  const [lastKnownItem, setLastKnownItem] = useState(item);
  if (item && item !== lastKnownItem) setLastKnownItem(item);
  return item ?? lastKnownItem;
};
