import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useSessionState } from "./useSession";

export const useSystemReducedMotion = () => {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
};

/** True when the member's switch or the system's setting asks for it. */
export const useReducedMotion = () => {
  const isSystemEnabled = useSystemReducedMotion();
  const isPrefEnabled = useSessionState((state) => state.devicePrefs.reducedMotion);
  return isSystemEnabled || isPrefEnabled;
};
