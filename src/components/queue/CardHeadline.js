import { StyleSheet, View } from "react-native";
import { useIsStackedLayout } from "../../hooks/useLayout";
import ThemedText from "../common/ThemedText";
import Addressee from "./Addressee";
import StatusBadge from "./StatusBadge";

const LONG_ROOM_NAME_LENGTH = 24;

/** A card's room beside its status. Without a `roomName`, the addressee takes the room's position. */
const CardHeadline = ({ request, roomName, locationHint }) => {
  const isRoomNameLong = roomName?.length > LONG_ROOM_NAME_LENGTH;
  const isStacked = useIsStackedLayout() || isRoomNameLong;

  return (
    <View style={isStacked ? styles.column : styles.row}>
      {roomName ? (
        <View style={styles.room}>
          <ThemedText variant={isRoomNameLong ? "title" : "display"} style={styles.text}>
            {roomName}
          </ThemedText>
          {Boolean(locationHint) && (
            <ThemedText color="mutedText" style={styles.text}>
              {locationHint}
            </ThemedText>
          )}
        </View>
      ) : (
        <Addressee request={request} isHeadline />
      )}
      <StatusBadge request={request} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  column: { alignItems: "flex-start", gap: 2 },
  room: {
    maxWidth: "100%",
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 8,
  },
  text: { flexShrink: 1, maxWidth: "100%" },
});

export default CardHeadline;
