import { FlatList, StyleSheet } from "react-native";
import { useIsCompactLayout } from "../../hooks/useLayout";
import { contentStyle } from "../layouts/ScreenLayout";
import { SEND_BUTTON_CLEARANCE } from "./SendButton";

/** The phone's layout of a `RequestCollection`: one virtualized column. */
const RequestList = ({ rows, renderRow, header, emptyState, scrollProps }) => {
  const rowStyle = useIsCompactLayout() ? styles.compactRow : styles.row;
  return (
    <FlatList
      data={rows}
      renderItem={({ item, index }) => renderRow(item, index, rowStyle)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      // Four cards fill the screen of a phone.
      initialNumToRender={4}
      windowSize={5}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { ...contentStyle, flexGrow: 1, paddingTop: 12, paddingBottom: SEND_BUTTON_CLEARANCE },
  row: { marginTop: 12 },
  compactRow: { marginTop: 8 },
});

export default RequestList;
