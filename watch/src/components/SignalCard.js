import { StyleSheet, View } from "react-native";
import { watchColors } from "../../../src/constants/watchTheme";
import SignalLabel from "./SignalLabel";
import WatchIcon from "./WatchIcon";
import WatchPressable from "./WatchPressable";
import WatchText from "./WatchText";
import { LATENESS_COLORS } from "./WatchTimer";

const LONG_ROOM_NAME_LENGTH = 9;

/** The signal and the room of `item`, a row or a recent send, above `children`. */
const SignalCard = ({ item, lateness = "normal", hasUrgentBand, timer, children, ...pressableProps }) => {
  const roomName = item.roomShortName ?? item.roomName;
  const bandTextColor = hasUrgentBand ? "text" : undefined;
  return (
    <WatchPressable style={[styles.card, styles[lateness]]} {...pressableProps}>
      <View style={[styles.header, hasUrgentBand && styles.urgentBand]}>
        <SignalLabel item={item} color={bandTextColor} numberOfLines={2} style={styles.fill} />
        {lateness !== "normal" && (
          <WatchIcon name="alarm" size={14} color={bandTextColor ?? LATENESS_COLORS[lateness]} />
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.roomLine}>
          <WatchText variant={roomName.length > LONG_ROOM_NAME_LENGTH ? "title" : "room"} numberOfLines={2}>
            {roomName}
          </WatchText>
          {timer}
        </View>
        {children}
      </View>
    </WatchPressable>
  );
};

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderWidth: 1 },
  normal: { backgroundColor: watchColors.surface, borderColor: watchColors.surface },
  warning: { backgroundColor: watchColors.warningFill, borderColor: watchColors.warningFill },
  critical: { backgroundColor: watchColors.errorFill, borderColor: watchColors.error },
  header: { flexDirection: "row", gap: 4, paddingHorizontal: 12, paddingTop: 6 },
  urgentBand: { paddingTop: 4, paddingBottom: 2, backgroundColor: watchColors.destructive },
  fill: { flex: 1 },
  body: { paddingHorizontal: 12, paddingTop: 1, paddingBottom: 6 },
  // The timer wraps below a long room name.
  roomLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 4,
  },
});

export default SignalCard;
