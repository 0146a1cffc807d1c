import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const RuntimeContext = createContext(null);

export const useRuntime = () => useContext(RuntimeContext);

export const useClientState = (selector) => useStore(useRuntime().client.store, selector);
