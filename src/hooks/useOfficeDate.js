import { getOfficeDate } from "../utils/time";
import { useServerTime } from "./useServerTime";
import { useSessionState } from "./useSession";

/** Today's "YYYY-MM-DD" date in the office's time zone. */
export const useOfficeDate = () => {
  const timeZone = useSessionState(({ directory }) => directory.office.timeZone);
  return useServerTime((now) => getOfficeDate(now, timeZone));
};
