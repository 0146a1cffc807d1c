import { StyleSheet } from "react-native";
import { size } from "../../constants/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, label, color = "mutedText", onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.button}>
    <Icon name={icon} size={24} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: size.touchTarget / 2,
  },
});

export default IconButton;
