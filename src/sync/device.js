const DEVICE_ID_KEY = "roomcue.deviceId";

/** Returns the ids under which the server stores the preferences of this installation and of its watch. */
export const loadDevice = async ({ storage, createId, deviceKind, logError }) => {
  let id = createId();
  try {
    const storedId = await storage.getItem(DEVICE_ID_KEY);
    if (storedId) id = storedId;
    else await storage.setItem(DEVICE_ID_KEY, id);
  } catch (error) {
    // The app continues with the new `id` until the process ends.
    logError(error, "Loading the device id failed");
  }
  return { id, watchId: `${id}-watch`, kind: deviceKind };
};
