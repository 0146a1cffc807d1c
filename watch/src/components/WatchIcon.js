import { Ionicons } from "@react-native-vector-icons/ionicons";
import { watchColors } from "../../../src/constants/watchTheme";

/** Hidden from screen readers. Its fixed width keeps the layout stable while the font loads. */
const WatchIcon = ({ name, size, color, style }) => (
  <Ionicons
    aria-hidden
    name={name}
    size={size}
    color={watchColors[color] ?? color}
    style={[{ width: size }, style]}
  />
);

export default WatchIcon;
