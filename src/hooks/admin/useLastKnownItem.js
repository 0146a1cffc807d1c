import { useState } from "react";

/** Keeps returning the last `item` after its removal from the directory, so that its form keeps its values. */
export const useLastKnownItem = (item) => {
  const [lastKnownItem, setLastKnownItem] = useState(item);
  if (item && item !== lastKnownItem) setLastKnownItem(item);
  return item ?? lastKnownItem;
};
