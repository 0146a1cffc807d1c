import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { useRecentSends } from "../../hooks/send/useRecentSends";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useSignalColor } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import Panel from "../common/Panel";
import SectionHeading from "../common/SectionHeading";
import ThemedText from "../common/ThemedText";
import OneTapSend from "./OneTapSend";

/** The longest room name that fits the `maxWidth` of a tile. */
const MAX_ROOM_NAME_LENGTH = 24;

const RecentSendTile = ({ recentSend, positionKey, onSelect }) => {
  const { signal, room, targetName, targetWarning } = recentSend;
  const signalColor = useSignalColor(signal.colour);
  const { fontScale } = useWindowDimensions();
  const description = [signal.label, room.name, targetName, targetWarning].filter(Boolean).join(", ");

  return (
    <Panel>
      <OneTapSend
        positionKey={positionKey}
        aria-label={`Send again: ${description}`}
        onSend={() => onSelect(recentSend)}
        style={styles.tile}
      >
        <View style={styles.signal}>
          <ThemedText variant="label" color={signalColor} numberOfLines={1} style={styles.signalLabel}>
            {signal.label}
          </ThemedText>
          <Icon name={targetWarning ? "chevron-forward" : "paper-plane"} size={14} color={signalColor} />
        </View>
        <ThemedText variant="heading" numberOfLines={1}>
          {room.name.length * fontScale > MAX_ROOM_NAME_LENGTH ? room.shortName : room.name}
        </ThemedText>
        <ThemedText color={targetWarning ? "warning" : "mutedText"} numberOfLines={1}>
          {targetWarning ? `${targetWarning} · ${targetName}` : targetName}
        </ThemedText>
      </OneTapSend>
    </Panel>
  );
};

/** Renders nothing until the member has sent a signal. `onSelect` gets an item of `getRecentSends`. */
const RecentSends = ({ onSelect }) => {
  const recentSends = useRecentSends();
  const isWideLayout = useIsWideLayout();
  if (recentSends.length === 0) return null;

  // A tile is as wide as its text, so a change of any text can move the others.
  const positionKey = recentSends
    .map(({ key, targetName, targetWarning }) => [key, targetName, targetWarning])
    .join();
  const tiles = recentSends.map((recentSend) => (
    <RecentSendTile
      key={recentSend.key}
      recentSend={recentSend}
      positionKey={positionKey}
      onSelect={onSelect}
    />
  ));

  return (
    <View style={styles.section}>
      <SectionHeading>Send again</SectionHeading>
      {/* A mouse cannot scroll sideways, so the tiles wrap on a computer. */}
      {isWideLayout ? (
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
