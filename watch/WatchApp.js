import { useEffect, useMemo } from "react";
import { AppState } from "react-native";
import ClockProvider from "./src/components/ClockProvider";
import { WatchContext } from "./src/hooks/useWatchClient";
import WatchNavigator from "./src/navigation/WatchNavigator";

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
        <WatchNavigator />
      </ClockProvider>
    </WatchContext>
  );
};

export default WatchApp;
