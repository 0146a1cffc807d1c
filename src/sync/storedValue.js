/**
 * One JSON value under `key`. None of its functions rejects: a failure is logged, and the app continues with
 * its in-memory state.
 * @param storage `getItem`, `setItem` and `removeItem`.
 */
export const createStoredValue = ({ storage, key, schema, logError }) => {
  /** Resolves to null if the value is missing, corrupt, or encrypted with a key that Android has discarded. */
  const load = async () => {
    try {
      const text = await storage.getItem(key);
      return text === null ? null : schema.parse(JSON.parse(text));
    } catch (error) {
      // The message of a `SyntaxError` quotes the text, which can hold a token.
      logError(error instanceof SyntaxError ? new Error("Invalid JSON") : error, `Loading ${key} failed`);
      return null;
    }
  };

  return {
    load,
    save: (value) =>
      storage.setItem(key, JSON.stringify(value)).catch((error) => logError(error, `Saving ${key} failed`)),
    remove: () => storage.removeItem(key).catch((error) => logError(error, `Removing ${key} failed`)),
  };
};
