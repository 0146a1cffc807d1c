import { getLateness } from "../../../src/domain/lateness";
import { useClock } from "../hooks/useClock";
import IconText from "./IconText";
import ScalingItem from "./ScalingItem";
import SignalCard from "./SignalCard";
import WatchAnswerButtons, { hasAnswerButtons } from "./WatchAnswerButtons";
import WatchText from "./WatchText";
import WatchTimer from "./WatchTimer";

const WatchRequestRow = ({ row, onPress }) => {
  const lateness = useClock(({ serverTime }) => getLateness(row, serverTime));
  return (
    <>
      <ScalingItem>
        <SignalCard
          item={row}
          lateness={lateness}
          hasUrgentBand={row.isUrgent && row.status === "waiting"}
          timer={<WatchTimer row={row} />}
          accessibilityHint="Opens the request"
          onPress={onPress}
        >
          <WatchText color="mutedText" numberOfLines={3}>
            {row.summaryText}
          </WatchText>
          {Boolean(row.note) && (
            <IconText icon="chatbox-ellipses" color="text" numberOfLines={1}>
              {row.note}
            </IconText>
          )}
        </SignalCard>
      </ScalingItem>
      {hasAnswerButtons(row) && (
        <ScalingItem>
          <WatchAnswerButtons row={row} />
        </ScalingItem>
      )}
    </>
  );
};

export default WatchRequestRow;
