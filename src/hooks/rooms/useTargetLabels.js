import { getTargetName, getTargetWarning } from "../../domain/targets";
import { useTimedSessionState } from "../useServerTime";

/** The `name` of a `Target`, and its `warning` from `getTargetWarning`. */
export const useTargetLabels = (target) =>
  useTimedSessionState(({ directory, member }, now) => ({
    name: getTargetName(target, directory),
    warning: getTargetWarning(target, directory, now, member.id),
  }));
