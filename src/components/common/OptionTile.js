import { StyleSheet } from "react-native";
import { radius } from "../../constants/theme";
import { createStylesHook } from "../../hooks/useTheme";
import OptionRow from "./OptionRow";
import Panel from "./Panel";

/** An `OptionRow` on a panel of its own, outlined when selected. */
const OptionTile = (rowProps) => {
  const styles = useStyles();
  return (
    <Panel style={styles.panel}>
      <OptionRow style={[styles.tile, rowProps.isSelected && styles.selectedTile]} {...rowProps} />
    </Panel>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    panel: { flexGrow: 1 },
    tile: {
      flexGrow: 1,
      minHeight: 76,
      paddingHorizontal: 14,
      borderWidth: 2,
      borderRadius: radius.card,
      borderColor: "transparent",
    },
    selectedTile: { borderColor: colors.info },
  }),
);

export default OptionTile;
