import { Ionicons } from "@react-native-vector-icons/ionicons";
import { useColors } from "../../hooks/useTheme";

/** Decorative: the control around it carries the name. `color` is as for `ThemedText`. */
const Icon = ({ name, size = 20, color = "text" }) => (
  <Ionicons name={name} size={size} color={useColors()[color] ?? color} aria-hidden />
);

export default Icon;
