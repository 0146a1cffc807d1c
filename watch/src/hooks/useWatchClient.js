import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const WatchContext = createContext(null);

/** @returns {ReturnType<typeof import("../client/watchClient").createWatchClient>} */
export const useWatchClient = () => useContext(WatchContext).client;

export const useFace = () => useContext(WatchContext).face;

export const useWatchState = (selector) => useStore(useWatchClient().store, selector);

export const useIsSending = (key) => useWatchState(({ sendingKeys }) => sendingKeys.includes(key));

export const useIsMotionReduced = () =>
  useWatchState(
    ({ isSystemMotionReduced, queue }) => isSystemMotionReduced || Boolean(queue?.isMotionReduced),
  );
