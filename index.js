import { registerRootComponent } from "expo";
import App from "./App";
import { createPlatformAdapters } from "./src/adapters/platformAdapters";
import { createRuntime } from "./src/runtime";

// Started at module scope, because the background service loads this bundle without any screen.
const runtime = createRuntime(createPlatformAdapters({ serverUrl: process.env.EXPO_PUBLIC_SERVER_URL }));
runtime.start();

const Root = () => <App runtime={runtime} />;

registerRootComponent(Root);
