import { useEffect } from "react";
import { useRuntime } from "../useRuntime";

/** Makes a browser ask before a reload or the closing of its tab, while the caller `hasUnsavedData`. */
export const useUnloadWarning = (hasUnsavedData) => {
  const { page } = useRuntime().adapters;
  useEffect(() => {
    if (hasUnsavedData) return page?.warnBeforeUnload();
  }, [hasUnsavedData, page]);
};
