import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SEND_BUTTON_CLEARANCE } from "./SendButton";

const MIN_COLUMN_WIDTH = 360;

/** The computer's layout. Cards wrap in one container, so a card that moves keeps the keyboard focus. */
const RequestGrid = ({ items, renderItem, header, emptyState }) => {
  const [columnCount, setColumnCount] = useState(2);
  const updateColumnCount = ({ nativeEvent }) =>
    setColumnCount(Math.max(1, Math.floor(nativeEvent.layout.width / MIN_COLUMN_WIDTH)));

  return (
    <ScrollView onLayout={updateColumnCount} contentContainerStyle={styles.content}>
      <View style={styles.header}>{header}</View>
      {items.length === 0 && emptyState}
      <View style={styles.grid}>
        {items.map((request) => (
          <View key={request.clientId} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            {renderItem({ item: request })}
          </View>
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 16, paddingTop: 12, paddingBottom: SEND_BUTTON_CLEARANCE },
  header: { width: 336, padding: 8 },
  grid: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start" },
  cell: { padding: 8 },
});

export default RequestGrid;
