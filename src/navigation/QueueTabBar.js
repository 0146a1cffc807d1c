import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/common/Icon";
import Logo from "../components/common/Logo";
import ThemedText from "../components/common/ThemedText";
import Touchable from "../components/common/Touchable";
import { maxFontScale, radius, size } from "../constants/theme";
import { useWaitingCount } from "../hooks/queue/useRequests";
import { useSessionState } from "../hooks/useSession";
import { createStylesHook } from "../hooks/useTheme";

/** By route name. The label of "Room" is the name of the room. */
const TABS = {
  Received: { label: "Received", icon: "file-tray" },
  Sent: { label: "Sent", icon: "paper-plane" },
  Room: { icon: "location" },
  RoomBoard: { label: "Rooms", icon: "grid" },
  Settings: { label: "Settings", icon: "settings" },
};
const BADGE_SIZE = 18;

const TabButton = ({ name, label, icon, badgeCount, isSelected, onSelect, style }) => {
  const styles = useStyles();
  const color = isSelected ? "info" : "mutedText";
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={[styles.tab, style]}
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badgeAnchor}>
            <Badge size={BADGE_SIZE} allowFontScaling={false} style={styles.badge}>
              {badgeCount}
            </Badge>
          </View>
        )}
      </View>
      <ThemedText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
};

const MemoizedTabButton = memo(TabButton);

/** A bar at the bottom of a phone, and a rail at the side of a computer. */
const QueueTabBar = ({ isRail, tabNames, selectedName, onSelect }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const waitingCount = useWaitingCount();
  const ownRoomName = useSessionState(
    ({ directory, member }) => directory.roomsById[member.roomId]?.shortName,
  );

  return (
    <View
      style={
        isRail
          ? [styles.rail, { borderTopWidth: insets.top }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {isRail && (
        <View style={styles.logo}>
          <Logo size={44} />
        </View>
      )}
      <View role="tablist" style={!isRail && styles.barTabs}>
        {tabNames.map((name) => (
          <MemoizedTabButton
            key={name}
            name={name}
            label={TABS[name].label ?? ownRoomName}
            icon={TABS[name].icon}
            badgeCount={name === "Received" ? waitingCount : 0}
            isSelected={name === selectedName}
            onSelect={onSelect}
            style={isRail ? styles.railTab : styles.barTab}
          />
        ))}
      </View>
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
    // The top border is drawn behind the status bar, whose icons are white.
    rail: {
      width: size.rail,
      borderRightWidth: 1,
      borderRightColor: colors.divider,
      borderTopColor: colors.titleBar,
      backgroundColor: colors.surface,
    },
    logo: { alignItems: "center", paddingVertical: 12 },
    barTabs: { flexDirection: "row" },
    tab: { minHeight: 64, alignItems: "center", justifyContent: "center", gap: 2 },
    barTab: { flex: 1 },
    railTab: { marginHorizontal: 8, marginTop: 8, borderRadius: radius.card },
    badgeAnchor: { position: "absolute", top: -6, left: 16, width: 40 },
    badge: {
      alignSelf: "flex-start",
      fontSize: 11,
      // Paper divides the line height by the font scale, even when the font does not scale.
      lineHeight: BADGE_SIZE,
      fontWeight: "700",
      color: colors.onPrimary,
      backgroundColor: colors.destructive,
    },
  }),
);

export default memo(QueueTabBar);
