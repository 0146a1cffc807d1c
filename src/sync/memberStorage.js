import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "../constants/durations";
import { serializeTask } from "./serializeTask";
import { createTimer } from "./timers";

const WRITE_RETRY_DELAY_MS = 10 * SECOND_MS;

const getFormatVersion = (migrations) => migrations.length + 1;

/** Returns the record's data in the current format. Throws if `text` is corrupt or has a newer format. */
const parseRecord = (text, schema, migrations) => {
  const envelopeSchema = z.object({
    formatVersion: z.int().min(1).max(getFormatVersion(migrations)),
    data: z.unknown(),
  });
  const { formatVersion, data } = envelopeSchema.parse(JSON.parse(text));
  const dueMigrations = migrations.slice(formatVersion - 1);
  return schema.parse(dueMigrations.reduce((previousData, migrate) => migrate(previousData), data));
};

/**
 * The JSON records that one member keeps on this device. Their keys hold the member's id, so another
 * member who signs in here never reads them.
 * @param storage AsyncStorage's `getItem`, `setItem`, `removeItem` and `getAllKeys`.
 */
export const createMemberStorage = ({ storage, scheduler, logError, memberId }) => {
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

  /**
   * Neither `load` nor `save` rejects: a failure is logged and listed in `store`, and the app continues with
   * its in-memory state.
   * @param migrations One function for each change to the record's shape, oldest first.
   */
  const createRecord = (name, schema, migrations = []) => {
    const key = keyPrefix + name;
    const formatVersion = getFormatVersion(migrations);
    let latestData;

    /** Resolves to null when the record is missing or corrupt. */
    const load = async () => {
      try {
        const text = await storage.getItem(key);
        return text === null ? null : parseRecord(text, schema, migrations);
      } catch (error) {
        logError(error, `Loading the record ${name} failed`);
        store.setState(({ corruptNames }) => ({ corruptNames: [...corruptNames, name] }));
        return null;
      }
    };

    const writeLatestData = serializeTask(async () => {
      try {
        await storage.setItem(key, JSON.stringify({ formatVersion, data: latestData }));
        setUnsaved(name, false);
      } catch (error) {
        logError(error, `Saving the record ${name} failed`);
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
