import { registerRootComponent } from "expo";
import { createRuntime } from "../src/runtime";
import { createDevAdapters } from "./devAdapters";
import DevApp from "./DevApp";
import { createMemoryWatch } from "./watch/memoryWatch";

const adapters = createDevAdapters();
// A debug build has the real bridge, and talks to a real watch.
const watch = adapters.watchBridge ? null : createMemoryWatch(adapters);
const runtime = createRuntime(watch ? { ...adapters, watchBridge: watch.watchBridge } : adapters);
runtime.start();

const Root = () => <DevApp runtime={runtime} watch={watch} />;

registerRootComponent(Root);
