import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../../hooks/useTheme";
import ListRow from "./ListRow";

/** The whole row is the switch. Its track is only drawn, because a control may not contain another. */
const SwitchRow = ({ value, onValueChange, ...rowProps }) => {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack, rowProps.disabled && styles.disabledTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      {...rowProps}
    />
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
    checkedTrack: { alignItems: "flex-end", backgroundColor: colors.primary },
    disabledTrack: { opacity: 0.5 },
    thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.onPrimary },
  }),
);

export default SwitchRow;
