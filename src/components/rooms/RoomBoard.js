import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { FlatList, StyleSheet, View, useWindowDimensions } from "react-native";
import { size } from "../../constants/theme";
import { omitArchived } from "../../domain/directory";
import { usePreloadedRoom } from "../../hooks/rooms/usePreloadedRoom";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useOfficeDate } from "../../hooks/useOfficeDate";
import { useSessionState } from "../../hooks/useSession";
import { splitIntoRows } from "../../utils/grid";
import NoRooms from "../send/NoRooms";
import { TILE_GAP, getBoardLayout, getRowLayout } from "./boardLayout";
import ProviderLines from "./ProviderLines";
import RoomTile from "./RoomTile";

/** A toast floats over the board, because the tiles would be resized if it took space. */
export const BOARD_TOAST_OFFSET = 8;

const PHONE_PADDING = 16;
const WIDE_PADDING = 24;

const getRoomIds = ({ directory }) => omitArchived(directory.rooms).map(({ id }) => id);

const getNameLengths = ({ directory }) =>
  omitArchived(directory.rooms).map(({ shortName }) => shortName.length);

/** The providers' lines and every room's tile, below `header`. Only the lines and the tiles subscribe to requests. */
const RoomBoard = ({ header }) => {
  const navigation = useNavigation();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const today = useOfficeDate();
  const roomIds = useSessionState(getRoomIds);
  const nameLengths = useSessionState(getNameLengths);
  const ownRoomId = useSessionState(({ member }) => member.roomId);
  usePreloadedRoom(ownRoomId ? null : roomIds[0]);
  const [headerHeight, setHeaderHeight] = useState(0);
  // An estimate until the first layout event.
  const [area, setArea] = useState({ width: windowWidth - (isWideLayout ? size.rail : 0), height: 0 });

  const padding = isWideLayout ? WIDE_PADDING : PHONE_PADDING;
  const boardLayout = getBoardLayout({
    width: area.width - 2 * padding,
    height: area.height - headerHeight - 2 * TILE_GAP,
    fontScale,
    roomCount: Math.max(1, roomIds.length),
    longestNameLength: Math.max(0, ...nameLengths),
  });
  const nameLengthRows = splitIntoRows(nameLengths, boardLayout.columnCount);

  const showRoom = useCallback((roomId) => navigation.navigate("Room", { roomId }), [navigation]);

  const renderRow = ({ item: rowIds, index }) => (
    <View style={styles.row}>
      {rowIds.map((roomId) => (
        <RoomTile
          key={roomId}
          roomId={roomId}
          today={today}
          // A room's computer shows no other room's screen.
          onPress={!ownRoomId || roomId === ownRoomId ? showRoom : null}
          {...getRowLayout(boardLayout, Math.max(...nameLengthRows[index]))}
        />
      ))}
    </View>
  );

  // A browser reports a size of 0 while another screen covers this one.
  const createLayoutHandler =
    (setLayout) =>
    ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) setLayout(layout);
    };

  return (
    <FlatList
      data={splitIntoRows(roomIds, boardLayout.columnCount)}
      keyExtractor={([firstRoomId]) => firstRoomId}
      renderItem={renderRow}
      ListHeaderComponent={
        <View onLayout={createLayoutHandler(({ height }) => setHeaderHeight(height))} style={styles.header}>
          {header}
          <ProviderLines isHorizontal={isWideLayout} />
        </View>
      }
      ListEmptyComponent={NoRooms}
      initialNumToRender={5}
      windowSize={3}
      onLayout={createLayoutHandler(setArea)}
      contentContainerStyle={[styles.content, { paddingHorizontal: padding }]}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 6 },
  header: { gap: 12, paddingVertical: 12 },
  row: { flexDirection: "row", gap: TILE_GAP, paddingBottom: TILE_GAP },
});

export default RoomBoard;
