import { createContext, useContext, useLayoutEffect } from "react";

/** Its value changes whenever all controls below the provider have moved or have been uncovered. */
export const PositionKeyContext = createContext("");

/** Joins `ownKey` to the key of the surrounding screen, so that the result changes when either does. */
export const usePositionKey = (ownKey) => `${useContext(PositionKeyContext)}/${ownKey}`;

export const UncoverContext = createContext(null);

/** For a component that covers the whole window: restarts every `PressGuard` when it unmounts. */
export const useUncoverOnUnmount = () => {
  const reportUncover = useContext(UncoverContext);
  useLayoutEffect(() => () => reportUncover(), [reportUncover]);
};
