import { useIsFocused } from "@react-navigation/native";
import { useContext, useLayoutEffect, useMemo, useState } from "react";
import { ClockContext } from "../hooks/useServerTime";
import { SessionContext, useSession } from "../hooks/useSession";
import { createEmitter } from "../utils/emitter";

/** Returns a copy of `store` that calls no listener while `isPaused`, and each listener once when that ends. */
const usePausableStore = (store, isPaused) => {
  const [{ subscribe, emit }] = useState(createEmitter);

  // A layout effect, so that the outdated state is not painted.
  useLayoutEffect(() => {
    if (isPaused) return undefined;
    emit();
    return store.subscribe(emit);
  }, [emit, isPaused, store]);

  return useMemo(() => ({ ...store, subscribe }), [store, subscribe]);
};

/** While its screen is hidden, covered or preloaded, no event or clock tick renders `children`. */
const PauseBoundary = ({ children }) => {
  const isPaused = !useIsFocused();
  const session = useSession();
  const store = usePausableStore(session.store, isPaused);
  const clockStore = usePausableStore(useContext(ClockContext), isPaused);
  const pausableSession = useMemo(() => ({ ...session, store }), [session, store]);

  return (
    <SessionContext value={pausableSession}>
      <ClockContext value={clockStore}>{children}</ClockContext>
    </SessionContext>
  );
};

export default PauseBoundary;
