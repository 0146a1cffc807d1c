import { useEffect, useState } from "react";
import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "../../../src/constants/durations";
import { ClockContext } from "../hooks/useClock";
import { useWatchClient } from "../hooks/useWatchClient";

const readClock = (client) => ({ serverTime: client.getServerTime(), watchTime: client.scheduler.getTime() });

const ClockProvider = ({ children }) => {
  const client = useWatchClient();
  const [clockStore] = useState(() => createStore(() => readClock(client)));

  useEffect(() => {
    const updateClock = () => clockStore.setState(readClock(client));
    const intervalId = setInterval(updateClock, SECOND_MS);
    // A snapshot can change the offset to the server's clock.
    const unsubscribe = client.store.subscribe(updateClock);
    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [client, clockStore]);

  return <ClockContext value={clockStore}>{children}</ClockContext>;
};

export default ClockProvider;
