import { StyleSheet, View } from "react-native";
import { MAX_URGENCY } from "../../constants/signals";
import { isTimed } from "../../domain/requestRules";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { useSignalColor } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import ThemedText from "../common/ThemedText";
import WaitTimer from "./WaitTimer";

/**
 * A card's signal and timer, on a band while a request of the highest urgency is Waiting. `fillName` names the
 * card's fill in the theme. A compact card has its `roomName` on this line too.
 */
const CardHeader = ({ request, labels, fillName, roomName, isCompact }) => {
  const hasBand = request.urgency === MAX_URGENCY && request.status === "waiting" && !isTimed(request);
  const signalColor = useSignalColor(labels.signalColor, hasBand ? "onPrimary" : fillName);
  const textColor = hasBand ? "onPrimary" : signalColor;

  return (
    <View
      style={[
        styles.header,
        useIsStackedLayout() ? styles.column : styles.row,
        isCompact && styles.compactHeader,
        hasBand && [styles.band, isCompact && styles.compactBand, { backgroundColor: signalColor }],
      ]}
    >
      <View style={styles.titles}>
        {roomName && (
          <ThemedText variant="title" color={hasBand ? "onPrimary" : "text"} style={styles.text}>
            {roomName}
          </ThemedText>
        )}
        <View style={styles.signal}>
          <Icon name={labels.signalIcon} size={18} color={textColor} />
          <ThemedText variant={roomName ? "label" : "heading"} color={textColor} style={styles.text}>
            {labels.signalLabel}
          </ThemedText>
        </View>
      </View>
      {request.createdAt && <WaitTimer request={request} isOnBand={hasBand} />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingTop: 10, paddingLeft: 16, paddingRight: 12 },
  compactHeader: { paddingTop: 6 },
  band: { marginBottom: 4, paddingTop: 8, paddingBottom: 8 },
  compactBand: { marginBottom: 0, paddingTop: 3, paddingBottom: 3 },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  column: { alignItems: "flex-start", gap: 2 },
  titles: {
    maxWidth: "100%",
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
  },
  signal: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flexShrink: 1, maxWidth: "100%" },
});

export default CardHeader;
