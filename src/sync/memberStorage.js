import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "../constants/durations";
import { serializeTask } from "./serializeTask";
import { createTimer } from "./timers";

/** A change to any record's shape needs a new version here and a migration in `load`. */
const FORMAT_VERSION = 1;

const WRITE_RETRY_DELAY_MS = 10 * SECOND_MS;

/**
 * The JSON records that one member keeps on this device. Their keys hold the member's id, so another
 * member who signs in here never reads them.
 * @param storage AsyncStorage's `getItem`, `setItem`, `removeItem` and `getAllKeys`.
 */
export const createMemberStorage = ({ storage, scheduler, memberId }) => {
  const keyPrefix = `roomcue.member.${memberId}.`;
  const store = createStore(() => ({ unsavedNames: [], corruptNames: [] }));
  const pendingWrites = new Set();
  let isClosed = false;

  const setUnsaved = (name, isUnsaved) => {
    const { unsavedNames } = store.getState();
    if (unsavedNames.includes(name) === isUnsaved) return;
    store.setState({
      unsavedNames: isUnsaved ? [...unsavedNames, name] : unsavedNames.filter((other) => other !== name),
    });
  };

  /** Neither function rejects: a failure is listed in `store`, and the app goes on from memory. */
  const createRecord = (name, schema) => {
    const key = keyPrefix + name;
    const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: schema });
    let latestData;

    /** Resolves to null when the record is missing or corrupt. */
    const load = async () => {
      try {
        const text = await storage.getItem(key);
        return text === null ? null : envelopeSchema.parse(JSON.parse(text)).data;
      } catch {
        store.setState(({ corruptNames }) => ({ corruptNames: [...corruptNames, name] }));
        return null;
      }
    };

    const writeLatestData = serializeTask(async () => {
      try {
        await storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data: latestData }));
        setUnsaved(name, false);
      } catch {
        setUnsaved(name, true);
        retryTimer.start(WRITE_RETRY_DELAY_MS);
      }
    });

    const save = async (data) => {
      if (isClosed) return;
      latestData = data;
      const write = writeLatestData();
      pendingWrites.add(write);
      await write;
      pendingWrites.delete(write);
    };

    const retryTimer = createTimer(scheduler, () => save(latestData));

    return { load, save };
  };

  /** Finishes the writes in progress and ignores later ones. */
  const close = async () => {
    isClosed = true;
    await Promise.all(pendingWrites);
  };

  const clear = async ({ keptNames = [] } = {}) => {
    await close();
    const keptKeys = keptNames.map((name) => keyPrefix + name);
    const keys = await storage.getAllKeys();
    const removedKeys = keys.filter((key) => key.startsWith(keyPrefix) && !keptKeys.includes(key));
    await Promise.all(removedKeys.map((key) => storage.removeItem(key)));
  };

  const clearCorruptNames = () => store.setState({ corruptNames: [] });

  return { store, createRecord, clearCorruptNames, close, clear };
};
