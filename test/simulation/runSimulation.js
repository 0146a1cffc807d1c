import { setTimeout as sleep } from "node:timers/promises";
import * as fc from "fast-check";
import { MINUTE_MS } from "../../src/constants/durations";
import { waitUntil } from "../support/waitUntil";
import { startClinic } from "./clinic";
import { DEVICE_FAULTS, createServerFaults } from "./faults";
import { startPostgresCluster } from "./postgresCluster";
import { createReachabilityMonitor } from "./reachabilityMonitor";
import { performTap, pickItem } from "./taps";

const STEP_INTERVAL_MS = 5;
const MAX_FAULT_STEP_COUNT = 60;
// Backpressure, so that an outage does not consume most of the steps: a step waits this much longer for
// each entry in the average outbox.
const BACKLOG_DELAY_MS = 15;
const SETTLE_TIMEOUT_MS = 2 * MINUTE_MS;

const ACTION_WEIGHTS = { send: 1, ack: 5, done: 5, cancel: 2, release: 2, reassign: 3, claim: 3, status: 2 };

const actionWeights = Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
  arbitrary: fc.constant(action),
  weight,
}));

const faultWeights = Object.entries(DEVICE_FAULTS).map(([name, { weight }]) => ({
  arbitrary: fc.constant(name),
  weight,
}));
const noFaultWeight = faultWeights.reduce((remainder, { weight }) => remainder - weight, 1000);

const stepArbitrary = fc.record({
  actorChoice: fc.nat(),
  choice: fc.nat(),
  action: fc.oneof(...actionWeights),
  source: fc.constantFrom("app", "notification", "watch", "watch"),
  targetKind: fc.constantFrom("person", "group", "group", "next"),
  targetChoice: fc.nat(),
  isTimed: fc.constantFrom(true, false, false, false, false),
  isRoomChange: fc.constantFrom(true, false, false),
  status: fc.constantFrom("available", "available", "available", "busy", "busyWithEnd", "offDuty"),
  faultName: fc.oneof({ arbitrary: fc.constant(null), weight: noFaultWeight }, ...faultWeights),
  faultStepCount: fc.integer({ min: 5, max: MAX_FAULT_STEP_COUNT }),
});

const countBacklog = (actors) =>
  actors.reduce((count, { phone }) => count + phone.getState().outboxEntries.length, 0);

const runSteps = async (clinic, steps, serverFaults) => {
  const { actors, reachabilityMonitor } = clinic;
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
    await performTap({ clinic, actor, step, watchTaps });
    reachabilityMonitor.checkRequests();
    if (step.source === "app") await actor.readToasts();
    if (step.faultName) {
      const inject = () => DEVICE_FAULTS[step.faultName].inject(actor, clinic, step);
      await injectFault(step.faultName, inject, index + step.faultStepCount);
    }
    const serverFault = serverFaults[index / serverFaultInterval - 1];
    if (serverFault) await injectFault(serverFault.name, serverFault.inject, index + MAX_FAULT_STEP_COUNT);
    await recoverFaults(index);
    await sleep(STEP_INTERVAL_MS + (BACKLOG_DELAY_MS * countBacklog(actors)) / actors.length);
  }
  await recoverFaults(Infinity);
  await Promise.all(watchTaps);
  return { faultCounts, watchTapCount: watchTaps.length };
};

/** Nobody acts on these last requests, so even a run of under 2 minutes has some to report. */
const sendToAbsentMember = async ({ office, absentMember, actors }) => {
  for (const { phone, tapClientIds } of actors) {
    tapClientIds.push(
      await phone.getSession().sendSignal(office.createDraft({ target: absentMember.target })),
    );
  }
};

/**
 * Runs a clinic's day, and waits until every outbox is empty. `seed` fixes the taps and the faults, but how
 * they interleave with the real servers differs from run to run.
 */
export const runSimulation = async ({
  seed,
  deviceCount,
  actionCount,
  serverKillCount,
  maxFreezeMs,
  hasDatabaseFaults,
}) => {
  const cluster = hasDatabaseFaults ? await startPostgresCluster() : null;
  const clinic = await startClinic({ deviceCount, environment: cluster && { DATABASE_URL: cluster.url } });
  const { servers, office, actors } = clinic;
  const reachabilityMonitor = createReachabilityMonitor(clinic);

  const steps = fc.sample(stepArbitrary, { seed, numRuns: actionCount, unbiased: true });
  const serverFaults = createServerFaults({ servers, cluster, serverKillCount });
  const counts = await runSteps({ ...clinic, maxFreezeMs, reachabilityMonitor }, steps, serverFaults);
  await sendToAbsentMember(clinic);

  const isOnline = ({ phone }) => phone.getState().connectionStatus === "online";
  await waitUntil(() => countBacklog(actors) === 0 && actors.every(isOnline), SETTLE_TIMEOUT_MS);
  for (const actor of actors) await actor.readToasts();
  return { office, actors, reachabilityMonitor, ...counts };
};
