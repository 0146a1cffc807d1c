import { FlatList, StyleSheet, View } from "react-native";
import { MAX_NOTE_LENGTH } from "../../constants/limits";
import { getRoomSearchText } from "../../domain/directory";
import { useIsStackedLayout } from "../../hooks/useLayout";
import { useSearch } from "../../hooks/useSearch";
import NoMatches from "../common/NoMatches";
import OptionTile from "../common/OptionTile";
import SearchField from "../common/SearchField";
import TextField from "../common/TextField";
import { VIRTUALIZED_FORM_PROPS } from "../layouts/PanelList";
import { contentStyle } from "../layouts/ScreenLayout";
import StepQuestion from "./StepQuestion";

const CELL_PADDING = 5;

const RoomStep = ({ control, rooms, selectedRoom, onSelect }) => {
  const columnCount = useIsStackedLayout() ? 1 : 2;
  const { query, setQuery, matchesQuery, hasSearchField } = useSearch(rooms.length);

  const renderRoom = ({ item: room }) => (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <OptionTile
        title={room.name}
        subtitle={room.locationHint}
        isSelected={room.id === selectedRoom?.id}
        onPress={() => onSelect(room.id)}
      />
    </View>
  );

  const header = (
    <View style={styles.header}>
      <StepQuestion>Which room?</StepQuestion>
      <TextField
        control={control}
        name="note"
        label="Add a note (optional)"
        hint="Keep it short, no patient names"
        countLimit={MAX_NOTE_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
      />
      {hasSearchField && <SearchField label="Search rooms" value={query} onChangeText={setQuery} />}
    </View>
  );

  return (
    <FlatList
      // A mounted list cannot change its number of columns.
      key={columnCount}
      {...VIRTUALIZED_FORM_PROPS}
      numColumns={columnCount}
      data={rooms.filter((room) => matchesQuery(getRoomSearchText(room)))}
      renderItem={renderRoom}
      ListHeaderComponent={header}
      ListEmptyComponent={NoMatches}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { ...contentStyle, paddingHorizontal: contentStyle.padding - CELL_PADDING },
  header: { gap: 12, paddingHorizontal: CELL_PADDING, paddingBottom: 12 - CELL_PADDING },
  cell: { padding: CELL_PADDING },
});

export default RoomStep;
