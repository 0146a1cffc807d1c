import { useEffect, useEffectEvent, useState } from "react";
import { getAdjacentItem } from "../utils/grid";
import { useHasKeyboard } from "./useKeyboard";

/**
 * Makes a grid of controls one tab stop, within which the arrow keys move the focus. `idRows` holds the controls'
 * ids, row by row. On a computer, `initialId` or else the first control is focused on mount.
 * Returns a function that gives the props for the control with an id.
 */
export const useRovingFocus = ({ idRows, initialId, onArrowKey, onEnterKey }) => {
  const hasKeyboard = useHasKeyboard();
  const [elementsById] = useState(() => new Map());
  const [focusedId, setFocusedId] = useState(initialId);
  const ids = idRows.flat();
  const tabStopId = ids.includes(focusedId) ? focusedId : ids[0];

  const focusTabStop = useEffectEvent(() => elementsById.get(tabStopId)?.focus());
  useEffect(() => {
    if (hasKeyboard) focusTabStop();
  }, [hasKeyboard]);

  const handleKeyDown = (event, id) => {
    const adjacentId = getAdjacentItem(idRows, id, event.key);
    // A virtualized list has no element for a control that is far outside the viewport.
    const adjacentElement = elementsById.get(adjacentId);
    if (adjacentElement && !event.altKey) {
      event.preventDefault();
      adjacentElement.focus();
      onArrowKey?.(adjacentId);
    } else if (event.key === "Enter" && (onEnterKey || event.repeat)) {
      // A held Enter key would otherwise press the control that each following screen focuses.
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) onEnterKey(id);
    }
  };

  return (id) => ({
    ref: (element) => {
      elementsById.set(id, element);
    },
    tabIndex: id === tabStopId || !hasKeyboard ? 0 : -1,
    onFocus: () => setFocusedId(id),
    onKeyDownCapture: (event) => handleKeyDown(event, id),
  });
};
