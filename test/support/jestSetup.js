import { format } from "node:util";
import memoizeOne from "memoize-one";
import ReactNative, { NativeModules, ReactNativeVersion } from "react-native";
import { runCleanups } from "./cleanup";

// The preset's mock reports version 1000, and libraries choose their code path by it.
const platformConstants = {
  ...NativeModules.PlatformConstants.getConstants(),
  reactNativeVersion: ReactNativeVersion,
};
NativeModules.PlatformConstants.getConstants = () => platformConstants;

// Each export of React Native is a getter that calls `require`, which is slow in Jest.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(ReactNative))) {
  if (get) Object.defineProperty(ReactNative, name, { get: memoizeOne(get) });
}

// The preset's mock records every call, and React makes several for each component.
performance.now = Date.now;

// React's development build captures a stack trace for each element, and Jest raises the limit to 100 frames.
// With 5, jest-expo no longer finds a native module's mock, which it locates through the stack trace.
Error.stackTraceLimit = 10;

if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

const consoleMessages = [];

for (const method of ["warn", "error"]) {
  console[method] = (...values) => consoleMessages.push(format(...values));
}

afterEach(async () => {
  await runCleanups();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`The test printed warnings:\n${messages.join("\n")}`);
});
