import * as fc from "fast-check";
import { MINUTE_MS } from "../../../src/constants/durations";
import { createPlanner, createReassignment, createRequest, formatTime } from "./planner";

fc.configureGlobal({ seed: 20270108, numRuns: 150 });

const requestArbitrary = fc
  .tuple(
    fc.record({ clientId: fc.constantFrom("a", "b", "c"), urgency: fc.constantFrom(1, 4) }),
    fc.constantFrom(
      {},
      { candidateId: "me" },
      { releasedAt: formatTime(0), releasedById: "other" },
      createReassignment("handover", "other"),
      { status: "acknowledged", assigneeId: "me", acknowledgedAt: formatTime(0) },
      { senderId: "me", recipientIds: ["other"] },
    ),
  )
  .map(([identityFields, stateFields]) => createRequest({ ...identityFields, ...stateFields }));

/** Successive states of one device, each with the time at which it is planned. */
const stepsArbitrary = fc
  .array(
    fc.record({
      elapsedMs: fc.nat(90 * MINUTE_MS),
      requests: fc.uniqueArray(requestArbitrary, { selector: ({ clientId }) => clientId }),
      connectionStatus: fc.constantFrom("online", "offline"),
      isForeground: fc.boolean(),
      isRestart: fc.boolean(),
      member: fc.record({ available: fc.boolean() }),
      otherMember: fc.record({ isConnected: fc.boolean() }),
    }),
  )
  .map((steps) => steps.toSorted((left, right) => left.elapsedMs - right.elapsedMs));

/** Plans every generated step, and calls `checkStep` with `{ plan, step, previousStep, planAlertsAt }`. */
const assertEveryStep = (checkStep) =>
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const planAlertsAt = createPlanner();
      steps.forEach((step, index) => {
        checkStep({
          plan: planAlertsAt(step.elapsedMs, step),
          step,
          previousStep: steps[index - 1],
          planAlertsAt,
        });
      });
    }),
  );

const listWaitingClientIds = ({ requests = [] } = {}) =>
  requests
    .filter(({ status, recipientIds }) => status === "waiting" && recipientIds.includes("me"))
    .map(({ clientId }) => clientId);

test("a request that starts to wait for the member is posted with exactly one sound", () => {
  assertEveryStep(({ plan, step, previousStep }) => {
    const previousClientIds = listWaitingClientIds(previousStep);
    for (const clientId of listWaitingClientIds(step).filter((id) => !previousClientIds.includes(id))) {
      expect(plan.posts.map(({ id }) => id)).toContain(`request.${clientId}`);
      expect(plan.audibleIds).toHaveLength(1);
    }
  });
});

test("planning the same state again changes nothing", () => {
  assertEveryStep(({ step, planAlertsAt }) => {
    expect(planAlertsAt(step.elapsedMs)).toMatchObject({
      posts: [],
      dismissedIds: [],
      unattendedClientIds: [],
    });
  });
});

test("a restart repeats no sound", () => {
  assertEveryStep(({ step, planAlertsAt }) => {
    expect(planAlertsAt(step.elapsedMs, { isRestart: true }).audibleIds).toEqual([]);
  });
});
