import { StyleSheet, View } from "react-native";
import { radius } from "../../constants/theme";
import { createStylesHook } from "../../hooks/useTheme";

/** A raised surface. Without `isPadded` its children reach the edges, as list rows do. */
const Panel = ({ isPadded, style, ...viewProps }) => {
  const styles = useStyles();
  return <View style={[styles.panel, isPadded && styles.padded, style]} {...viewProps} />;
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    panel: {
      overflow: "hidden",
      borderRadius: radius.card,
      backgroundColor: colors.surface,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    padded: { gap: 12, padding: 16 },
  }),
);

export default Panel;
