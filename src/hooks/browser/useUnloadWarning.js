import { useEffect } from "react";
import { useRuntime } from "../useRuntime";

/** Makes a browser ask before a reload or the closing of its tab, while the screen `hasUnsavedText`. */
export const useUnloadWarning = (hasUnsavedText) => {
  const { page } = useRuntime().adapters;
  useEffect(() => {
    if (hasUnsavedText) return page?.warnBeforeUnload();
  }, [hasUnsavedText, page]);
};
