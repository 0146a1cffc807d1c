import { StyleSheet, View } from "react-native";
import { SIGNAL_PALETTE } from "../../constants/signalPalette";
import { radius, size } from "../../constants/theme";
import { useSignalColor } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import Panel from "../common/Panel";
import Touchable from "../common/Touchable";

const Swatch = ({ color, label, isSelected, onPress }) => (
  <Touchable
    role="radio"
    aria-label={label}
    aria-checked={isSelected}
    onPress={onPress}
    style={styles.swatch}
  >
    <View style={[styles.circle, { backgroundColor: useSignalColor(color) }]}>
      {isSelected && <Icon name="checkmark-circle" size={26} color="surface" />}
    </View>
  </Touchable>
);

const ColorPicker = ({ label, value, onValueChange }) => (
  <Panel role="radiogroup" aria-label={label} style={styles.panel}>
    {SIGNAL_PALETTE.map((option) => (
      <Swatch
        key={option.value}
        color={option.value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onValueChange(option.value)}
      />
    ))}
  </Panel>
);

const styles = StyleSheet.create({
  panel: { flexDirection: "row", flexWrap: "wrap", padding: 8 },
  // Just under a fifth, so that rounding cannot push the fifth swatch onto the next line.
  swatch: {
    flexBasis: "19%",
    flexGrow: 1,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  circle: { width: 38, height: 38, alignItems: "center", justifyContent: "center", borderRadius: 19 },
});

export default ColorPicker;
