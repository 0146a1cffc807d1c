import { CODE_LENGTH } from "../constants/limits";

/** Returns the invite token of an activation link, also within other pasted text, or null. */
export const parseActivationToken = (text) => text?.match(/activate\/?[#?]token=([\w-]+)/)?.[1] ?? null;

/** Returns the digits of a typed or pasted code. It stays text, because it can start with a zero. */
export const parseCode = (text) => text.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_LENGTH);
