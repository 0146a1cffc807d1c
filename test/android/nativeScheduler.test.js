import { createNativeScheduler } from "../../src/adapters/android/nativeScheduler";
import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { createFakeBackgroundServiceModule } from "../fakes/fakeBackgroundServiceModule";
import { registerCleanup } from "../support/cleanup";

let system;
let scheduler;
let task;

beforeEach(() => {
  const nativeModule = createFakeBackgroundServiceModule();
  system = nativeModule.system;
  scheduler = createNativeScheduler(nativeModule);
  task = jest.fn();
});

test("runs due tasks in the order of their due times", () => {
  scheduler.schedule(() => task("late"), 20 * SECOND_MS);
  scheduler.schedule(() => task("early"), 10 * SECOND_MS);

  system.advanceTime(2 * MINUTE_MS);

  expect(task.mock.calls).toEqual([["early"], ["late"]]);
});

test("does not run a cancelled task", () => {
  const cancelTask = scheduler.schedule(() => task("cancelled"), SECOND_MS);
  scheduler.schedule(() => task("remaining"), SECOND_MS);

  cancelTask();
  system.advanceTime(2 * SECOND_MS);

  expect(task.mock.calls).toEqual([["remaining"]]);
});

test("runs the remaining task after one that throws", () => {
  scheduler.schedule(() => JSON.parse("{"), SECOND_MS);
  scheduler.schedule(task, 5 * MINUTE_MS);
  expect(() => system.advanceTime(2 * SECOND_MS)).toThrow(SyntaxError);

  system.advanceTime(5 * MINUTE_MS);

  expect(task).toHaveBeenCalled();
});

test.each([
  { wakeMode: "wakeLock", delaySeconds: 10, expectedSeconds: 10 },
  { wakeMode: "alarm", delaySeconds: 2, expectedSeconds: 2 },
  { wakeMode: "alarm", delaySeconds: 10, expectedSeconds: 60 },
  { wakeMode: "alarm", delaySeconds: 300, expectedSeconds: 300 },
  { wakeMode: "deferredAlarm", delaySeconds: 10, expectedSeconds: 180 },
])(
  "a sleeping phone runs a $wakeMode task of $delaySeconds s after $expectedSeconds s",
  ({ wakeMode, delaySeconds, expectedSeconds }) => {
    const startTime = scheduler.getTime();
    const recordElapsedSeconds = () => task(Math.round((scheduler.getTime() - startTime) / SECOND_MS));
    scheduler.schedule(recordElapsedSeconds, delaySeconds * SECOND_MS, wakeMode);

    system.advanceTime(10 * MINUTE_MS);

    expect(task).toHaveBeenCalledWith(expectedSeconds);
  },
);

test("a wake lock lasts longer than the timeout that it covers", () => {
  scheduler.acquireWakeLock(10 * SECOND_MS);

  system.advanceTime(10 * SECOND_MS);

  expect(system.isAwake()).toBe(true);
});

test("a released wake lock ends within a second", () => {
  const releaseWakeLock = scheduler.acquireWakeLock(10 * SECOND_MS);

  releaseWakeLock();
  system.advanceTime(SECOND_MS);

  expect(system.isAwake()).toBe(false);
});

test("a short wake lock does not end a longer one", () => {
  scheduler.acquireWakeLock(10 * SECOND_MS);

  scheduler.acquireWakeLock(SECOND_MS);
  system.advanceTime(5 * SECOND_MS);

  expect(system.isAwake()).toBe(true);
});

test("keeps its time when the device's clock is set forward", () => {
  const startTime = scheduler.getTime();

  const dateNow = jest.spyOn(Date, "now").mockReturnValue(startTime + 30 * MINUTE_MS);
  registerCleanup(() => dateNow.mockRestore());

  expect(scheduler.getTime() - startTime).toBeLessThan(MINUTE_MS);
});
