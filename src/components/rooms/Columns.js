import { StyleSheet, View } from "react-native";

const CELL_PADDING = 5;

/** Wraps the keyed elements of `children` into `columnCount` columns of equal width. */
const Columns = ({ columnCount, children, ...viewProps }) => (
  <View style={styles.grid} {...viewProps}>
    {children.map((child) => (
      <View key={child.key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});

export default Columns;
