import { isOpen } from "../domain/requestRules";
import { createEmitter } from "../utils/emitter";
import { createQueryClient } from "./queryClient";
import { CACHE_MIGRATIONS } from "./recordMigrations";
import { cacheSchema } from "./recordSchemas";

const QUERY_KEY = ["sync"];

const EMPTY_CACHE = {
  queue: { requests: [], cursor: null },
  directory: null,
  prefs: {},
  sendHistory: [],
  clock: { offsetMs: 0, lastSyncedAt: null },
};

/**
 * The server's state as this device last received it, in one React Query entry that only sync writes. It is
 * stored as one record, so the cursor always matches the requests.
 */
export const createServerCache = ({ memberStorage, memberId }) => {
  const record = memberStorage.createRecord("cache", cacheSchema, CACHE_MIGRATIONS);
  const { subscribe, emit } = createEmitter();

  // A locked phone has no observer, so nothing may be garbage-collected.
  const queryClient = createQueryClient({ gcTime: Infinity });
  // Structural sharing compares by index, and would copy every request that moved in the list.
  queryClient.setQueryDefaults(QUERY_KEY, { structuralSharing: false });

  const getState = () => queryClient.getQueryData(QUERY_KEY) ?? EMPTY_CACHE;

  const applyChanges = (changes) => {
    queryClient.setQueryData(QUERY_KEY, { ...getState(), ...changes });
    emit();
  };

  const save = async () => {
    const state = getState();
    if (!state.directory) return;
    // Other members' ended requests are not persisted: they are cached only so that `mergeByVersion` can
    // discard a stale response.
    const requests = state.queue.requests.filter(
      (request) => isOpen(request) || request.senderId === memberId,
    );
    await record.save({ ...state, queue: { ...state.queue, requests } });
  };

  /** Takes effect at once, and resolves when the change is stored. */
  const update = (changes) => {
    applyChanges(changes);
    return save();
  };

  const load = async () => applyChanges((await record.load()) ?? {});

  return { queryClient, getState, update, load, subscribe };
};
