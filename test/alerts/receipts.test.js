import { randomUUID } from "node:crypto";
import { setImmediate as flushPromises } from "node:timers/promises";
import { HOUR_MS } from "../../src/constants/durations";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { waitUntil } from "../support/waitUntil";
import { recordReceipts, startLockedPhone, waitForRequestVersion } from "./deviceHelpers";

const server = setUpTestServer();
let office, phone, receiveRequest;

beforeEach(async () => {
  ({ office, phone, receiveRequest } = await startLockedPhone(server));
});

/** Resolves to the server's copy of `request` when it has a receipt. */
const waitForReceipt = (request) =>
  waitUntil(async () => {
    const storedRequest = await office.staff.getRequest(request);
    return storedRequest.receipts.length > 0 && storedRequest;
  });

describe("a locked phone", () => {
  let listReceipts;

  beforeEach(() => {
    listReceipts = recordReceipts(phone);
  });

  test("that has sounded confirms once, as attended", async () => {
    const request = await receiveRequest();

    await waitForRequestVersion(phone, await waitForReceipt(request));

    expect(listReceipts()).toEqual(["attended"]);
  });

  test("confirms again after a teammate has returned the request", async () => {
    const request = await waitForReceipt(await receiveRequest({ target: office.groupTarget }));
    await office.providerC.postTransition(request, "ack");

    await waitForRequestVersion(phone, await office.providerC.postTransition(request, "release"));

    expect(listReceipts()).toEqual(["attended", "attended"]);
  });

  test("confirms again for a new target that includes its member", async () => {
    const request = await waitForReceipt(await receiveRequest());
    const handover = { clientId: randomUUID(), action: "reassign", ...office.groupTarget };

    await office.staff.httpClient.post(`/requests/${request.id}/transition`, handover);

    await waitForReceipt(request);
    expect(listReceipts()).toEqual(["attended", "attended"]);
  });

  test("sends a receipt that failed when it reconnects", async () => {
    const { post } = phone.notifier;
    jest.spyOn(phone.notifier, "post").mockImplementationOnce((...postArguments) => {
      phone.proxy.setOnline(false);
      return post(...postArguments);
    });
    const request = await receiveRequest();
    await phone.waitForStatus("offline");

    await phone.goOnline();

    const { receipts } = await waitForReceipt(request);
    expect(receipts).toMatchObject([{ memberId: office.providerB.id, deliveryKind: "attended" }]);
  });

  // No event reports these changes while the phone is locked.
  test.each(["ringerSilent", "channelSilenced", "doNotDisturb", "permissionDenied"])(
    "with the restriction %s does not confirm",
    async (name) => {
      phone.alertRestrictions.names = [name];

      await receiveRequest();

      expect(listReceipts()).toEqual([]);
    },
  );

  test("does not confirm a silenced alert when its ringer is switched on later", async () => {
    phone.alertRestrictions.names = ["ringerSilent"];
    await receiveRequest();

    phone.alertRestrictions.setNames([]);
    await receiveRequest({ target: office.providerC.target });

    expect(listReceipts()).toEqual([]);
  });

  test.each([
    ["Urgent", []],
    ["Patient seated", ["attended"]],
  ])("whose urgent channel is silenced gives %s the receipts %j", async (signal, expectedReceipts) => {
    phone.alertRestrictions.urgentNames = ["channelSilenced"];

    await receiveRequest({ signal });

    expect(listReceipts()).toEqual(expectedReceipts);
  });

  test("with sound and vibration off does not confirm, although it was in use a moment ago", async () => {
    await phone.getSession().updateDevicePrefs({ sound: false, vibration: "off" });
    phone.appVisibility.setForeground(true);
    phone.appVisibility.setForeground(false);

    await receiveRequest();

    expect(listReceipts()).toEqual([]);
  });

  test("with notifications off confirms when the app comes to the foreground", async () => {
    await phone.getSession().updateDevicePrefs({ notify: false });
    await receiveRequest();
    const receiptsWhileLocked = listReceipts();

    phone.appVisibility.setForeground(true);
    await flushPromises();

    expect([receiptsWhileLocked, listReceipts()]).toEqual([[], ["attended"]]);
  });
});

describe("a phone in use", () => {
  beforeEach(() => phone.appVisibility.setForeground(true));

  test("does not confirm when its member has just gone off duty", async () => {
    const listReceipts = recordReceipts(phone);
    const offDutyUntil = new Date(phone.getSession().getServerTime() + HOUR_MS).toISOString();
    await phone.getSession().updateAvailability({ offDutyUntil });

    await receiveRequest();

    expect(listReceipts()).toEqual([]);
  });

  test("does not confirm a group request that its member has returned", async () => {
    const request = await waitForReceipt(await receiveRequest({ target: office.groupTarget }));
    await office.providerB.postTransition(request, "ack");
    const listReceipts = recordReceipts(phone);

    await waitForRequestVersion(phone, await office.providerB.postTransition(request, "release"));

    expect(listReceipts()).toEqual([]);
  });
});

describe("a computer", () => {
  let computer;
  let listReceipts;

  beforeEach(async () => {
    computer = await startDevice(server, { member: office.providerC, deviceKind: "desktop" });
    computer.scheduler.pauseTime();
    listReceipts = recordReceipts(computer);
  });

  const receiveOnComputer = async () => {
    const request = await office.createRequest({ target: office.providerC.target });
    // The advanced time can have closed the socket by its heartbeat timeout.
    await computer.getSession().refresh();
    return waitForRequestVersion(computer, request);
  };

  test.each([
    [59999, "attended"],
    [60000, "unattended"],
  ])("that was last used %i ms ago confirms as %s", async (idleMs, expectedKind) => {
    computer.runtime.deviceAlerts.recordUse();
    computer.scheduler.advanceTime(idleMs);

    await receiveOnComputer();

    expect(listReceipts()).toEqual([expectedKind]);
  });

  test("replaces its unattended receipt when it is used", async () => {
    await waitForRequestVersion(computer, await waitForReceipt(await receiveOnComputer()));

    computer.runtime.deviceAlerts.recordUse();

    await waitUntil(() => listReceipts().length === 2);
    expect(listReceipts()).toEqual(["unattended", "attended"]);
  });
});
