import { useCallback, useState } from "react";
import WatchFace from "../components/WatchFace";
import { useWatchClient, useWatchState } from "../hooks/useWatchClient";
import ConnectionScreen from "../screens/ConnectionScreen";
import ResultScreen from "../screens/ResultScreen";
import SendAgainScreen from "../screens/SendAgainScreen";
import WatchReceivedScreen from "../screens/WatchReceivedScreen";
import WatchRequestScreen from "../screens/WatchRequestScreen";
import WatchStatusScreen from "../screens/WatchStatusScreen";
import ScreenLayer from "./ScreenLayer";

/**
 * Stacks up to three screens: Received or the connection's state, the screen of `route`, and the oldest
 * result. A covered screen stays mounted, so that it keeps its scroll offset.
 */
const WatchNavigator = () => {
  const { device, dismissResult } = useWatchClient();
  const status = useWatchState((state) => state.status);
  const queue = useWatchState((state) => state.queue);
  const result = useWatchState((state) => state.results[0]);
  const [route, setRoute] = useState(null);

  const goBack = useCallback(() => {
    if (result) dismissResult(result);
    else if (route) setRoute(null);
    else device.exitApp();
  }, [device, dismissResult, result, route]);

  const renderRoute = () => {
    if (!route || !queue) return null;
    if (route.name === "send") return <SendAgainScreen queue={queue} />;
    if (route.name === "status") {
      return <WatchStatusScreen availability={queue.availability} onClose={() => setRoute(null)} />;
    }
    const row = queue.rows.find(({ clientId }) => clientId === route.clientId);
    return row ? <WatchRequestScreen queue={queue} row={row} /> : null;
  };
  const routeScreen = renderRoute();

  // The route ends with its request or with the queue, so the app always resumes on Received.
  if (route && !routeScreen) setRoute(null);

  return (
    <WatchFace onBack={goBack}>
      <ScreenLayer key={queue ? "received" : "connection"} isCovered={Boolean(routeScreen || result)}>
        {queue ? (
          <WatchReceivedScreen queue={queue} navigateTo={setRoute} />
        ) : (
          <ConnectionScreen status={status} />
        )}
      </ScreenLayer>
      {routeScreen && <ScreenLayer isCovered={Boolean(result)}>{routeScreen}</ScreenLayer>}
      {result && (
        <ScreenLayer key={result.clientId}>
          <ResultScreen result={result} />
        </ScreenLayer>
      )}
    </WatchFace>
  );
};

export default WatchNavigator;
