/** One kind of event. `subscribe` returns the function that unsubscribes. */
export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...values) => listeners.forEach((listener) => listener(...values)),
  };
};
