/**
 * Records an error that the app has recovered from. `message` names the operation that failed.
 * @typedef {(error: unknown, message: string) => void} LogError
 */

/**
 * Writes to the browser's console, or on Android to Logcat under the tag `ReactNativeJS`.
 * @type {LogError}
 */
export const logToConsole = (error, message) => console.error(`Roomcue: ${message}:`, error);
