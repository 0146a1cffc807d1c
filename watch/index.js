import { registerRootComponent } from "expo";
import { AppState } from "react-native";
import { getAndroidTimeSettings } from "../src/utils/androidTimeSettings";
import { logToConsole } from "../src/utils/logToConsole";
import { setTimeSettings } from "../src/utils/time";
import { createWatchAdapters } from "./src/adapters/watchAdapters";
import { createWatchClient } from "./src/client/watchClient";
import WatchApp from "./WatchApp";

const applyTimeSettings = () => setTimeSettings(getAndroidTimeSettings());

applyTimeSettings();
AppState.addEventListener("change", applyTimeSettings);

const adapters = createWatchAdapters({ logError: logToConsole });
const client = createWatchClient(adapters);

const Root = () => <WatchApp client={client} face={adapters.face} />;

registerRootComponent(Root);
