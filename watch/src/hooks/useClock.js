import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const ClockContext = createContext(null);

/**
 * Calls `selector` every second with `serverTime` and `watchTime`, in epoch milliseconds. The component
 * renders again only when the result changes.
 */
export const useClock = (selector) => useStore(useContext(ClockContext), selector);
