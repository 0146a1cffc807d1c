import { registerRootComponent } from "expo";
import { createWatchAdapters } from "./src/adapters/watchAdapters";
import { createWatchClient } from "./src/client/watchClient";
import WatchApp from "./WatchApp";

const adapters = createWatchAdapters();
const client = createWatchClient(adapters);

const Root = () => <WatchApp client={client} face={adapters.face} />;

registerRootComponent(Root);
