import { performance } from "node:perf_hooks";
import { clearTimeout, setTimeout } from "node:timers";

/**
 * A scheduler that runs in real time, also while Jest's global timers are frozen, and that a test can
 * move forward. `clockErrorMs` is how far the device's clock is ahead.
 */
export const createFakeScheduler = ({ clockErrorMs = 0 } = {}) => {
  const tasks = new Set();
  let offsetMs = clockErrorMs;
  let pausedRealTime = null;

  const getRealTime = () => pausedRealTime ?? Math.round(performance.timeOrigin + performance.now());

  const getTime = () => getRealTime() + offsetMs;

  const cancelTask = (task) => {
    clearTimeout(task.timeout);
    tasks.delete(task);
  };

  const runTask = (task) => {
    if (!tasks.has(task)) return;
    cancelTask(task);
    task.callback();
  };

  const startTimeout = (task) => {
    clearTimeout(task.timeout);
    if (pausedRealTime !== null) return;
    task.timeout = setTimeout(() => runTask(task), Math.max(0, task.dueTime - getTime())).unref();
  };

  const schedule = (callback, delayMs) => {
    const task = { callback, dueTime: getTime() + delayMs };
    tasks.add(task);
    startTimeout(task);
    return () => cancelTask(task);
  };

  /** Jumps forward, then runs the tasks that became due, earliest first. */
  const advanceTime = (durationMs) => {
    offsetMs += durationMs;
    const dueTasks = [...tasks].filter(({ dueTime }) => dueTime <= getTime());
    dueTasks.sort((left, right) => left.dueTime - right.dueTime).forEach(runTask);
    tasks.forEach(startTimeout);
  };

  /** From now on only `advanceTime` moves the time. */
  const pauseTime = () => {
    pausedRealTime = getRealTime();
    tasks.forEach(startTimeout);
  };

  return { getTime, schedule, acquireWakeLock: () => () => {}, advanceTime, pauseTime };
};
