import { StyleSheet } from "react-native";
import { radius, size } from "../../constants/theme";
import { createStylesHook } from "../../hooks/useTheme";
import Panel from "./Panel";
import Touchable from "./Touchable";

/** One choice in a wrapping row that has `columnCount` tiles on each line. It is outlined when selected. */
const RadioTile = ({ columnCount, isSelected, style, ...touchableProps }) => {
  const styles = useStyles();
  // The smallest basis at which one more tile does not fit. `flexGrow` then fills the line.
  const flexBasis = `${Math.ceil(100 / (columnCount + 1))}%`;
  return (
    <Panel style={[styles.panel, { flexBasis }]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        style={[styles.tile, isSelected && styles.selectedTile, style]}
        {...touchableProps}
      />
    </Panel>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    panel: { flexGrow: 1 },
    tile: {
      flexGrow: 1,
      minHeight: size.touchTarget,
      padding: 10,
      borderWidth: 2,
      borderRadius: radius.card,
      borderColor: "transparent",
    },
    selectedTile: { borderColor: colors.info, backgroundColor: colors.surfaceSelected },
  }),
);

export default RadioTile;
