import { createNativeScheduler } from "../../src/adapters/android/nativeScheduler";
import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { createFakeBackgroundServiceModule } from "../fakes/fakeBackgroundServiceModule";
import { registerCleanup } from "../support/cleanup";
import { waitUntil } from "../support/waitUntil";

let nativeModule;
let scheduler;

beforeEach(() => {
  nativeModule = createFakeBackgroundServiceModule();
  scheduler = createNativeScheduler(nativeModule);
});

test("runs due tasks in the order of their due times", async () => {
  const taskNames = [];
  scheduler.schedule(() => taskNames.push("late"), 2 * MINUTE_MS);
  scheduler.schedule(() => taskNames.push("early"), MINUTE_MS);

  nativeModule.advanceTime(2 * MINUTE_MS);
  await waitUntil(() => taskNames.includes("late"));

  expect(taskNames).toEqual(["early", "late"]);
});

test("sets the native timer again for the task that remains", async () => {
  const laterTask = new Promise((resolve) => scheduler.schedule(() => resolve("ran"), 5 * MINUTE_MS));
  await new Promise((resolve) => scheduler.schedule(resolve, 0));

  nativeModule.advanceTime(5 * MINUTE_MS);

  await expect(laterTask).resolves.toBe("ran");
});

test("does not run a cancelled task", async () => {
  const taskNames = [];
  const cancelTask = scheduler.schedule(() => taskNames.push("cancelled"), 0);
  scheduler.schedule(() => taskNames.push("remaining"), 0);

  cancelTask();
  await waitUntil(() => taskNames.includes("remaining"));

  expect(taskNames).toEqual(["remaining"]);
});

test("runs a task that became due during sleep as soon as it is next used", async () => {
  const reminder = new Promise((resolve) => scheduler.schedule(() => resolve("ran"), 5 * MINUTE_MS));
  nativeModule.suspendCpu(5 * MINUTE_MS);

  scheduler.schedule(() => {}, 35 * SECOND_MS);

  await expect(reminder).resolves.toBe("ran");
});

test("keeps its time when the device's clock is set forward", () => {
  const startTime = scheduler.getTime();

  const dateNow = jest.spyOn(Date, "now").mockReturnValue(startTime + 30 * MINUTE_MS);
  registerCleanup(() => dateNow.mockRestore());

  expect(scheduler.getTime() - startTime).toBeLessThan(MINUTE_MS);
});

test("wakes a sleeping phone no sooner than in a minute", () => {
  scheduler.schedule(() => {}, 0);

  expect(nativeModule.setTimer).toHaveBeenLastCalledWith(0, 60000);
});
