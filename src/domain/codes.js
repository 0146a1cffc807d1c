import { z } from "zod";
import { CODE_LENGTH } from "../constants/limits";

const PAIRING_CODE_LENGTH = 12;

/** Returns the digits of a typed or pasted emailed code. It stays text, because it can start with a zero. */
export const parseCode = (text) => {
  const numbers = text.normalize("NFKC").match(/\d+/g) ?? [];
  // Pasted text can have other numbers, such as one in the office's name.
  const completeCode = numbers.find((number) => number.length === CODE_LENGTH);
  return completeCode ?? numbers.join("").slice(0, CODE_LENGTH);
};

export const pairingCodeSchema = z
  .string()
  .overwrite((text) => text.normalize("NFKC").replace(/[^a-z\d]/gi, ""))
  .min(1, "Enter the code that your admin is showing you")
  .length(PAIRING_CODE_LENGTH, `A pairing code has ${PAIRING_CODE_LENGTH} letters and digits`);
