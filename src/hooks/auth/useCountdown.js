import { useEffect, useState } from "react";
import { SECOND_MS } from "../../constants/durations";

/**
 * Returns how much of `durationMs` since `startTime` is left, in milliseconds, rounded to whole seconds.
 * It reads the clock on each tick, because timers pause while the member is in their mail app.
 */
export const useCountdown = (startTime, durationMs) => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, []);

  const elapsedMs = Math.round(Math.max(0, now - startTime) / SECOND_MS) * SECOND_MS;
  return Math.max(0, durationMs - elapsedMs);
};
