import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Announces `text`, if any, because TalkBack announces nothing when a new screen unmounts the focused control. */
export const useAnnouncement = (text) => {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};
