import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { shallow } from "zustand/shallow";
import { getRecentSends } from "../../domain/recentSends";
import { useOwnRequests } from "../queue/useRequests";
import { useIsForeground } from "../useIsForeground";
import { useServerMinute } from "../useServerTime";
import { useSessionState } from "../useSession";

/** While the calling screen is visible, the pairs keep their order and a new pair is added at the end. */
export const useRecentSends = () => {
  const state = useSessionState(({ sendHistory, directory, member }) => ({ sendHistory, directory, member }));
  const requests = useOwnRequests();
  const now = useServerMinute();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [shownKeys, setShownKeys] = useState([]);

  const recentSends = getRecentSends({ ...state, requests }, now, shownKeys);
  const keys = isFocused && isForeground ? recentSends.map(({ key }) => key) : [];
  if (!shallow(keys, shownKeys)) setShownKeys(keys);
  return recentSends;
};
