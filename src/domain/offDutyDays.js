import dayjs from "dayjs";
import { splitIntoRows } from "../utils/grid";

const MAX_OFF_DUTY_DAY_COUNT = 60;
const WEEK_LENGTH = 7;
const MONDAY_INDEX = 1;

/** Lists the "YYYY-MM-DD" dates after `today` on which time off duty can end. */
export const listReturnDates = (today) =>
  Array.from({ length: MAX_OFF_DUTY_DAY_COUNT }, (_, index) =>
    dayjs(today)
      .add(index + 1, "day")
      .format("YYYY-MM-DD"),
  );

/** On a Monday, returns the Monday of the following week. */
export const getNextMonday = (today) =>
  listReturnDates(today).find((date) => dayjs(date).day() === MONDAY_INDEX);

/** Splits `listReturnDates` into pages of seven days. */
export const listReturnWeeks = (today) => splitIntoRows(listReturnDates(today), WEEK_LENGTH);
