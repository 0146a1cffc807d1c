import { StyleSheet, View } from "react-native";
import PillButton from "../components/PillButton";
import SignalLabel from "../components/SignalLabel";
import StaleQueueBanner from "../components/StaleQueueBanner";
import WatchAnswerButtons from "../components/WatchAnswerButtons";
import WatchLayout from "../components/WatchLayout";
import WatchText from "../components/WatchText";
import WatchTimer from "../components/WatchTimer";
import { useScreenPressGuard } from "../hooks/usePressGuard";
import { useWatchClient } from "../hooks/useWatchClient";

const LONG_ROOM_NAME_LENGTH = 14;

const WatchRequestScreen = ({ queue, row }) => {
  const isLive = queue.connection === "live";
  const canAnswer = row.actions.includes("done");
  const guardPress = useScreenPressGuard(`${isLive}/${canAnswer}`);
  const transitionRequest = guardPress(useWatchClient().transitionRequest);

  return (
    <WatchLayout isList>
      {!isLive && <StaleQueueBanner queue={queue} />}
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
          {row.senderName} · {row.targetText}
        </WatchText>
      </View>
      {canAnswer ? (
        <WatchAnswerButtons row={row} onAction={transitionRequest} />
      ) : (
        <WatchText variant="label" color="info" isCentered>
          {row.assigneeText}
        </WatchText>
      )}
      {Boolean(row.note) && (
        <WatchText color="mutedText" isCentered style={styles.note}>
          {row.note}
        </WatchText>
      )}
      {row.actions.includes("release") && (
        <PillButton
          label="Return to queue"
          variant="neutral"
          isCompact
          onPress={() => transitionRequest(row, "release")}
        />
      )}
    </WatchLayout>
  );
};

const styles = StyleSheet.create({
  fields: { gap: 1, paddingHorizontal: "3%", paddingVertical: 5 },
  signal: { paddingHorizontal: "14%" },
  note: { paddingHorizontal: "18%" },
});

export default WatchRequestScreen;
