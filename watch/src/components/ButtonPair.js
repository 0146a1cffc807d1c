import { StyleSheet, View, useWindowDimensions } from "react-native";
import { size } from "../../../src/constants/theme";
import { useFace } from "../hooks/useWatchClient";

const MIN_SIDE_BY_SIDE_SIZE = 160;

/** Two equal halves, side by side or, with a large font, stacked. Without `second`, `first` fills the width. */
const ButtonPair = ({ first, second }) => {
  const isStacked = useFace().size / useWindowDimensions().fontScale < MIN_SIDE_BY_SIDE_SIZE;
  const halfStyle = [styles.half, !isStacked && styles.rowHalf];
  return (
    <View style={[styles.pair, !isStacked && styles.row]}>
      <View style={halfStyle}>{first}</View>
      {second && <View style={halfStyle}>{second}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: { gap: 5 },
  row: { flexDirection: "row" },
  half: { minHeight: size.touchTarget, justifyContent: "center" },
  rowHalf: { flex: 1 },
});

export default ButtonPair;
