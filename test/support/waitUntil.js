import { performance } from "node:perf_hooks";
import { setTimeout as sleep } from "node:timers/promises";

const WAIT_TIMEOUT_MS = 15000;
const POLL_INTERVAL_MS = 10;

/** Resolves to the first truthy result of `getValue`. It works while the global timers are frozen. */
export const waitUntil = async (getValue, timeoutMs = WAIT_TIMEOUT_MS) => {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${getValue}`);
};
