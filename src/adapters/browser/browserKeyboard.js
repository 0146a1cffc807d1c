const isShortcut = (event) => {
  const hasModifier = event.ctrlKey || event.altKey || event.metaKey;
  const isTyping = event.target.matches("input, textarea");
  const hasDialog = document.querySelector("[aria-modal=true]") !== null;
  return !event.repeat && !hasModifier && !isTyping && !hasDialog;
};

/** Reports the `KeyboardEvent.key` of each key press that is not meant for a text field, a dialog or the browser. */
export const browserKeyboard = {
  subscribe: (listener) => {
    const handleKeyDown = (event) => {
      if (isShortcut(event)) listener(event.key);
    };
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  },
};
