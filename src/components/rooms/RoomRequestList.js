import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { FlatList, StyleSheet } from "react-native";
import { isListedInRoom } from "../../domain/requestRules";
import { useLatch } from "../../hooks/useLatch";
import { useSessionState } from "../../hooks/useSession";
import { useRowPositions } from "../../utils/useRowPositions";
import Avatar from "../common/Avatar";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";
import PressGuard from "../common/PressGuard";
import SectionHeading from "../common/SectionHeading";
import RejectedSendCard from "../queue/RejectedSendCard";
import RoomRequestRow from "./RoomRequestRow";

const getListedItems = ({ rejectedSends, openRequests, member }, roomId) => [
  ...rejectedSends.filter(({ draft }) => isListedInRoom({ ...draft, senderId: member.id }, roomId, member)),
  ...openRequests.filter((request) => isListedInRoom(request, roomId, member)),
];

const NoRequests = () => (
  <Panel style={styles.row}>
    <ListRow
      leading={<Avatar icon="notifications-outline" intent="neutral" />}
      title="No signal"
      subtitle="What is sent for this room shows up here."
    />
  </Panel>
);

/** The rejected sends and the open requests of the room `roomId`, between `header` and `footer`. */
const RoomRequestList = ({ roomId, header, footer, ...listProps }) => {
  const items = useSessionState((state) => getListedItems(state, roomId));
  const hasBeenFocused = useLatch(useIsFocused());
  // False in the screen's first visible frame, so that the send buttons are painted before the cards are rendered.
  const areRowsRendered = useDeferredValue(hasBeenFocused, false);
  const { positionKeys, recordLayout } = useRowPositions(items.map(({ clientId }) => clientId));

  const renderItem = ({ item, index }) => (
    <PressGuard
      positionKey={positionKeys[index]}
      onLayout={(event) => recordLayout(item.clientId, event)}
      style={styles.row}
    >
      {item.draft ? (
        <RejectedSendCard rejectedSend={item} />
      ) : (
        <RoomRequestRow request={item} roomId={roomId} />
      )}
    </PressGuard>
  );

  return (
    <FlatList
      data={areRowsRendered ? items : []}
      keyExtractor={({ clientId }) => clientId}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {header}
          <SectionHeading style={styles.heading}>In this room</SectionHeading>
        </>
      }
      ListEmptyComponent={areRowsRendered ? NoRequests : null}
      ListFooterComponent={areRowsRendered ? footer : null}
      // Beyond this count, inserting a row at the top unmounts the last row and mounts it again.
      initialNumToRender={8}
      windowSize={5}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  heading: { marginBottom: 6 },
  row: { marginBottom: 12 },
});

export default RoomRequestList;
