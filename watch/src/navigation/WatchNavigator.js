import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { watchColors } from "../../../src/constants/watchTheme";
import { useBackGesture } from "../hooks/useBackGesture";
import { useWatchClient, useWatchState } from "../hooks/useWatchClient";
import ConnectionScreen from "../screens/ConnectionScreen";
import NoticeScreen from "../screens/NoticeScreen";
import SendAgainScreen from "../screens/SendAgainScreen";
import WatchReceivedScreen from "../screens/WatchReceivedScreen";
import WatchRequestScreen from "../screens/WatchRequestScreen";
import ScreenTransition from "./ScreenTransition";

const RECEIVED_ROUTE = { name: "received" };
const SEND_ROUTE = { name: "send" };

/** Shows one screen: the oldest notice, else the connection's state, else the chosen route. */
const WatchNavigator = () => {
  const { device, dismissNotice } = useWatchClient();
  const status = useWatchState((state) => state.status);
  const queue = useWatchState((state) => state.queue);
  const notice = useWatchState((state) => state.notices[0]);
  const [route, setRoute] = useState(RECEIVED_ROUTE);
  const openRow = queue?.rows.find(({ clientId }) => clientId === route.clientId);

  // A request that ends closes its screen, and the app always reopens on Received.
  const isRouteStale = route === SEND_ROUTE ? !queue : route !== RECEIVED_ROUTE && !openRow;
  if (isRouteStale) setRoute(RECEIVED_ROUTE);

  const goBack = useCallback(() => {
    if (notice) dismissNotice(notice);
    else if (route === RECEIVED_ROUTE) device.exitApp();
    else setRoute(RECEIVED_ROUTE);
  }, [device, dismissNotice, notice, route]);
  const gestureProps = useBackGesture(goBack);

  const renderScreen = () => {
    if (notice) return <NoticeScreen key={notice.message.clientId} notice={notice} />;
    if (!queue) return <ConnectionScreen key="connection" status={status} />;
    if (route === SEND_ROUTE) return <SendAgainScreen key="send" queue={queue} />;
    if (openRow) return <WatchRequestScreen key="request" queue={queue} row={openRow} />;
    return (
      <WatchReceivedScreen
        key="received"
        queue={queue}
        onOpenRequest={({ clientId }) => setRoute({ name: "request", clientId })}
        onOpenSend={() => setRoute(SEND_ROUTE)}
      />
    );
  };
  const screen = renderScreen();

  return (
    <View style={styles.face} {...gestureProps}>
      <ScreenTransition key={screen.key}>{screen}</ScreenTransition>
    </View>
  );
};

const styles = StyleSheet.create({
  face: { flex: 1, overflow: "hidden", userSelect: "none", backgroundColor: watchColors.background },
});

export default WatchNavigator;
