const STORAGE_KEY = "roomcue.wasAppOpened";

/**
 * Whether the phone app has ever shown a screen. If storage fails, the watch of a signed-out phone shows
 * "Finish setup" instead of "Sign in on your phone", so an error is only logged.
 */
export const createAppOpenedFlag = ({ storage, logError }) => {
  let wasAppOpened = false;

  const load = async () => {
    try {
      if (await storage.getItem(STORAGE_KEY)) wasAppOpened = true;
    } catch (error) {
      logError(error, `Reading ${STORAGE_KEY} failed`);
    }
  };

  const set = async () => {
    wasAppOpened = true;
    try {
      await storage.setItem(STORAGE_KEY, "true");
    } catch (error) {
      logError(error, `Writing ${STORAGE_KEY} failed`);
    }
  };

  return { isSet: () => wasAppOpened, load, set };
};
