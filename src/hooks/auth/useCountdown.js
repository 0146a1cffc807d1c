import { useEffect, useState } from "react";
import { SECOND_MS } from "../../constants/durations";

/** Counts against a deadline, because timers pause while the member is in their mail app. */
export const useCountdown = (durationMs) => {
  const [deadline, setDeadline] = useState(() => Date.now() + durationMs);
  const [remainingMs, setRemainingMs] = useState(durationMs);

  useEffect(() => {
    const updateRemainingTime = () =>
      setRemainingMs(Math.max(0, Math.round((deadline - Date.now()) / SECOND_MS) * SECOND_MS));
    const intervalId = setInterval(updateRemainingTime, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [deadline]);

  const restart = () => {
    setDeadline(Date.now() + durationMs);
    setRemainingMs(durationMs);
  };

  return { remainingMs, restart };
};
