// Version 1.0.0 stored the flag under this key.
const STORAGE_KEY = "roomcue.wasAppOpened";

/**
 * Whether the phone app has ever shown a screen. If storage fails, the watch of a signed-out phone shows
 * "Finish setup" instead of "Sign in on your phone", so an error is only logged.
 */
export const createAppLaunchedFlag = ({ storage, logError }) => {
  let wasAppLaunched = false;

  const load = async () => {
    try {
      if (await storage.getItem(STORAGE_KEY)) wasAppLaunched = true;
    } catch (error) {
      logError(error, `Reading ${STORAGE_KEY} failed`);
    }
  };

  const set = async () => {
    wasAppLaunched = true;
    try {
      await storage.setItem(STORAGE_KEY, "true");
    } catch (error) {
      logError(error, `Writing ${STORAGE_KEY} failed`);
    }
  };

  return { isSet: () => wasAppLaunched, load, set };
};
