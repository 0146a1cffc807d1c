import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

/** Longer than a screen transition, which the preloading would otherwise delay. */
const PRELOAD_DELAY_MS = 500;

/**
 * Mounts the room screen, hidden, for `roomId` whenever the calling screen gains the focus. React Navigation
 * reuses it for the next navigation to any room, which then only updates it. A null `roomId` mounts nothing.
 */
export const usePreloadedRoom = (roomId) => {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      if (!roomId) return undefined;
      const timeoutId = setTimeout(() => navigation.preload("Room", { roomId }), PRELOAD_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, [navigation, roomId]),
  );
};
