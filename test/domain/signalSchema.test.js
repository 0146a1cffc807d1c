import { signalSchema } from "../../src/domain/signalSchema";

const parseLateAfter = (text) =>
  signalSchema.safeParse({ label: "Dilating", alertDelayMinutes: "0", lateAfterMinutes: text });

test.each([
  ["1", "1"],
  ["240", "240"],
  [" 20 ", "20"],
  ["20min", "20"],
  ["20 Minutes", "20"],
])("Late after accepts %j as %j", (text, expectedText) => {
  expect(parseLateAfter(text).data.lateAfterMinutes).toBe(expectedText);
});

test.each(["", "0", "241", "-5", "1.5", "1,5", "1e2", "2 hours"])(
  "Late after rejects %j with a message that names the range",
  (text) => {
    expect(parseLateAfter(text).error.issues[0].message).toBe(
      "Enter a whole number of minutes from 1 to 240",
    );
  },
);
