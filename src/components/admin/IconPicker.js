import { StyleSheet, View } from "react-native";
import { SIGNAL_ICONS } from "../../constants/signals";
import { radius, size } from "../../constants/theme";
import { useSignalColor } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import Panel from "../common/Panel";
import Touchable from "../common/Touchable";

/** The selected icon is drawn on a circle in the signal's `color`. */
const IconPicker = ({ label, value, color, onValueChange }) => {
  const signalColor = useSignalColor(color);
  return (
    <Panel role="radiogroup" aria-label={label} style={styles.panel}>
      {SIGNAL_ICONS.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onValueChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.circle, isSelected && { backgroundColor: signalColor }]}>
              <Icon name={option.value} size={22} color={isSelected ? "surface" : "mutedText"} />
            </View>
          </Touchable>
        );
      })}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { flexDirection: "row", flexWrap: "wrap", paddingVertical: 8 },
  // `flexBasis` is just under a sixth, so that rounding cannot wrap the sixth option.
  option: {
    flexBasis: "16%",
    flexGrow: 1,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  circle: { width: 38, height: 38, alignItems: "center", justifyContent: "center", borderRadius: 19 },
});

export default IconPicker;
