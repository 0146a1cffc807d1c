import { StyleSheet, View } from "react-native";
import { useSessionState } from "../../hooks/useSession";
import { formatClockTime, getOfficeDate } from "../../utils/time";
import { TILE_PADDING } from "./boardLayout";
import TileText from "./TileText";

/** It does not read "Free", because the app does not know whether a patient is in the room. */
const EmptyTileContent = ({ title, lastDoneTime, today, scale }) => {
  const timeZone = useSessionState(({ directory }) => directory.office.timeZone);
  const wasDoneToday = lastDoneTime !== null && getOfficeDate(lastDoneTime, timeZone) === today;

  return (
    <View style={[styles.content, { gap: 8 * scale, padding: TILE_PADDING * scale }]}>
      {title}
      <TileText fontSize={14 * scale} color="neutral">
        No signal
      </TileText>
      {wasDoneToday && (
        <TileText fontSize={13 * scale} color="neutral" style={styles.lastDone}>
          {`Last done ${formatClockTime(lastDoneTime)}`}
        </TileText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  lastDone: { marginTop: "auto" },
});

export default EmptyTileContent;
