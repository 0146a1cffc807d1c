import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { getReceivedRequests } from "../../src/domain/requestRules";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { startStubServer } from "../support/stubServer";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();
let office;
let device;
let request;

/** Each test starts on Provider B's phone, whose time is paused, with one Waiting request for the group. */
beforeEach(async () => {
  office = await createOffice(server);
  request = await office.createRequest({ target: office.groupTarget });
  device = await startDevice(server, { member: office.providerB });
  device.scheduler.pauseTime();
});

const transitionRequest = (action, options) =>
  device.getSession().transitionRequest(request.clientId, action, options);

const advanceBothClocks = async (durationMs) => {
  device.scheduler.advanceTime(durationMs);
  await server.advanceClock(durationMs);
};

const getLastResult = () => device.getState().outboxResults.at(-1);

test("the result of an action that the server accepts is accepted", async () => {
  const clientId = await transitionRequest("ack");

  expect(await device.getSession().waitForResult(clientId)).toBe("accepted");
});

describe.each([
  ["never responds", () => {}],
  ["responds with status 500", (_, response) => response.writeHead(500).end()],
])("when the server %s", (_, handleRequest) => {
  let clientId;

  beforeEach(async () => {
    device.proxy.setTargetPort(await startStubServer(handleRequest));
    clientId = await transitionRequest("done");
  });

  test("an action is not Pending before 2 seconds", () => {
    device.scheduler.advanceTime(2 * SECOND_MS - 1);

    expect(device.findRequest(request).isPending).toBe(false);
  });

  test("an action is Pending after 2 seconds", async () => {
    device.scheduler.advanceTime(2 * SECOND_MS);

    expect(await device.getSession().waitForResult(clientId)).toBe("pending");
  });
});

describe("offline", () => {
  beforeEach(() => device.goOffline());

  test("an action is Pending at once", async () => {
    await transitionRequest("ack");

    expect(device.findRequest(request).isPending).toBe(true);
  });

  test.each([
    ["done", () => ({})],
    ["reassign", () => ({ payload: office.providerC.target })],
  ])("a request stays in Received while its %s is unconfirmed", async (action, getOptions) => {
    await transitionRequest(action, getOptions());

    expect(getReceivedRequests(device.getState().openRequests, office.providerB.id)).toHaveLength(1);
  });

  test("an answer is dated from its tap", async () => {
    await advanceBothClocks(4 * MINUTE_MS);
    await transitionRequest("ack");
    await advanceBothClocks(65 * MINUTE_MS);

    await device.replayOutbox();

    const { createdAt, acknowledgedAt } = await office.staff.getRequest(request);
    expect(Math.round((Date.parse(acknowledgedAt) - Date.parse(createdAt)) / MINUTE_MS)).toBe(4);
  });

  test("a send that is cancelled while Pending alerts nobody", async () => {
    const draft = office.createDraft({ signal: "Urgent", target: office.admin.target });
    const post = jest.spyOn(device.getSession().httpClient, "post");
    const clientId = await device.getSession().sendSignal(draft);
    const firstAttempt = await waitUntil(() => post.mock.results[0]);
    await Promise.allSettled([firstAttempt.value]);
    await device.getSession().transitionRequest(clientId, "cancel");

    await device.replayOutbox();

    expect(device.findRequest({ clientId })).toMatchObject({ status: "cancelled", recipientIds: [] });
    expect((await server.getPushes()).filter(({ memberId }) => memberId === office.admin.id)).toEqual([]);
  });

  test("a Busy that is older than Off duty on another device is rejected", async () => {
    await device.getSession().updateAvailability({ available: false, offDutyUntil: null });
    await advanceBothClocks(MINUTE_MS);
    const offDutyUntil = new Date(device.getSession().getServerTime() + 60 * MINUTE_MS).toISOString();
    await office.providerB.httpClient.patch("/members/me", { offDutyUntil });

    await device.replayOutbox();

    expect(getLastResult()).toMatchObject({ kind: "member", status: "rejected" });
    expect(Date.parse(device.getState().member.offDutyUntil)).toBe(Date.parse(offDutyUntil));
  });
});

test("an admin's delayed return does not remove a later assignee", async () => {
  await office.providerB.postTransition(request, "ack");
  device = await startDevice(server, { member: office.admin });
  await device.goOffline();
  await transitionRequest("release");
  await office.providerB.postTransition(request, "release");
  await office.providerC.postTransition(request, "ack");

  await device.replayOutbox();

  expect(getLastResult()).toMatchObject({ action: "release", status: "rejected" });
  expect(await office.admin.getRequest(request)).toMatchObject({ assigneeId: office.providerC.id });
});

test("an admin's stalled return does not hide a later assignee", async () => {
  await office.providerB.postTransition(request, "ack");
  device = await startDevice(server, { member: office.admin });
  device.proxy.stubResponse(/transition$/, {});
  await transitionRequest("release");

  await office.providerB.postTransition(request, "release");
  await office.providerC.postTransition(request, "ack");
  await device.getSession().refresh();

  expect(device.findRequest(request)).toMatchObject({
    status: "acknowledged",
    assigneeId: office.providerC.id,
  });
});

describe("a send whose room was archived", () => {
  let clientId;

  const setRoomArchived = (archived) =>
    office.admin.httpClient.patch(`/rooms/${office.otherRoom.id}`, { archived });

  beforeEach(async () => {
    await setRoomArchived(true);
    const fields = { roomId: office.otherRoom.id, target: office.providerC.target, note: "Bring gauze" };
    clientId = await device.getSession().sendSignal(office.createDraft(fields));
    await waitUntil(getLastResult);
  });

  test("keeps its note and its reason after a restart", async () => {
    await device.restart();

    expect(device.getState().rejectedSends).toMatchObject([
      { draft: { note: "Bring gauze" }, reason: "That room is no longer in use" },
    ]);
  });

  test("is removed when it is dismissed", async () => {
    await device.getSession().dismissSend(clientId);

    expect(device.getState().rejectedSends).toEqual([]);
  });

  test("is sent once when Try again is pressed twice", async () => {
    await setRoomArchived(false);

    await Promise.all([device.getSession().retrySend(clientId), device.getSession().retrySend(clientId)]);
    await device.waitForEmptyOutbox();

    expect((await office.admin.getRequests()).filter(({ note }) => note === "Bring gauze")).toHaveLength(1);
  });
});
