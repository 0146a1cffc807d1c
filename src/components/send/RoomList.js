import { getRoomSearchText, omitArchived } from "../../domain/directory";
import { useIsStackedLayout, useIsWideLayout } from "../../hooks/useLayout";
import { useSearch } from "../../hooks/useSearch";
import { useDirectory } from "../../hooks/useSession";
import OptionRow from "../common/OptionRow";
import SearchField from "../common/SearchField";
import OptionGrid from "./OptionGrid";

/** The rooms that can be chosen, below `header`. */
const RoomList = ({ header, selectedRoomId, onSelect }) => {
  const rooms = omitArchived(useDirectory().rooms);
  const phoneColumnCount = useIsStackedLayout() ? 1 : 2;
  const { query, setQuery, matchesQuery, hasSearchField } = useSearch(rooms.length);

  const renderRoom = (room, rowProps) => (
    <OptionRow
      title={room.name}
      subtitle={room.locationHint}
      isSelected={room.id === selectedRoomId}
      onPress={() => onSelect(room.id)}
      {...rowProps}
    />
  );

  return (
    <OptionGrid
      sections={[{ options: rooms.filter((room) => matchesQuery(getRoomSearchText(room))) }]}
      columnCount={useIsWideLayout() ? 4 : phoneColumnCount}
      selectedId={selectedRoomId}
      renderOption={renderRoom}
      header={
        <>
          {header}
          {hasSearchField && <SearchField label="Search rooms" value={query} onChangeText={setQuery} />}
        </>
      }
    />
  );
};

export default RoomList;
