import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { serializeTask } from "./serializeTask";

/** A change to any record's shape needs a new version here and a migration in `load`. */
const FORMAT_VERSION = 1;

/**
 * The JSON records that one member keeps on this device. Their keys hold the member's id, so another
 * member who signs in here never reads them.
 * @param storage AsyncStorage's `getItem`, `setItem`, `removeItem` and `getAllKeys`.
 */
export const createMemberStorage = (storage, memberId) => {
  const keyPrefix = `roomcue.member.${memberId}.`;
  const store = createStore(() => ({ unsavedNames: [], damagedNames: [] }));
  const pendingWrites = new Set();
  let isClosed = false;

  const setSaved = (name, isSaved) => {
    const { unsavedNames } = store.getState();
    if (unsavedNames.includes(name) !== isSaved) return;
    store.setState({
      unsavedNames: isSaved ? unsavedNames.filter((other) => other !== name) : [...unsavedNames, name],
    });
  };

  const writeRecord = async (name, data) => {
    try {
      await storage.setItem(keyPrefix + name, JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
      setSaved(name, true);
    } catch {
      setSaved(name, false);
    }
  };

  /** Neither function rejects: a failure is listed in `store`, and the app goes on from memory. */
  const createRecord = (name, schema) => {
    const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: schema });
    let latestData;

    const writeLatestData = serializeTask(() => writeRecord(name, latestData));

    /** Resolves to null when the record is missing or damaged. */
    const load = async () => {
      try {
        const text = await storage.getItem(keyPrefix + name);
        return text === null ? null : envelopeSchema.parse(JSON.parse(text)).data;
      } catch {
        store.setState(({ damagedNames }) => ({ damagedNames: [...damagedNames, name] }));
        return null;
      }
    };

    const save = async (data) => {
      if (isClosed) return;
      latestData = data;
      const write = writeLatestData();
      pendingWrites.add(write);
      await write;
      pendingWrites.delete(write);
    };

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

  const dismissDamage = () => store.setState({ damagedNames: [] });

  return { store, createRecord, dismissDamage, close, clear };
};
