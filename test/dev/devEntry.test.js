import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { androidSystem } from "../fakes/fakeExpoNotifications";
import { registerCleanup } from "../support/cleanup";
import { renderScreens } from "../support/renderApp";
import { findFreePort, startServerProcess } from "../support/serverProcess";
import { createDatabase } from "../support/testDatabases";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("expo-notifications", () => jest.requireActual("../fakes/fakeExpoNotifications"));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-secure-store", () => {
  const { getItem, setItem, removeItem } = jest.requireActual("../fakes/fakeStorage").createFakeStorage();
  return { getItemAsync: getItem, setItemAsync: setItem, deleteItemAsync: removeItem };
});

const startDevServer = async () => {
  const environment = { DATABASE_URL: await createDatabase() };
  const port = await findFreePort();
  registerCleanup(
    await startServerProcess("python", ["-m", "dev", "--host", "127.0.0.1"], { port, environment }),
  );
  return port;
};

test("on Android a test login reaches the seeded queue on the host that Expo names", async () => {
  androidSystem.reset();
  Constants.expoConfig.hostUri = "127.0.0.1:8081";
  process.env.EXPO_PUBLIC_DEV_SERVER_PORT = String(await startDevServer());
  jest.requireActual("../../dev/index");
  const [[renderRoot]] = registerRootComponent.mock.calls;
  const root = renderRoot();
  registerCleanup(root.props.runtime.stop);
  const [screen] = renderScreens([root]);

  await screen.press("Dr. Okafor", "radio");

  expect(await screen.findByRole("tab", { name: /^Received, \d waiting/ })).toBeOnTheScreen();
});
