import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

export const SessionContext = createContext(null);

/** @returns {ReturnType<typeof import("../sync/session").createSession>} */
export const useSession = () => useContext(SessionContext);

/**
 * Renders again only when the selected value changes; objects and arrays are compared shallowly.
 * @param {(state: import("../sync/sessionStore").SessionState) => unknown} selector
 */
export const useSessionState = (selector) => useStore(useSession().store, useShallow(selector));

export const useDirectory = () => useSessionState((state) => state.directory);

export const useCurrentMember = () => useSessionState((state) => state.member);
