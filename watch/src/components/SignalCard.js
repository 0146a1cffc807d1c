import { StyleSheet, View } from "react-native";
import { watchColors } from "../../../src/constants/watchTheme";
import SignalLabel from "./SignalLabel";
import WatchPressable from "./WatchPressable";
import WatchText from "./WatchText";

/** What is ready and where, for a row or a recent send. `trailing` stands beside the signal's label. */
const SignalCard = ({ item, trailing, summary, summaryColor = "mutedText", ...pressableProps }) => (
  <WatchPressable style={styles.card} {...pressableProps}>
    <View style={styles.firstLine}>
      <SignalLabel item={item} numberOfLines={2} style={styles.signal} />
      {trailing}
    </View>
    <WatchText variant="room" numberOfLines={2}>
      {item.roomName}
    </WatchText>
    <WatchText color={summaryColor} numberOfLines={2}>
      {summary}
    </WatchText>
  </WatchPressable>
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: 13, paddingVertical: 8, backgroundColor: watchColors.surface },
  firstLine: { flexDirection: "row", gap: 4 },
  signal: { flex: 1 },
});

export default SignalCard;
