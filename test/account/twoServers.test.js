import { registerCleanup } from "../support/cleanup";
import { startDevice } from "../support/device";
import { setUpRestartableServer, setUpTestServer } from "../support/jestServer";
import { startNetworkProxy } from "../support/networkProxy";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";

const firstServer = setUpTestServer();
const secondServer = setUpRestartableServer();
let firstOffice;
let device;

/** Each test starts offline on the first server, with a cached request and a Pending send. */
beforeEach(async () => {
  firstOffice = await createOffice(firstServer, { name: "First Clinic" });
  await firstOffice.createRequest({ note: "cached" });
  device = await startDevice(firstServer, {
    member: firstOffice.staff,
    canChangeServer: true,
    isHttpAllowed: true,
  });
  await device.goOffline();
  await device.getSession().sendSignal(firstOffice.createDraft({ note: "pending" }));
});

const signInAt = async (serverUrl, member) => {
  await device.runtime.client.signInState.update({ serverUrl });
  await device.signIn(member);
  await device.waitForEmptyOutbox();
};

/** Resolves to the proxy that records the device's calls to `server`. */
const joinServer = async (server, member) => {
  const proxy = await startNetworkProxy(server.port);
  registerCleanup(proxy.close);
  await signInAt(proxy.url, member);
  return proxy;
};

const joinSecondServer = async () =>
  joinServer(secondServer, (await createOffice(secondServer, { name: "Second Clinic" })).staff);

/** Unlike a sign-out, it leaves the outbox on the device. */
const expireFirstSession = async () => {
  await firstOffice.staff.httpClient.post("/sign-out-others");
  device.proxy.setOnline(true);
  device.network.emit();
  await waitUntil(() => device.getSession() === null);
};

const listWrites = ({ calls }) => calls.filter((call) => !call.startsWith("GET "));

test("an unrevoked token goes only to the server that issued it", async () => {
  await device.runtime.client.signOut();
  const secondProxy = await joinSecondServer();

  await device.restart(() => device.proxy.setOnline(true));

  await waitUntil(() => device.proxy.calls.includes("POST /sign-out"));
  expect(listWrites(secondProxy)).toEqual([]);
});

test("a restart resumes the session on its own server, not on the preset one", async () => {
  await expireFirstSession();
  await joinSecondServer();
  device.proxy.calls.length = 0;

  await device.restart();

  await device.waitForStatus("online");
  expect(device.proxy.calls).toEqual([]);
});

test("the first server's cache is not shown on the second", async () => {
  await expireFirstSession();

  await joinSecondServer();

  expect(device.getState()).toMatchObject({ requests: [], directory: { office: { name: "Second Clinic" } } });
});

test("a Pending send does not reach the second server", async () => {
  await expireFirstSession();

  const secondProxy = await joinSecondServer();

  expect(listWrites(secondProxy)).toEqual([]);
});

test("a Pending send does not reach another address that has the same member id", async () => {
  await expireFirstSession();

  const otherProxy = await joinServer(firstServer, firstOffice.staff);

  expect(listWrites(otherProxy)).toEqual([]);
});

test("a Pending send is delivered after a return to the first server", async () => {
  await expireFirstSession();
  await joinSecondServer();

  await signInAt(device.proxy.url, firstOffice.staff);

  expect((await firstOffice.admin.getRequests()).map(({ note }) => note).sort()).toEqual([
    "cached",
    "pending",
  ]);
});
