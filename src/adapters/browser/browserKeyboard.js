const isShortcut = (event) => {
  const hasModifier = event.ctrlKey || event.altKey || event.metaKey;
  const isTyping = event.isComposing || (event.target.matches("input, textarea") && event.key !== "Escape");
  const hasDialog = document.querySelector("[aria-modal=true]") !== null;
  return !event.repeat && !hasModifier && !isTyping && !hasDialog;
};

/** Reports the `KeyboardEvent.key` of each key press that is not meant for a text field, a dialog or the browser. */
export const browserKeyboard = {
  subscribe: (listener) => {
    const abortController = new AbortController();
    // A text field stops the propagation of its key events.
    const options = { capture: true, signal: abortController.signal };

    const handleKeyDown = (event) => {
      if (!isShortcut(event)) return;
      const reportKey = () => listener(event.key);
      // A dialog closes when Escape is released, so one that the key press causes must not appear before that.
      if (event.key === "Escape") document.addEventListener("keyup", reportKey, { ...options, once: true });
      else reportKey();
    };

    document.addEventListener("keydown", handleKeyDown, options);
    return () => abortController.abort();
  },
};
