import { getReconnectDelayMs } from "../../src/sync/timers";

afterEach(() => jest.restoreAllMocks());

test.each([
  { attemptCount: 0, randomValue: 0, expectedMs: 500 },
  { attemptCount: 0, randomValue: 1, expectedMs: 1000 },
  { attemptCount: 1, randomValue: 0, expectedMs: 1000 },
  { attemptCount: 1, randomValue: 1, expectedMs: 15000 },
  { attemptCount: 50, randomValue: 1, expectedMs: 15000 },
])(
  "reconnection attempt $attemptCount waits $expectedMs ms for the random value $randomValue",
  ({ attemptCount, randomValue, expectedMs }) => {
    jest.spyOn(Math, "random").mockReturnValue(randomValue);

    expect(getReconnectDelayMs(attemptCount)).toBe(expectedMs);
  },
);
