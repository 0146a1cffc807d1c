import { SECOND_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { advanceTimeInSteps, startPhoneAndWatch, startDevicesWithRequest } from "../support/watch";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

describe("snapshots", () => {
  test("a lost snapshot is replaced within 10 seconds", async () => {
    const { watch, advanceTime } = await startPhoneAndWatch(server, { member: office.providerB });
    const lostSnapshot = watch.holdNextMessage("snapshot");
    await office.createRequest();
    await lostSnapshot;

    await advanceTimeInSteps(advanceTime, 10 * SECOND_MS);

    expect(watch.getRows()).toHaveLength(1);
  });

  test.each([
    ["the same process", async () => {}],
    ["before a phone restart", (phone) => phone.restart()],
  ])("an older snapshot of %s does not replace a newer one", async (_, interrupt) => {
    const { phone, watch } = await startPhoneAndWatch(server, { member: office.providerB });
    // Raises the versions above any that a new process reaches in this test.
    for (let count = 0; count < 30; count += 1) await watch.client.reconnect();
    const heldSnapshot = watch.holdNextMessage("snapshot");
    await office.createRequest();
    const { deliver } = await heldSnapshot;
    await interrupt(phone);
    await watch.waitForRow(await office.createRequest({ roomId: office.otherRoom.id }));

    deliver();

    expect(watch.getRows().map(({ roomName }) => roomName)).toEqual(["Room 2", "Room 4"]);
  });

  test("a malformed snapshot leaves the queue as it is", async () => {
    const { watch } = await startDevicesWithRequest(server, office);
    const snapshot = watch.messages.findLast(({ type }) => type === "snapshot");

    await watch.watchBridge.sendMessage(JSON.stringify({ ...snapshot, version: 999, queue: { rows: [{}] } }));

    expect(watch.getRows().map(({ roomName }) => roomName)).toEqual(["Room 2"]);
  });

  test("of 60 open requests the watch gets the first in queue order and a count of the rest", async () => {
    for (let count = 0; count < 59; count += 1) await office.createRequest();
    const { watch } = await startDevicesWithRequest(server, office, { signal: "Urgent" });

    const { queue } = watch.getState();

    expect(queue.rows).toHaveLength(50);
    expect(queue.rows[0].signalLabel).toBe("Urgent");
    expect(queue).toMatchObject({ omittedCount: 10, waitingCount: 60 });
  });

  test("the size limit counts UTF-8 bytes", async () => {
    const name = "🦷".repeat(60);
    const { httpClient } = office.admin;
    const signal = await httpClient.post("/signals", { label: name, colour: "#6A35B8", urgency: 2 });
    await httpClient.patch(`/rooms/${office.room.id}`, { name, locationHint: name });
    await httpClient.patch(`/groups/${office.group.id}`, { name });
    await httpClient.patch(`/members/${office.staff.id}`, { displayName: name });
    const fields = { signalTypeId: signal.id, target: office.groupTarget, note: "🦷".repeat(140) };
    for (let count = 0; count < 50; count += 1) await office.createRequest(fields);

    const { watch } = await startPhoneAndWatch(server, { member: office.providerB });

    const byteCounts = watch.messages.map((message) => Buffer.byteLength(JSON.stringify(message)));
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(90000);
    expect(watch.getState().queue).toMatchObject({ waitingCount: 50, omittedCount: 16 });
  });
});
