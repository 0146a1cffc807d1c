// The app with stand-ins for a phone's adapters, so that a browser shows the Android-only screens.
// A browser test drives the stand-ins through `window.phone`.
import { registerRootComponent } from "expo";
import App from "../../../App";
import { createMemoryWatch } from "../../../dev/watch/memoryWatch";
import { createPlatformAdapters } from "../../../src/adapters/platformAdapters";
import { createRuntime } from "../../../src/runtime";
import { createEmitter } from "../../../src/utils/emitter";
import { logToConsole } from "../../../src/utils/logToConsole";
import { createFakeNotifier, createFakeRestrictions } from "../../fakes/fakeAlertAdapters";

const adapters = createPlatformAdapters({ logError: logToConsole });
const alertRestrictions = createFakeRestrictions();
const watch = createMemoryWatch({ ...adapters, areNotificationsEnabled: false });
const linkEvents = createEmitter();
window.phone = { alertRestrictions, linkEvents, watch };

const runtime = createRuntime({
  ...adapters,
  deviceKind: "phone",
  canChangeServer: true,
  isHttpAllowed: true,
  notifier: createFakeNotifier(),
  notificationResponses: createEmitter(),
  alertRestrictions,
  links: { ...adapters.links, subscribe: linkEvents.subscribe },
  page: null,
  webExport: null,
  watchBridge: watch.watchBridge,
});
runtime.start();

const Root = () => <App runtime={runtime} />;

registerRootComponent(Root);
