import { useEffect } from "react";
import { useRuntime } from "./useRuntime";

/** Logs a `value` of the field `fieldName` that is not a key of `knownValues`, as a newer server can send. */
export const useUnknownValueLog = (fieldName, value, knownValues) => {
  const { logError } = useRuntime().adapters;
  const isUnknown = Boolean(value) && !(value in knownValues);

  useEffect(() => {
    if (isUnknown) logError(new Error(`Unknown ${fieldName}: ${value}`), "Describing a request failed");
  }, [fieldName, isUnknown, logError, value]);
};
