import { Pressable, StyleSheet } from "react-native";
import { size } from "../../../src/constants/theme";

const WatchPressable = ({ onPress, style, ...pressableProps }) => (
  <Pressable
    role="button"
    onPress={() => onPress()}
    style={({ pressed }) => [styles.control, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  control: { minHeight: size.touchTarget, borderRadius: size.touchTarget / 2 },
  pressed: { opacity: 0.7 },
});

export default WatchPressable;
