import { formatShortClockTime } from "../../../src/utils/time";
import { useClock } from "../hooks/useClock";
import WatchText from "./WatchText";

const TimeOfDay = () => (
  <WatchText color="mutedText" isCentered>
    {useClock(({ watchTime }) => formatShortClockTime(watchTime))}
  </WatchText>
);

export default TimeOfDay;
