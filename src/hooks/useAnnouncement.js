import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has TalkBack speak `text`, if any. A new screen or step removes the focused control and is otherwise silent. */
export const useAnnouncement = (text) => {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};
