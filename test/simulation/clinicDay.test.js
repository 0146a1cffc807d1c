import { HOUR_MS, SECOND_MS } from "../../src/constants/durations";
import { auditSimulation } from "./audit";
import { runSimulation } from "./runSimulation";

const SIZES = {
  short: {
    deviceCount: 10,
    actionCount: 400,
    serverKillCount: 1,
    maxFreezeMs: 3 * SECOND_MS,
    hasDatabaseFaults: false,
  },
  full: {
    deviceCount: Number(process.env.SIMULATION_DEVICE_COUNT ?? 10),
    actionCount: 10000,
    serverKillCount: 10,
    maxFreezeMs: 20 * SECOND_MS,
    hasDatabaseFaults: true,
  },
};

const sizeName = process.env.SIMULATION_SIZE ?? "short";
const seed = Number(process.env.SIMULATION_SEED ?? 1);

let audit;

beforeAll(async () => {
  const simulation = await runSimulation({ seed, ...SIZES[sizeName] });
  audit = await auditSimulation(simulation);
  if (sizeName === "full") {
    const { requestCount, rejectionCount, raceCount, effectCountsByAction } = audit;
    const { watchTapCount, faultCounts } = simulation;
    console.table({ seed, requestCount, watchTapCount, rejectionCount, raceCount, ...faultCounts });
    console.table(effectCountsByAction);
  }
}, HOUR_MS);

test("members raced for requests", () => {
  expect(audit.raceCount).toBeGreaterThan(0);
});

test("every kind of action took effect", () => {
  expect(Object.keys(audit.effectCountsByAction).sort()).toEqual([
    "ack",
    "cancel",
    "claim",
    "done",
    "reassign",
    "release",
    "send",
  ]);
});

test("timed requests entered the queue", () => {
  expect(audit.routedTimerCount).toBeGreaterThan(0);
});

test("every tap on a phone got the server's result", () => {
  expect(audit.unansweredPhoneTaps).toEqual([]);
});

test("every tap on a watch got a result", () => {
  expect(audit.unansweredWatchTapCount).toBe(0);
});

test("no accepted action was lost", () => {
  expect(audit.lostActions).toEqual([]);
});

test("no action took effect twice, or without being accepted", () => {
  expect(audit.surplusEffects).toEqual([]);
});

test("each race had one winner", () => {
  expect(audit.requestsWithTwoWinners).toEqual([]);
});

test("every rejected action was reported where it was made", () => {
  expect(audit.unreportedRejections).toEqual([]);
});

test("each member has the last status that was accepted", () => {
  expect(audit.membersWithWrongStatus).toEqual([]);
});

test("no sender read Delivered for a member whose device did not confirm", () => {
  expect(audit.deliveredTextCount).toBeGreaterThan(0);
  expect(audit.falseDeliveredTexts).toEqual([]);
});

test("the sender of a request without a reachable recipient was told within 2 minutes", () => {
  expect(audit.unreachableRequestCount).toBeGreaterThan(0);
  expect(audit.unreportedUnreachableRequests).toEqual([]);
});

test("every device's queue equals a fresh fetch", () => {
  expect(audit.divergedMembers).toEqual([]);
});
