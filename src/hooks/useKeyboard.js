import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useRuntime } from "./useRuntime";

export const useHasKeyboard = () => Boolean(useRuntime().adapters.keyboard);

/** Calls `onKeyPress(keyName)` for each shortcut key that is pressed while the calling screen is focused. */
export const useShortcutKeys = (onKeyPress) => {
  const { keyboard } = useRuntime().adapters;
  const isFocused = useIsFocused();
  const handleKeyPress = useEffectEvent(onKeyPress);

  useEffect(() => {
    if (isFocused) return keyboard?.subscribe((keyName) => handleKeyPress(keyName));
  }, [isFocused, keyboard]);
};
