import { useState } from "react";
import { getMonthPeriod, getRecentPeriod } from "../../domain/reportPeriods";
import { getOfficeDate } from "../../utils/time";
import { useServerTime } from "../useServerTime";
import { useDirectory } from "../useSession";

/** Holds the report's period. `span` is a number of days, or "month" for the calendar month at `monthOffset`. */
export const useReportPeriod = () => {
  const { timeZone } = useDirectory().office;
  const today = useServerTime((now) => getOfficeDate(now, timeZone));
  const [span, setSpan] = useState(7);
  const [monthOffset, setMonthOffset] = useState(0);
  const period = span === "month" ? getMonthPeriod(today, monthOffset) : getRecentPeriod(today, span);
  return { period, span, setSpan, monthOffset, setMonthOffset };
};
