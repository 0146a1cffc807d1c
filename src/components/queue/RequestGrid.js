import { useState } from "react";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { useRowPositions } from "../../utils/usePressGuard";
import PressGuard from "../common/PressGuard";
import { SEND_BUTTON_CLEARANCE } from "./SendButton";

const MIN_COLUMN_WIDTH = 360;
const MIN_ROW_HEIGHT = 110;
const OVERSCAN_ROW_COUNT = 1;

const countRows = (height) => Math.ceil(height / MIN_ROW_HEIGHT);

/**
 * The computer's layout. Cards wrap in one container, where a `FlatList` with columns would remount every
 * card that changes its row and drop the keyboard focus. Cards below the viewport are not rendered.
 */
const RequestGrid = ({ items, renderItem, header, emptyState }) => {
  const { fontScale } = useWindowDimensions();
  const [columnCount, setColumnCount] = useState(2);
  const [viewportRowCount, setViewportRowCount] = useState(6);
  const [scrolledRowCount, setScrolledRowCount] = useState(0);
  const { positionKeys, recordLayout } = useRowPositions(items.map(({ clientId }) => clientId));
  const renderedCount = columnCount * (scrolledRowCount + viewportRowCount + OVERSCAN_ROW_COUNT);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A browser reports no size for a screen that another one covers.
    if (layout.width === 0) return;
    setColumnCount(Math.max(1, Math.floor(layout.width / fontScale / MIN_COLUMN_WIDTH)));
    setViewportRowCount(countRows(layout.height));
  };

  return (
    <ScrollView
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => setScrolledRowCount(countRows(nativeEvent.contentOffset.y))}
      scrollEventThrottle={50}
      contentContainerStyle={styles.content}
    >
      <View style={styles.header}>{header}</View>
      {items.length === 0 && emptyState}
      <View style={styles.grid}>
        {items.slice(0, renderedCount).map((item, index) => (
          <PressGuard
            key={item.clientId}
            positionKey={positionKeys[index]}
            onLayout={(event) => recordLayout(item.clientId, event)}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            {renderItem({ item })}
          </PressGuard>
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
