import { View } from "react-native";
import { usePressGuard } from "../../../src/utils/usePressGuard";
import { useIsCovered } from "../hooks/useIsCovered";
import { useWatchClient } from "../hooks/useWatchClient";

/** A `View` that ignores touches after it mounts, `positionKey` changes, or its screen is uncovered. */
const WatchPressGuard = ({ positionKey, durationMs, style, children, ...viewProps }) => {
  const guardProps = usePressGuard({
    scheduler: useWatchClient().scheduler,
    positionKey: `${useIsCovered()}/${positionKey}`,
    durationMs,
    style,
    children,
  });
  return <View {...viewProps} {...guardProps} />;
};

export default WatchPressGuard;
