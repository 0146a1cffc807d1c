import { impactAsync } from "expo-haptics";
import { createAndroidPreview } from "../../src/adapters/android/androidPreview";
import { SECOND_MS } from "../../src/constants/durations";
import { createFakeScheduler } from "../fakes/fakeScheduler";

jest.mock("expo-audio", () => ({}));
jest.mock("expo-haptics", () => ({ ImpactFeedbackStyle: {}, impactAsync: jest.fn() }));

beforeEach(() => {
  impactAsync.mockClear();
});

test.each([
  ["off", 0],
  ["short", 5],
  ["long", 20],
  ["pulse", 12],
])("the preview of %s vibration replaces the previous one with %i impacts", (vibration, expectedCount) => {
  const scheduler = createFakeScheduler();
  const preview = createAndroidPreview(scheduler);
  preview.playVibration("long");

  preview.playVibration(vibration);
  scheduler.advanceTime(2 * SECOND_MS);

  expect(impactAsync).toHaveBeenCalledTimes(expectedCount);
});
