import { StyleSheet, View } from "react-native";
import PillButton from "../components/PillButton";
import ScalingItem from "../components/ScalingItem";
import SignalLabel from "../components/SignalLabel";
import StaleQueueBanner from "../components/StaleQueueBanner";
import WatchAnswerButtons, { getOtherButtons, hasAnswerButtons } from "../components/WatchAnswerButtons";
import WatchLayout, { ITEM_GAP } from "../components/WatchLayout";
import WatchPressGuard from "../components/WatchPressGuard";
import WatchText from "../components/WatchText";
import WatchTimer from "../components/WatchTimer";
import { useWatchClient } from "../hooks/useWatchClient";

const LONG_ROOM_NAME_LENGTH = 14;

const WatchRequestScreen = ({ queue, row }) => {
  const { transitionRequest } = useWatchClient();
  // The banner and each field of the row can move or replace the buttons.
  const positionKey = JSON.stringify([queue.connection, row]);

  return (
    <WatchLayout isList>
      <StaleQueueBanner queue={queue} />
      <View style={styles.fields}>
        <SignalLabel item={row} isCentered style={styles.signal} />
        <WatchText
          role="heading"
          variant={row.roomName.length > LONG_ROOM_NAME_LENGTH ? "title" : "display"}
          isCentered
        >
          {row.roomName}
        </WatchText>
        <WatchText color="mutedText" isCentered>
          {row.locationHint && `${row.locationHint} · `}
          <WatchTimer row={row} />
        </WatchText>
        <WatchText color="mutedText" isCentered>
          {row.summaryText}
        </WatchText>
      </View>
      <WatchPressGuard positionKey={positionKey} style={styles.controls}>
        {hasAnswerButtons(row) && (
          <ScalingItem>
            <WatchAnswerButtons row={row} />
          </ScalingItem>
        )}
        {Boolean(row.note) && (
          <WatchText isCentered style={styles.note}>
            {row.note}
          </WatchText>
        )}
        {getOtherButtons(row).map(({ action, label }) => (
          <ScalingItem key={action}>
            <PillButton label={label} variant="neutral" onPress={() => transitionRequest(row, action)} />
          </ScalingItem>
        ))}
      </WatchPressGuard>
    </WatchLayout>
  );
};

const styles = StyleSheet.create({
  fields: { gap: 1, paddingHorizontal: "3%", paddingVertical: 3 },
  signal: { paddingHorizontal: "10%" },
  controls: { gap: ITEM_GAP },
  note: { paddingHorizontal: "18%" },
});

export default WatchRequestScreen;
