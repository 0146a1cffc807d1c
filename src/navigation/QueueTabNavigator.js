import { useShortcutKeys } from "../hooks/useKeyboard";
import ReceivedScreen from "../screens/queue/ReceivedScreen";
import SentScreen from "../screens/queue/SentScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import TabNavigator from "./TabNavigator";

const SCREENS = { Received: () => ReceivedScreen, Sent: () => SentScreen, Settings: () => SettingsScreen };

export const QUEUE_TAB_NAMES = Object.keys(SCREENS);

const SEND_SHORTCUT_KEY = "s";

const QueueTabNavigator = ({ navigation }) => {
  useShortcutKeys((keyName) => {
    if (keyName.toLowerCase() === SEND_SHORTCUT_KEY) navigation.navigate("Send");
  });
  return <TabNavigator screens={SCREENS} />;
};

export default QueueTabNavigator;
