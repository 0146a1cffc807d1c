import { FlatList, StyleSheet, View } from "react-native";
import { useRowPositions } from "../../utils/usePressGuard";
import PressGuard from "../common/PressGuard";
import { contentStyle } from "../layouts/ScreenLayout";
import { SEND_BUTTON_CLEARANCE } from "./SendButton";

const getKey = ({ clientId, key }) => clientId ?? key;

const Separator = () => <View style={styles.separator} />;

/** One virtualized column. An item is a request, or any other object with a `key`. */
const RequestList = ({ items, renderItem, header, emptyState }) => {
  const { positionKeys, recordLayout } = useRowPositions(items.map(getKey));

  const renderRow = ({ item, index }) => (
    <PressGuard positionKey={positionKeys[index]} onLayout={(event) => recordLayout(getKey(item), event)}>
      {renderItem({ item })}
    </PressGuard>
  );

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.header}
      ListEmptyComponent={emptyState}
      ItemSeparatorComponent={Separator}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { ...contentStyle, flexGrow: 1, paddingTop: 12, paddingBottom: SEND_BUTTON_CLEARANCE },
  header: { marginBottom: 12 },
  separator: { height: 12 },
});

export default RequestList;
