// Lengths are in Unicode code points. The server enforces the same values.
export const MAX_NOTE_LENGTH = 140;
export const MAX_NAME_LENGTH = 60;
export const CODE_LENGTH = 6;
