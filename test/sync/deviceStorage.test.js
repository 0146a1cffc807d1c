import { HOUR_MS, SECOND_MS } from "../../src/constants/durations";
import { createFakeScheduler } from "../fakes/fakeScheduler";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();
let office;
let device;

/** Each test starts offline, with one Pending send. */
beforeEach(async () => {
  office = await createOffice(server);
  device = await startDevice(server, { member: office.staff });
  await device.goOffline();
  await device.getSession().sendSignal(office.createDraft({ note: "pending" }));
});

const getRecordKey = (name) => `roomcue.member.${office.staff.id}.${name}`;

const getMemberKeys = () => [...device.storage.values.keys()].filter((key) => key.includes(office.staff.id));

const getDeliveredNotes = async () => (await office.admin.getRequests()).map(({ note }) => note);

/** Resolves to the sign-out reason. */
const reconnectRevokedSession = () => {
  device.proxy.setOnline(true);
  device.network.emit();
  return waitUntil(() => device.runtime.client.store.getState().signOutReason);
};

const expireSession = async () => {
  await office.staff.httpClient.post("/sign-out-others");
  await reconnectRevokedSession();
};

describe("corrupt storage", () => {
  describe.each(['{"formatVersion":1,"data":{"que', '{"formatVersion":1,"data":{"queue":null}}', ""])(
    "the cache %j",
    (text) => {
      beforeEach(() => device.restart(() => device.storage.values.set(getRecordKey("cache"), text)));

      test("is refetched", async () => {
        await device.goOnline();

        expect(device.getState().directory.rooms).toMatchObject([{ name: "Room 2" }, { name: "Room 4" }]);
      });

      test("leaves the outbox intact", async () => {
        await device.replayOutbox();

        expect(await getDeliveredNotes()).toEqual(["pending"]);
      });
    },
  );

  test("an unreadable outbox is reported", async () => {
    await device.restart(() => device.storage.values.set(getRecordKey("outbox"), "{"));

    expect(device.getState().hasCorruptOutbox).toBe(true);
  });

  test("a cache that is ahead of the server, as after a restored backup, is replaced", async () => {
    await device.replayOutbox();
    const markRequestDone = () => {
      const record = JSON.parse(device.storage.values.get(getRecordKey("cache")));
      Object.assign(record.data.queue.requests[0], { status: "done", version: 9000 });
      device.storage.values.set(getRecordKey("cache"), JSON.stringify(record));
    };

    await device.restart(markRequestDone);
    await device.waitForStatus("online");

    expect(device.getState().requests).toMatchObject([{ status: "waiting" }]);
  });
});

describe("full storage", () => {
  beforeEach(async () => {
    device.storage.isFull = true;
    await device.getSession().sendSignal(office.createDraft({ signal: "Urgent", note: "unsaved" }));
  });

  test("is reported", () => {
    expect(device.getState().hasUnsavedData).toBe(true);
  });

  test("does not stop the delivery", async () => {
    await device.replayOutbox();

    expect(await getDeliveredNotes()).toEqual(["unsaved", "pending"]);
  });

  test("is written to again automatically once there is space", async () => {
    device.storage.isFull = false;
    device.scheduler.advanceTime(10 * SECOND_MS);
    await waitUntil(() => !device.getState().hasUnsavedData);

    await device.restart();

    expect(device.getState().outboxEntries).toHaveLength(2);
  });
});

describe("signing out", () => {
  test("removes the member's records", async () => {
    await device.runtime.client.signOut();

    expect(getMemberKeys()).toEqual([]);
  });

  test.each(["storage", "secureStorage"])(
    "ends the session although %s cannot remove items",
    async (name) => {
      jest.spyOn(device[name], "removeItem").mockRejectedValue(new Error("SQLITE_IOERR: disk I/O error"));

      await device.runtime.client.signOut();

      expect(device.getSession()).toBeNull();
    },
  );

  test("revokes the session once the device is online, even after a restart", async () => {
    const { httpClient } = device.getSession();
    await device.runtime.client.signOut();

    await device.restart(() => device.proxy.setOnline(true));

    const getErrorCode = () =>
      httpClient.get("/office").then(
        () => null,
        ({ code }) => code,
      );
    expect(await waitUntil(getErrorCode)).toBe("session_expired");
  });
});

describe("an expired session", () => {
  beforeEach(expireSession);

  test("keeps the outbox for the same member's next sign-in", async () => {
    await device.signIn(office.staff);

    await device.replayOutbox();

    expect(await getDeliveredNotes()).toEqual(["pending"]);
  });

  test("does not replay the outbox for another member", async () => {
    await device.signIn(office.providerC);

    await device.replayOutbox();

    expect(await getDeliveredNotes()).toEqual([]);
  });
});

test("a send that outlasts its session does not expire on a device whose clock is a day ahead", async () => {
  const scheduler = createFakeScheduler({ clockErrorMs: 24 * HOUR_MS });
  device = await startDevice(server, { member: office.staff, scheduler });
  await device.goOffline();
  await device.getSession().sendSignal(office.createDraft());
  await expireSession();

  await device.signIn(office.staff);
  await device.waitForEmptyOutbox();

  expect(await office.admin.getRequests()).toMatchObject([{ status: "waiting" }]);
});

test("deactivation removes the member's records", async () => {
  await office.admin.httpClient.patch(`/members/${office.staff.id}`, { active: false });

  expect(await reconnectRevokedSession()).toBe("member_deactivated");
  expect(getMemberKeys()).toEqual([]);
});
