import { z } from "zod";
import { useStoredState } from "../useStoredState";

const RECEIVED_VIEW_RECORD = {
  name: "receivedView",
  schema: z.enum(["member", "office", "rooms"]),
  defaultValue: "member",
};

/** Returns `[view, setView]` for the view of Received that this device remembers. */
export const useReceivedView = () => {
  const [view, setView] = useStoredState(RECEIVED_VIEW_RECORD);
  return [view ?? RECEIVED_VIEW_RECORD.defaultValue, setView];
};
