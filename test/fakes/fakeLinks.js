import { createEmitter } from "../../src/utils/emitter";

export const createFakeLinks = (url = null) => {
  const { subscribe, emit } = createEmitter();
  let initialUrl = url;
  return {
    getInitialUrl: () => initialUrl,
    clearInitialUrl: () => (initialUrl = null),
    subscribe,
    emitUrl: emit,
  };
};
