import { setStringAsync } from "expo-clipboard";
import { useState } from "react";

/** `copyStatus` is "idle", "copied" or "failed"; a browser can deny access to the clipboard. */
export const useCopyText = (text) => {
  const [copyStatus, setCopyStatus] = useState("idle");
  const copyText = async () => setCopyStatus((await setStringAsync(text)) ? "copied" : "failed");
  return { copyStatus, copyText };
};
