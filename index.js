import { registerRootComponent } from "expo";
import App from "./App";
import { createPlatformAdapters } from "./src/adapters/platformAdapters";
import { createRuntime } from "./src/runtime";
import { logToConsole } from "./src/utils/logToConsole";

const adapters = createPlatformAdapters({
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
  logError: logToConsole,
});

// Started at module scope, because the background service loads this bundle without any screen.
const runtime = createRuntime(adapters);
runtime.start();

const Root = () => <App runtime={runtime} />;

registerRootComponent(Root);
