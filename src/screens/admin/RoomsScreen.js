import { StyleSheet, View } from "react-native";
import { createCatalogSections } from "../../components/admin/catalogSections";
import ActionButton from "../../components/common/ActionButton";
import Avatar from "../../components/common/Avatar";
import EmptyState from "../../components/common/EmptyState";
import ListRow from "../../components/common/ListRow";
import ScreenLayout from "../../components/layouts/ScreenLayout";
import SearchableList from "../../components/layouts/SearchableList";
import { getRoomSearchText } from "../../domain/directory";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { useDirectory } from "../../hooks/useSession";

const RoomsScreen = ({ navigation }) => {
  const { rooms } = useDirectory();
  const isStacked = useIsStackedLayout();
  const buttonStyle = !isStacked && styles.horizontalButton;

  const renderRow = (room) => (
    <ListRow
      leading={<Avatar icon="location" intent={room.archived ? "neutral" : "info"} />}
      title={room.name}
      subtitle={room.locationHint}
      onPress={() => navigation.navigate("RoomForm", { roomId: room.id })}
    />
  );

  return (
    <ScreenLayout
      title="Rooms"
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <View style={[styles.buttons, !isStacked && styles.horizontalButtons]}>
          <ActionButton
            label="Add several"
            icon="list"
            variant="outlined"
            onPress={() => navigation.navigate("RoomListForm")}
            style={buttonStyle}
          />
          <ActionButton
            label="Add"
            icon="add"
            onPress={() => navigation.navigate("RoomForm")}
            style={buttonStyle}
          />
        </View>
      }
    >
      <SearchableList
        searchLabel="Search rooms"
        sections={createCatalogSections(rooms, { renderRow, getSearchText: getRoomSearchText })}
        emptyState={
          <EmptyState
            icon="location"
            title="No rooms yet"
            message="Every signal says where to go. Add rooms one by one, or paste your whole list."
          />
        }
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: 8 },
  horizontalButtons: { flexDirection: "row" },
  horizontalButton: { flex: 1 },
});

export default RoomsScreen;
