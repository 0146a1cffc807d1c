import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useSessionState } from "./useSession";

export const useIsSystemMotionReduced = () => {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
};

/** True when reduced motion is enabled in the device's preferences or in the system's settings. */
export const useIsMotionReduced = () => {
  const isSystemEnabled = useIsSystemMotionReduced();
  const isPrefEnabled = useSessionState((state) => state.devicePrefs.reducedMotion);
  return isSystemEnabled || isPrefEnabled;
};
