import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { radius, typography } from "../../constants/theme";
import { useRoomSummary } from "../../hooks/rooms/useRoomSummary";
import { useSessionState } from "../../hooks/useSession";
import { createStylesHook } from "../../hooks/useTheme";
import Panel from "../common/Panel";
import Touchable from "../common/Touchable";
import { fitRoomName } from "./boardLayout";
import EmptyTileContent from "./EmptyTileContent";
import RequestTileContent from "./RequestTileContent";
import TileText from "./TileText";

/** The layout props come from `getRowLayout`. Without `onPress(roomId)`, the tile is not a control. */
const RoomTile = ({ roomId, today, tileWidth, tileHeight, nameWidth, scale, hasTimerRow, onPress }) => {
  const styles = useStyles();
  const { request, openCount, lastDoneTime } = useRoomSummary(roomId);
  // The store can report a deleted room before the board unmounts its tile.
  const name = useSessionState(
    ({ directory: { roomsById } }) => roomsById[roomId] && fitRoomName(roomsById[roomId], nameWidth),
  );
  if (!name) return null;

  const title = (
    <TileText
      variant="title"
      fontSize={name.fontSize * scale}
      style={{ lineHeight: typography.title.lineHeight * scale }}
      color={request ? "text" : "neutral"}
    >
      {name.text}
    </TileText>
  );
  const content = request ? (
    <RequestTileContent
      title={title}
      request={request}
      otherCount={openCount - 1}
      scale={scale}
      hasTimerRow={hasTimerRow}
    />
  ) : (
    <EmptyTileContent title={title} lastDoneTime={lastDoneTime} today={today} scale={scale} />
  );

  return (
    <Panel style={[{ width: tileWidth, height: tileHeight }, !request && styles.emptyTile]}>
      {onPress ? (
        <Touchable accessibilityHint="Opens the room" onPress={() => onPress(roomId)} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
    </Panel>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    emptyTile: { backgroundColor: colors.overlayFill, boxShadow: "none" },
    // The negative offset keeps a browser's focus ring inside the panel, which clips its children.
    content: { flex: 1, borderRadius: radius.card, outlineOffset: -2 },
  }),
);

export default memo(RoomTile);
