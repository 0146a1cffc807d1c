import { View } from "react-native";
import { usePositionKey } from "../../hooks/usePositionKey";
import { useRuntime } from "../../hooks/useRuntime";
import { usePressGuard } from "../../utils/usePressGuard";

/**
 * A `View` that is dimmed and ignores touches for `durationMs` after it mounts, after `positionKey` changes,
 * after a dialog closes, and after its screen gains the focus or shifts under a banner.
 */
const PressGuard = ({ positionKey, durationMs, style, children, ...viewProps }) => {
  const { scheduler } = useRuntime().adapters;
  const guardProps = usePressGuard({
    scheduler,
    positionKey: usePositionKey(positionKey),
    durationMs,
    style,
    children,
  });
  return <View {...viewProps} {...guardProps} />;
};

export default PressGuard;
