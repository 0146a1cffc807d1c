import { z } from "zod";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../constants/limits";
import { countCodePoints } from "../utils/text";

/** Pasted text often has tabs and line breaks; each run of white space becomes one space. */
export const normalizeText = (text) => text.replace(/\s+/g, " ").trim();

const createTextSchema = (maxLength) =>
  z
    .string()
    .overwrite(normalizeText)
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer`);

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH);

export const createNameSchema = (emptyMessage) => optionalNameSchema.min(1, emptyMessage);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "Enter your work email")
  .regex(/^[^\s@<>,;]+@[^\s@<>,;]+\.[^\s@<>,;.]+$/, "That doesn’t look like an email address");
