import { randomUUID } from "node:crypto";
import packageJson from "../../package.json";
import { createRuntime } from "../../src/runtime";
import { createEmitter } from "../../src/utils/emitter";
import { createFakeAlertAdapters } from "../fakes/fakeAlertAdapters";
import { createFakeLinks } from "../fakes/fakeLinks";
import { createFakeScheduler } from "../fakes/fakeScheduler";
import { createFakeStorage } from "../fakes/fakeStorage";
import { registerCleanup } from "./cleanup";
import { startNetworkProxy } from "./networkProxy";
import { waitUntil } from "./waitUntil";

/**
 * A phone without a screen: the app's real runtime with fake adapters, on a network of its own.
 * With `member` it is signed in and online. The other options replace adapters.
 */
export const startDevice = async (server, { member, ...adapterOverrides } = {}) => {
  const proxy = await startNetworkProxy(server.port);
  const adapters = {
    serverUrl: proxy.url,
    appVersion: packageJson.version,
    deviceKind: "phone",
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    scheduler: createFakeScheduler(),
    createId: randomUUID,
    logError: jest.fn(),
    network: createEmitter(),
    getTimeSettings: () => ({ locale: "en-US", uses24HourClock: false }),
    exportFile: jest.fn(),
    links: createFakeLinks(),
    ...createFakeAlertAdapters(),
    watchBridge: null,
    ...adapterOverrides,
  };

  const device = {
    ...adapters,
    proxy,
    runtime: createRuntime(adapters),
    getSession: () => device.runtime.client.store.getState().session,
    getState: () => device.getSession().store.getState(),
    findRequest: ({ clientId }) =>
      device.getState().requests.find((request) => request.clientId === clientId),
    waitForStatus: (status) => waitUntil(() => device.getState().connectionStatus === status),
    waitForEmptyOutbox: () => waitUntil(() => device.getState().outboxEntries.length === 0),

    signIn: async (apiMember) => {
      await device.runtime.client.signIn(await apiMember.createSession());
      await device.waitForStatus("online");
    },
    goOffline: () => {
      proxy.setOnline(false);
      return device.waitForStatus("offline");
    },
    goOnline: () => {
      proxy.setOnline(true);
      adapters.network.emit();
      return device.waitForStatus("online");
    },
    replayOutbox: async () => {
      await device.goOnline();
      await device.waitForEmptyOutbox();
    },
    /** Ends the process and starts a new one; only storage survives. `whileStopped` runs in between. */
    restart: async (whileStopped) => {
      await device.runtime.stop();
      await whileStopped?.();
      device.runtime = createRuntime(adapters);
      await device.runtime.start();
    },
  };

  registerCleanup(async () => {
    await device.runtime.stop();
    await proxy.close();
  });
  await device.runtime.start();
  if (member) await device.signIn(member);
  return device;
};
