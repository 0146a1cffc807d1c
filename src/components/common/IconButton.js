import { memo } from "react";
import { StyleSheet } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";
import { size } from "../../constants/theme";
import { useColors } from "../../hooks/useTheme";

/** `color` names a theme colour. */
const IconButton = ({ icon, label, color = "mutedText", isDisabled, onPress }) => (
  <PaperIconButton
    icon={icon}
    iconColor={useColors()[color]}
    accessibilityLabel={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={styles.button}
  />
);

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    margin: 0,
    borderRadius: size.touchTarget / 2,
  },
});

export default memo(IconButton);
