import { useState } from "react";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { SEND_BUTTON_CLEARANCE } from "./SendButton";

const MIN_COLUMN_WIDTH = 360;
const MIN_ROW_HEIGHT = 110;
const OVERSCAN_ROW_COUNT = 1;

const countRows = (height) => Math.ceil(height / MIN_ROW_HEIGHT);

/** Returns how many of `rows` fill `height` of the grid. A row that is not measured yet has `MIN_ROW_HEIGHT`. */
const countCellsInHeight = (rows, heightsByKey, columnCount, height) => {
  let filledHeight = 0;
  for (const [index, { key }] of rows.entries()) {
    if (filledHeight >= height) return index;
    filledHeight += (heightsByKey[key] ?? MIN_ROW_HEIGHT) / columnCount;
  }
  return rows.length;
};

/**
 * The wide layout of a `RequestCollection`. Cards wrap in one container, because a `FlatList` with columns
 * remounts every card that changes its row, which drops the keyboard focus. Cards below the viewport are not
 * rendered.
 */
const RequestGrid = ({ rows, heightsByKey, renderRow, header, emptyState, scrollProps }) => {
  const { fontScale } = useWindowDimensions();
  const [columnCount, setColumnCount] = useState(2);
  const [viewportRowCount, setViewportRowCount] = useState(6);
  const [scrolledRowCount, setScrolledRowCount] = useState(0);
  const viewportBottom = (scrolledRowCount + viewportRowCount) * MIN_ROW_HEIGHT;
  const renderedCount =
    countCellsInHeight(rows, heightsByKey, columnCount, viewportBottom) + columnCount * OVERSCAN_ROW_COUNT;
  const cellStyle = [styles.cell, { width: `${100 / columnCount}%`, minHeight: MIN_ROW_HEIGHT }];

  const handleLayout = (event) => {
    const { width, height } = event.nativeEvent.layout;
    // A browser reports a width of 0 while another screen covers the grid.
    if (width === 0) return;
    setColumnCount(Math.max(1, Math.floor(width / fontScale / MIN_COLUMN_WIDTH)));
    setViewportRowCount(countRows(height));
    scrollProps.onLayout(event);
  };

  const handleScroll = (event) => {
    setScrolledRowCount(countRows(event.nativeEvent.contentOffset.y));
    scrollProps.onScroll(event);
  };

  return (
    <ScrollView
      {...scrollProps}
      onLayout={handleLayout}
      onScroll={handleScroll}
      contentContainerStyle={styles.content}
    >
      <View style={styles.cell}>{header}</View>
      {rows.length === 0 && emptyState}
      <View style={styles.grid}>
        {rows
          .slice(0, renderedCount)
          .map((row, index) => renderRow(row, index, row.title ? styles.heading : cellStyle))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 16, paddingTop: 12, paddingBottom: SEND_BUTTON_CLEARANCE },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  heading: { width: "100%", paddingHorizontal: 8, paddingTop: 8 },
  cell: { padding: 8 },
});

export default RequestGrid;
