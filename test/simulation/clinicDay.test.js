import { HOUR_MS } from "../../src/constants/durations";
import { auditSimulation } from "./audit";
import { runSimulation } from "./runSimulation";

const SIZES = {
  short: { deviceCount: 10, actionCount: 400, serverKillCount: 1, shouldCrashDatabase: false },
  full: { deviceCount: 30, actionCount: 10000, serverKillCount: 10, shouldCrashDatabase: true },
};

const sizeName = process.env.SIMULATION_SIZE ?? "short";
const seed = Number(process.env.SIMULATION_SEED ?? 1);

let audit;

beforeAll(async () => {
  const simulation = await runSimulation({ seed, ...SIZES[sizeName] });
  audit = await auditSimulation(simulation);
  if (sizeName === "full") {
    const { requestCount, rejectionCount, raceCount } = audit;
    const { watchTapCount, faultCounts } = simulation;
    console.table({ seed, requestCount, watchTapCount, rejectionCount, raceCount, ...faultCounts });
  }
}, HOUR_MS);

test("members raced for requests", () => {
  expect(audit.raceCount).toBeGreaterThan(0);
});

test("every tap on a phone got the server's result", () => {
  expect(audit.unansweredPhoneTaps).toEqual([]);
});

test("every tap on a watch got an outcome", () => {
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

test("every device's queue equals a fresh fetch", () => {
  expect(audit.divergedMembers).toEqual([]);
});
