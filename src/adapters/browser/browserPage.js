import { BASE_PATH } from "./serviceWorker";

const INPUT_EVENT_NAMES = ["pointerdown", "pointermove", "keydown", "wheel"];

export const browserPage = {
  basePath: BASE_PATH,

  /** Makes the browser ask before it reloads or closes the tab, until the returned function is called. */
  warnBeforeUnload: () => {
    const preventUnload = (event) => event.preventDefault();
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  },

  subscribeToInput: (listener) => {
    const abortController = new AbortController();
    const options = { capture: true, passive: true, signal: abortController.signal };
    for (const eventName of INPUT_EVENT_NAMES) window.addEventListener(eventName, listener, options);
    return () => abortController.abort();
  },
};
