import { registerRootComponent } from "expo";
import { createRuntime } from "../src/runtime";
import { createDevAdapters } from "./devAdapters";
import DevApp from "./DevApp";

const runtime = createRuntime(createDevAdapters());
runtime.start();

const Root = () => <DevApp runtime={runtime} />;

registerRootComponent(Root);
