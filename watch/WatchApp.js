import { useEffect, useMemo } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { AppState } from "react-native";
import ClockProvider from "./src/components/ClockProvider";
import { WatchContext } from "./src/hooks/useWatchClient";
import WatchNavigator from "./src/navigation/WatchNavigator";
import WatchErrorScreen from "./src/screens/WatchErrorScreen";

/** `face` is the screen's `size` in dp and whether it `isRound`. */
const WatchApp = ({ client, face }) => {
  useEffect(() => {
    const applyAppState = (appState) => (appState === "background" ? client.stop() : client.start());
    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener("change", applyAppState);
    return () => {
      subscription.remove();
      client.stop();
    };
  }, [client]);

  return (
    <WatchContext value={useMemo(() => ({ client, face }), [client, face])}>
      <ClockProvider>
        <ErrorBoundary
          FallbackComponent={WatchErrorScreen}
          onError={(error) => client.logError(error, "Rendering the watch app failed")}
        >
          <WatchNavigator />
        </ErrorBoundary>
      </ClockProvider>
    </WatchContext>
  );
};

export default WatchApp;
