import { createContext, useContext } from "react";

export const ClockContext = createContext(null);

/** Returns `serverTime` and `watchTime` in epoch milliseconds, and renders again every second. */
export const useClock = () => useContext(ClockContext);
