import { createContext, useCallback, useContext, useEffect, useState, useSyncExternalStore } from "react";
import { createStore, useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { MINUTE_MS, SECOND_MS } from "../constants/durations";
import { useSession } from "./useSession";

export const ClockContext = createContext(null);

/** Returns the value for `ClockContext`: one interval drives every timer on the screen. */
export const useClockStore = (session) => {
  const [clockStore] = useState(() => createStore(() => ({ now: session.getServerTime() })));

  useEffect(() => {
    const updateTime = () => clockStore.setState({ now: session.getServerTime() });
    const intervalId = setInterval(updateTime, SECOND_MS);
    // A fetch can change the clock offset.
    const unsubscribe = session.store.subscribe((state, previousState) => {
      if (state.lastSyncedAt !== previousState.lastSyncedAt) updateTime();
    });
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [clockStore, session]);

  return clockStore;
};

/** Renders again only when `selector(now)` changes. `now` is the server's time in epoch milliseconds. */
export const useServerTime = (selector) =>
  useStore(
    useContext(ClockContext),
    useShallow(({ now }) => selector(now)),
  );

/** The server's time, rounded down to the minute. */
export const useServerMinute = () => useServerTime((now) => now - (now % MINUTE_MS));

/** Renders again only when `selector(state, now)` changes, by an update of the `SessionState` or of the time. */
export const useTimedSessionState = (selector) => {
  const { store } = useSession();
  const clockStore = useContext(ClockContext);

  const subscribe = useCallback(
    (listener) => {
      const unsubscribeFunctions = [store.subscribe(listener), clockStore.subscribe(listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [clockStore, store],
  );
  const getSnapshot = useShallow(() => selector(store.getState(), clockStore.getState().now));

  return useSyncExternalStore(subscribe, getSnapshot);
};
