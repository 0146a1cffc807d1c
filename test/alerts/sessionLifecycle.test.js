import { setImmediate as flushPromises } from "node:timers/promises";
import { revokeOtherSessions } from "../../src/services/sessionService";
import { setUpTestServer } from "../support/jestServer";
import { waitUntil } from "../support/waitUntil";
import { findNotification, startLockedPhone } from "./deviceHelpers";

const server = setUpTestServer();
let office, phone, receiveRequest;

beforeEach(async () => {
  ({ office, phone, receiveRequest } = await startLockedPhone(server));
});

const waitForSignOut = async () => {
  await waitUntil(() => phone.getSession() === null);
  await flushPromises();
};

describe.each([
  ["a sign-out", () => phone.runtime.client.signOut()],
  [
    "a deactivation",
    () => office.admin.httpClient.patch(`/members/${office.providerB.id}`, { active: false }),
  ],
])("%s", (_, endSession) => {
  beforeEach(async () => {
    await receiveRequest();
    await endSession();
    await waitForSignOut();
  });

  test("clears the notifications", () => {
    expect(phone.notifier.listVisible()).toEqual([]);
  });

  test("stops the background service", () => {
    expect(phone.backgroundService.statusText).toBeNull();
  });
});

describe("a session that was ended on another device", () => {
  const revokeSession = async () => {
    await revokeOtherSessions(office.providerB.httpClient);
    phone.proxy.setOnline(true);
    phone.network.emit();
    await waitForSignOut();
  };

  test("replaces its notifications with Not receiving signals", async () => {
    await receiveRequest();

    await revokeSession();

    expect(phone.notifier.listVisible()).toMatchObject([
      {
        title: "Not receiving signals",
        body: "You were signed out. Open Roomcue to sign in.",
        isAudible: true,
      },
    ]);
  });

  test("starts the window's title with Signed out", async () => {
    await revokeSession();

    expect(phone.setWindowTitle).toHaveBeenLastCalledWith("Signed out · Roomcue");
  });

  test("reports that a Pending send needs a sign-in", async () => {
    await phone.goOffline();
    await phone.getSession().sendSignal(office.createDraft({ target: office.providerC.target }));

    await revokeSession();

    expect(findNotification(phone, "pending")).toMatchObject({
      title: "Not sent yet: Patient seated · Room 2",
      body: "You were signed out. Sign in to send.",
    });
  });

  test("posts nothing when notifications are off", async () => {
    await phone.getSession().updateDevicePrefs({ notify: false });

    await revokeSession();

    expect(phone.notifier.posts).toEqual([]);
  });

  test("keeps its notification through a start in the background", async () => {
    await revokeSession();

    await phone.restart();

    expect(phone.notifier.listVisible()).toMatchObject([{ title: "Not receiving signals" }]);
  });

  test("loses its notification at the next sign-in", async () => {
    await revokeSession();

    await phone.signIn(office.providerB);

    expect(phone.notifier.listVisible()).toEqual([]);
  });
});

describe("the next member on a shared phone", () => {
  test("sees no notification of the previous member", async () => {
    await receiveRequest();

    await phone.signIn(office.providerC);
    await receiveRequest();

    expect(phone.notifier.listVisible()).toEqual([]);
  });

  test("is alerted although clearing the notifications failed", async () => {
    jest.spyOn(phone.notifier, "dismissAll").mockRejectedValueOnce(new Error("Binder transaction failed"));

    await phone.signIn(office.providerC);
    await receiveRequest({ target: office.providerC.target });

    expect(phone.notifier.countSounds()).toBe(1);
  });
});

describe("the background service", () => {
  test("reads Reconnecting without a socket", async () => {
    phone.proxy.setWebSocketsAllowed(false);
    await phone.waitForStatus("polling");

    expect(phone.backgroundService.statusText).toBe("Reconnecting. Signals may be late");
  });

  test("reads Offline without a network", async () => {
    await phone.goOffline();

    expect(phone.backgroundService.statusText).toBe("Offline. Signals can’t reach you");
  });

  test("runs for the watch alone", async () => {
    await phone.getSession().updateDevicePrefs({ notify: false });

    expect(phone.backgroundService.statusText).toBe("Connected and ready for signals");
  });

  test("stops when the phone and the watch both have notifications off", async () => {
    await phone.getSession().updateDevicePrefs({ notify: false });
    await phone.getSession().updateWatchPrefs({ notify: false });

    expect(phone.backgroundService.statusText).toBeNull();
  });

  test("starts in the foreground, after Android rejected a start from the background", () => {
    phone.backgroundService.statusText = null;

    phone.appVisibility.setForeground(true);

    expect(phone.backgroundService.statusText).toBe("Connected and ready for signals");
  });
});
