import { ScrollView, StyleSheet, View } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import EmptyState from "../../components/common/EmptyState";
import ScreenLayout, { contentStyle } from "../../components/layouts/ScreenLayout";
import ProviderLines from "../../components/rooms/ProviderLines";
import RoomRequestList from "../../components/rooms/RoomRequestList";
import RoomSendPanel from "../../components/rooms/RoomSendPanel";
import TitleBarClock from "../../components/rooms/TitleBarClock";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useSessionState } from "../../hooks/useSession";

/** A toast floats on a wide screen, because taking space would add a scrollbar that moves the buttons. */
const WIDE_TOAST_OFFSET = 1;

/** The first tab of a room's computer. On any other device it is on the stack, for `route.params.roomId`. */
const RoomScreen = ({ navigation, route }) => {
  const ownRoomId = useSessionState(({ member }) => member.roomId);
  const roomId = ownRoomId ?? route.params?.roomId;
  const room = useSessionState(({ directory }) => directory.roomsById[roomId]);
  const isWideLayout = useIsWideLayout();
  const titleBarProps = ownRoomId ? { action: <TitleBarClock /> } : { onBack: navigation.goBack };

  if (!room || room.archived) {
    return (
      <ScreenLayout title="Room" {...titleBarProps}>
        <EmptyState icon="location" title="This room isn’t in use" message="An admin may have removed it.">
          {!ownRoomId && (
            <ActionButton label="Back to the queue" variant="outlined" onPress={navigation.popToTop} />
          )}
        </EmptyState>
      </ScreenLayout>
    );
  }

  const sendPanel = <RoomSendPanel roomId={roomId} />;
  const providerLines = <ProviderLines title="Providers" />;

  return (
    <ScreenLayout
      title={isWideLayout ? room.name : room.shortName}
      isScrollable={false}
      toastOffset={isWideLayout ? WIDE_TOAST_OFFSET : undefined}
      {...titleBarProps}
    >
      {isWideLayout ? (
        <View style={styles.columns}>
          <ScrollView style={styles.sendColumn} contentContainerStyle={styles.sendContent}>
            {sendPanel}
          </ScrollView>
          <RoomRequestList
            roomId={roomId}
            footer={providerLines}
            style={styles.requestColumn}
            contentContainerStyle={styles.requestContent}
          />
        </View>
      ) : (
        <RoomRequestList roomId={roomId} header={sendPanel} contentContainerStyle={contentStyle} />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  sendColumn: { width: "61%" },
  sendContent: { paddingTop: 20, paddingLeft: 24, paddingRight: 14 },
  requestColumn: { width: "39%" },
  requestContent: { paddingVertical: 20, paddingLeft: 14, paddingRight: 24 },
});

export default RoomScreen;
