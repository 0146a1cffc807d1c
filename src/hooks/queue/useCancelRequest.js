import { useCallback } from "react";
import { useTransitionRequest } from "./useTransitionRequest";

/** Returns a stable `cancelRequest(request)`. */
export const useCancelRequest = () => {
  const transitionRequest = useTransitionRequest();
  return useCallback((request) => transitionRequest(request, "cancel"), [transitionRequest]);
};
