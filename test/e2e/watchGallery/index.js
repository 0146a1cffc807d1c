// One watch app on four faces, fed by the fake phone. A browser test drives it through `window.gallery`.
import { registerRootComponent } from "expo";
import { StyleSheet, View } from "react-native";
import { createMemoryWatch } from "../../../dev/watch/memoryWatch";
import WatchFrame from "../../../dev/watch/WatchFrame";
import { PRESS_GUARD_MS } from "../../../src/utils/pressGuard";
import { timerScheduler } from "../../../src/utils/timerScheduler";
import { createFakePhone } from "../../fakes/fakePhone";

const FACES = {
  "Round 227": { size: 227, isRound: true },
  "Round 192": { size: 192, isRound: true },
  "Square 227": { size: 227, isRound: false },
  "Square 192": { size: 192, isRound: false },
};

// Only press guards end by themselves. Other timers wait for `runTasks`, so each state stays for its screenshot.
const tasks = new Set();
const scheduler = {
  getTime: () => Date.now(),
  schedule: (callback, delayMs) => {
    if (delayMs <= PRESS_GUARD_MS) return timerScheduler.schedule(callback, delayMs);
    tasks.add(callback);
    return () => tasks.delete(callback);
  },
};
const runTasks = () => [...tasks].forEach((task) => tasks.delete(task) && task());

// Several states follow from an error, and a browser test fails on `console.error`.
const logError = (error, message) => console.info(message, error);

const watch = createMemoryWatch({ scheduler, createId: () => crypto.randomUUID(), logError });
window.gallery = { watch, phone: createFakePhone(watch.watchBridge), runTasks };

const Gallery = () => (
  <View style={styles.gallery}>
    {Object.entries(FACES).map(([label, face]) => (
      <WatchFrame key={label} client={watch.client} face={face} label={label} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  gallery: { flex: 1, flexDirection: "row", justifyContent: "space-evenly" },
});

registerRootComponent(Gallery);
