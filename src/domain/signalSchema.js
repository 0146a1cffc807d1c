import { z } from "zod";
import { ALERT_DELAY_RANGE, LATE_AFTER_RANGE } from "../constants/signals";
import { createNameSchema } from "./validation";

const MINUTES_UNIT_PATTERN = /\s*(m|mins?|minutes?)\.?$/i;

/** Accepts a typed number with or without its unit, such as "20 min". The output is the text without the unit. */
const createMinutesSchema = ({ min, max }) =>
  z
    .string()
    .overwrite((text) => text.trim().replace(MINUTES_UNIT_PATTERN, ""))
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
      `Enter a whole number of minutes from ${min} to ${max}`,
    );

export const alertDelaySchema = createMinutesSchema(ALERT_DELAY_RANGE);

export const signalSchema = z.looseObject({
  label: createNameSchema("Enter the signal’s label"),
  alertDelayMinutes: alertDelaySchema,
  lateAfterMinutes: createMinutesSchema(LATE_AFTER_RANGE),
});
