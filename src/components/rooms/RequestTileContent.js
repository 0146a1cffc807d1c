import { StyleSheet, View } from "react-native";
import { radius } from "../../constants/theme";
import { describeTileRequest } from "../../domain/roomSummaries";
import { LATENESS_FILLS, useLateness } from "../../hooks/queue/useLateness";
import { useTimedSessionState } from "../../hooks/useServerTime";
import { useColors } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import TargetAvatar from "../members/TargetAvatar";
import WaitTimer from "../queue/WaitTimer";
import { TILE_PADDING } from "./boardLayout";
import SignalBand from "./SignalBand";
import TileText from "./TileText";

const RequestTileContent = ({ title, request, otherCount, scale, hasTimerRow }) => {
  const colors = useColors();
  const lateness = useLateness(request);
  const { name, statusLabel, statusIcon, intent, ...target } = useTimedSessionState(({ directory }, now) =>
    describeTileRequest(request, directory, now),
  );

  const timer = <WaitTimer request={request} fontSize={16 * scale} />;
  const status = (
    <View role="img" aria-label={statusLabel}>
      <Icon name={statusIcon} size={17 * scale} color={intent} />
    </View>
  );

  return (
    <View style={[styles.content, { backgroundColor: colors[LATENESS_FILLS[lateness]] }]}>
      <View style={[styles.fields, { padding: TILE_PADDING * scale }]}>
        <View style={styles.row}>
          {title}
          {!hasTimerRow && timer}
        </View>
        <View style={[styles.row, { gap: 6 * scale }]}>
          <TargetAvatar target={target} diameter={22 * scale} />
          <TileText
            variant="item"
            fontSize={14 * scale}
            color={intent === "warning" ? intent : "text"}
            style={styles.name}
          >
            {name}
          </TileText>
          {!hasTimerRow && status}
        </View>
        {hasTimerRow && (
          <View style={styles.row}>
            {timer}
            {status}
          </View>
        )}
      </View>
      <SignalBand request={request} otherCount={otherCount} scale={scale} />
      {lateness === "critical" && <View style={[styles.lateOutline, { borderColor: colors.error }]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  fields: { flex: 1, justifyContent: "space-between" },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 4 },
  name: { flexGrow: 1 },
  lateOutline: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderRadius: radius.card,
    pointerEvents: "none",
  },
});

export default RequestTileContent;
