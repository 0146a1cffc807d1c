import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** False while the calling screen is preloaded, and true from its first focus until it unmounts. */
export const useHasBeenFocused = () => {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused;
};
