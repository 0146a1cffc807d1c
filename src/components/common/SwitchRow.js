import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { useColors } from "../../hooks/useTheme";
import ListRow from "./ListRow";

/** The whole row is the control. Its `Switch` is only an indicator, because a control may not contain another. */
const SwitchRow = ({ value, onValueChange, ...rowProps }) => {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden inert style={styles.indicator}>
          <Switch value={value} disabled={rowProps.disabled} color={colors.info} />
        </View>
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});

export default SwitchRow;
