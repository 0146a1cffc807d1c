import { Ionicons } from "@react-native-vector-icons/ionicons";
import { memo } from "react";
import { useColors } from "../../hooks/useTheme";

/** Hidden from screen readers, so its control needs a name. `color` is as for `ThemedText`. */
const Icon = ({ name, size = 20, color = "text" }) => (
  // The `key` replaces the element with the glyph, because a page translator may have replaced its text node.
  <Ionicons key={name} name={name} size={size} color={useColors()[color] ?? color} aria-hidden />
);

export default memo(Icon);
