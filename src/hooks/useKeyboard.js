import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useRuntime } from "./useRuntime";

export const useHasKeyboard = () => Boolean(useRuntime().adapters.keyboard);

/** Calls `onKeyPress(keyName)` for each shortcut key that is pressed. */
export const useKeyPress = (onKeyPress) => {
  const { keyboard } = useRuntime().adapters;
  const handleKeyPress = useEffectEvent(onKeyPress);
  useEffect(() => keyboard?.subscribe((keyName) => handleKeyPress(keyName)), [keyboard]);
};

/** As `useKeyPress`, but only while the calling screen is focused. */
export const useShortcutKeys = (onKeyPress) => {
  const navigation = useNavigation();
  useKeyPress((keyName) => {
    if (navigation.isFocused()) onKeyPress(keyName);
  });
};
