import { createContext, useContext } from "react";

export const IsCoveredContext = createContext(false);

/** Whether another screen is displayed over the calling component's screen. */
export const useIsCovered = () => useContext(IsCoveredContext);
