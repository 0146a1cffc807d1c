import { setTimeout as sleep } from "node:timers/promises";
import * as fc from "fast-check";
import { MINUTE_MS } from "../../src/constants/durations";
import { waitUntil } from "../support/waitUntil";
import { startClinic } from "./clinic";
import { DEVICE_FAULTS, createServerFaults } from "./faults";
import { startPostgresCluster } from "./postgresCluster";
import { performTap, pickItem } from "./taps";

const STEP_INTERVAL_MS = 5;
const MAX_FAULT_STEP_COUNT = 60;
// Backpressure: above this many outbox entries for each device, a step waits `BACKLOG_DELAY_MS`.
const MAX_BACKLOG_PER_DEVICE = 2;
const BACKLOG_DELAY_MS = 50;
const SETTLE_TIMEOUT_MS = 2 * MINUTE_MS;

const faultWeights = Object.entries(DEVICE_FAULTS).map(([name, { weight }]) => ({
  arbitrary: fc.constant(name),
  weight,
}));
const noFaultWeight = faultWeights.reduce((remainder, { weight }) => remainder - weight, 1000);

const stepArbitrary = fc.record({
  actorChoice: fc.nat(),
  choice: fc.nat(),
  action: fc.constantFrom("send", "ack", "ack", "ack", "done", "done", "done", "cancel", "release"),
  source: fc.constantFrom("app", "notification", "watch", "watch"),
  targetKind: fc.constantFrom("person", "group", "group", "next"),
  faultName: fc.oneof({ arbitrary: fc.constant(null), weight: noFaultWeight }, ...faultWeights),
  faultStepCount: fc.integer({ min: 5, max: MAX_FAULT_STEP_COUNT }),
});

const countBacklog = (actors) =>
  actors.reduce((count, { phone }) => count + phone.getState().outboxEntries.length, 0);

const runSteps = async (clinic, steps, serverFaults) => {
  const { office, actors } = clinic;
  const serverFaultInterval = Math.ceil(steps.length / (serverFaults.length + 1));
  const watchTaps = [];
  const faultCounts = {};
  let recoveries = [];

  const injectFault = async (name, inject, endIndex) => {
    faultCounts[name] = (faultCounts[name] ?? 0) + 1;
    recoveries.push({ endIndex, recover: await inject() });
  };

  const recoverFaults = async (index) => {
    for (const { endIndex, recover } of recoveries) if (endIndex <= index) await recover?.();
    recoveries = recoveries.filter(({ endIndex }) => endIndex > index);
  };

  for (const [index, step] of steps.entries()) {
    const actor = pickItem(actors, step.actorChoice);
    await performTap({ office, actor, step, watchTaps });
    if (step.source === "app") await actor.readToasts();
    if (step.faultName) {
      const inject = () => DEVICE_FAULTS[step.faultName].inject(actor, clinic, step);
      await injectFault(step.faultName, inject, index + step.faultStepCount);
    }
    const serverFault = serverFaults[index / serverFaultInterval - 1];
    if (serverFault) await injectFault(serverFault.name, serverFault.inject, index + MAX_FAULT_STEP_COUNT);
    await recoverFaults(index);
    const hasBacklog = countBacklog(actors) > MAX_BACKLOG_PER_DEVICE * actors.length;
    await sleep(hasBacklog ? BACKLOG_DELAY_MS : STEP_INTERVAL_MS);
  }
  await recoverFaults(Infinity);
  await Promise.all(watchTaps);
  return { faultCounts, watchTapCount: watchTaps.length };
};

/**
 * Runs a clinic's day and lets it settle. The seed fixes the taps and the faults; how they interleave
 * with the real servers differs from run to run.
 */
export const runSimulation = async ({
  seed,
  deviceCount,
  actionCount,
  serverKillCount,
  shouldCrashDatabase,
}) => {
  const cluster = shouldCrashDatabase ? await startPostgresCluster() : null;
  const clinic = await startClinic({ deviceCount, environment: cluster && { DATABASE_URL: cluster.url } });
  const { servers, office, actors } = clinic;
  const providerIds = office.members.filter(({ isProvider }) => isProvider).map(({ id }) => id);
  await office.admin.httpClient.patch(`/groups/${office.group.id}`, { memberIds: providerIds });

  const steps = fc.sample(stepArbitrary, { seed, numRuns: actionCount, unbiased: true });
  const counts = await runSteps(clinic, steps, createServerFaults({ servers, cluster, serverKillCount }));

  const isOnline = ({ phone }) => phone.getState().connectionStatus === "online";
  await waitUntil(() => countBacklog(actors) === 0 && actors.every(isOnline), SETTLE_TIMEOUT_MS);
  for (const actor of actors) await actor.readToasts();
  return { office, actors, ...counts };
};
