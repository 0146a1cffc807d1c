import { useEffect, useState } from "react";
import { MINUTE_MS } from "../../constants/durations";
import { useRuntime } from "../useRuntime";
import { useSessionState } from "../useSession";
import { useIsExportOutdated } from "./useWebExport";

const IDLE_TIMEOUT_MS = 10 * MINUTE_MS;

const useIsIdle = () => {
  const { page } = useRuntime().adapters;
  const [isIdle, setIsIdle] = useState(false);

  useEffect(() => {
    if (!page) return;
    const startTimer = () => setTimeout(() => setIsIdle(true), IDLE_TIMEOUT_MS);
    let timeoutId = startTimer();
    const unsubscribe = page.subscribeToInput(() => {
      setIsIdle(false);
      clearTimeout(timeoutId);
      timeoutId = startTimer();
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [page]);

  return isIdle;
};

/** Reloads an idle page for a new web export, unless it `hasDraft` or its outbox has entries. */
export const useIdleReload = ({ hasDraft }) => {
  const { webExport } = useRuntime().adapters;
  const isOutdated = useIsExportOutdated();
  const isIdle = useIsIdle();
  const isOutboxEmpty = useSessionState((state) => state.outboxEntries.length === 0);
  const shouldReload = isOutdated && isIdle && isOutboxEmpty && !hasDraft;

  useEffect(() => {
    if (shouldReload) webExport.reload();
  }, [shouldReload, webExport]);
};
