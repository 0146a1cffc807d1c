import { ScrollView, StyleSheet, View } from "react-native";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useSignalColor } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import Panel from "../common/Panel";
import SectionHeading from "../common/SectionHeading";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";

const RecentSendTile = ({ recentSend, onSelect }) => {
  const { signal, room, targetName, isTargetReachable } = recentSend;
  const signalColor = useSignalColor(signal.colour);
  const targetText = isTargetReachable ? targetName : "Choose who";

  return (
    <Panel>
      <Touchable
        aria-label={`Send again: ${signal.label}, ${room.name}, ${targetText}`}
        onPress={() => onSelect(recentSend)}
        style={styles.tile}
      >
        <View style={styles.signal}>
          <ThemedText variant="label" color={signalColor} numberOfLines={1} style={styles.signalLabel}>
            {signal.label}
          </ThemedText>
          <Icon name={isTargetReachable ? "paper-plane" : "chevron-forward"} size={14} color={signalColor} />
        </View>
        <ThemedText variant="heading" numberOfLines={1}>
          {room.name}
        </ThemedText>
        <ThemedText color="mutedText" numberOfLines={1}>
          {targetText}
        </ThemedText>
      </Touchable>
    </Panel>
  );
};

const RecentSends = ({ recentSends, onSelect }) => {
  const tiles = recentSends.map((recentSend) => (
    <RecentSendTile key={recentSend.key} recentSend={recentSend} onSelect={onSelect} />
  ));

  return (
    <View style={styles.section}>
      <SectionHeading>Send again</SectionHeading>
      {/* A mouse cannot scroll sideways, so the tiles wrap on a computer. */}
      {useIsWideLayout() ? (
        <View style={styles.wrappedTiles}>{tiles}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.scrolledTiles}
        >
          {tiles}
        </ScrollView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 4 },
  scrollView: { marginHorizontal: -16 },
  scrolledTiles: { gap: 10, paddingHorizontal: 16, paddingVertical: 4 },
  wrappedTiles: { flexDirection: "row", flexWrap: "wrap", gap: 10, paddingVertical: 4 },
  tile: { minWidth: 120, maxWidth: 260, paddingHorizontal: 12, paddingVertical: 8 },
  signal: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 10 },
  signalLabel: { flexShrink: 1 },
});

export default RecentSends;
