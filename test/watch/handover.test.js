import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { startDevicesWithRequest, startPhoneAndWatch } from "../support/watch";
import { renderWatch } from "./renderWatch";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

/** Provider B's watch on the screen of a request that was sent to `target`. */
const showRequestScreen = async ({ target, isAcknowledged } = {}) => {
  const { watch, row, request } = await startDevicesWithRequest(server, office, { target });
  if (isAcknowledged) {
    await watch.client.transitionRequest(row, "ack");
    watch.client.dismissResult(watch.getState().results[0]);
  }
  const [screen] = renderWatch(watch);
  await screen.pressReadyButton(/^Patient seated/);
  return { screen, request };
};

describe("handing over", () => {
  test("Pass to next available offers the request to another provider", async () => {
    const { screen, request } = await showRequestScreen();

    await screen.pressReadyButton("Pass to next available");
    await screen.findByText("Passed on");

    expect((await office.staff.getRequest(request)).recipientIds).toEqual([office.providerC.id]);
  });

  test("Pass to next available asks first when nobody else can be reached", async () => {
    await office.providerC.disconnect();
    const { screen, request } = await showRequestScreen();

    await screen.pressReadyButton("Pass to next available");
    await screen.findByText("Nobody can be reached");

    expect((await office.staff.getRequest(request)).targetKind).toBe("person");
  });

  test.each([
    ["Next available", "Passed on", "next"],
    ["Keep it", "Back in the queue", "person"],
  ])(
    "returning a request that was sent to me alone, with %s, reads %s",
    async (choice, expectedText, targetKind) => {
      const { screen, request } = await showRequestScreen({ isAcknowledged: true });
      await screen.pressReadyButton("Return to queue");

      await screen.pressReadyButton(choice);
      await screen.findByText(expectedText);

      expect(await office.staff.getRequest(request)).toMatchObject({ status: "waiting", targetKind });
    },
  );

  test("a request that I passed on, and that shows to all providers, has no Pass to next available", async () => {
    const request = await office.createRequest({ sender: office.providerC });
    await office.providerB.postTransition(request, "reassign", office.nextTarget);

    const { watch } = await startPhoneAndWatch(server, { member: office.providerB });

    expect((await watch.waitForRow(request)).actions.map(({ label }) => label)).toEqual([
      "On my way",
      "Done",
    ]);
  });

  test("returning the request of a group whose only member I am asks who gets it", async () => {
    await office.admin.httpClient.patch(`/groups/${office.group.id}`, { memberIds: [office.providerB.id] });
    const { screen } = await showRequestScreen({ target: office.groupTarget, isAcknowledged: true });

    await screen.pressReadyButton("Return to queue");

    expect(await screen.findByText("Who gets it?")).toBeOnTheScreen();
  });

  test("returning a group's request asks no question", async () => {
    const { screen } = await showRequestScreen({ target: office.groupTarget, isAcknowledged: true });

    await screen.pressReadyButton("Return to queue");

    expect(await screen.findByText("Back in the queue")).toBeOnTheScreen();
  });
});

describe("the status", () => {
  test("Busy with an end takes two taps from the list", async () => {
    const { phone, watch } = await startDevicesWithRequest(server, office);
    const [screen] = renderWatch(watch);

    await screen.pressReadyButton(/Your status: Available$/);
    await screen.pressReadyButton("Busy: 15 min");
    await screen.findByRole("heading", { name: /^Busy until \d+:\d\d/ });

    const { tappedAt } = watch.messages.find(({ type }) => type === "availability");
    expect(Date.parse(phone.getState().member.busyUntil) - tappedAt).toBe(900000);
  });

  test("Available ends Busy", async () => {
    await office.providerB.httpClient.patch("/members/me", { available: false });
    const { phone, watch } = await startDevicesWithRequest(server, office);
    const [screen] = renderWatch(watch);

    await screen.pressReadyButton(/Your status: Busy$/);
    await screen.pressReadyButton("Available");
    await screen.findByRole("heading", { name: "Available" });

    expect(phone.getState()).toMatchObject({ member: { available: true }, outboxEntries: [] });
  });

  test("Busy reads Pending while the phone is offline", async () => {
    const { phone, watch } = await startDevicesWithRequest(server, office);
    await phone.goOffline();

    await watch.client.updateAvailability({ label: "Busy", available: false, busyMinutes: 5 });

    expect(watch.getResultTexts()).toEqual(["Pending"]);
    expect(watch.getState().queue.availability).toMatchObject({ status: "busy", isPending: true });
  });
});

describe("a row", () => {
  test("names who passed its request on", async () => {
    const request = await office.createRequest({ target: office.providerC.target });
    await office.providerC.httpClient.post(`/requests/${request.id}/transition`, {
      clientId: randomUUID(),
      action: "reassign",
      ...office.providerB.target,
    });

    const { watch } = await startPhoneAndWatch(server, { member: office.providerB });

    expect((await watch.waitForRow(request)).summaryText).toBe("From Staff A · Passed on by Provider C");
  });

  test("says that its request arrived after a deactivation", async () => {
    const { watch } = await startPhoneAndWatch(server, { member: office.providerB });
    const request = await office.createRequest({ target: office.providerC.target });

    await office.admin.httpClient.patch(`/members/${office.providerC.id}`, { active: false });

    expect((await watch.waitForRow(request)).summaryText).toContain(
      "Shown to all providers after a deactivation",
    );
  });

  test("reads since when it is mine 2 minutes after On my way", async () => {
    const { phone, watch, row } = await startDevicesWithRequest(server, office);
    await watch.client.transitionRequest(row, "ack");
    await phone.goOffline();

    phone.scheduler.advanceTime(2 * MINUTE_MS + 1000);
    await watch.client.reconnect();

    const [{ assigneeText }] = await waitUntil(() => watch.getState().queue?.rows);
    expect(assigneeText).toMatch(/^Yours since \d+:\d\d/);
  });

  test("tells apart two rooms whose long names begin alike", async () => {
    const { httpClient } = office.admin;
    await httpClient.patch(`/rooms/${office.room.id}`, { name: "Paediatric examination room A" });
    await httpClient.patch(`/rooms/${office.otherRoom.id}`, { name: "Paediatric examination room B" });
    const { watch } = await startDevicesWithRequest(server, office, { roomId: office.otherRoom.id });

    const [screen] = renderWatch(watch);

    expect(await screen.findByText("Paediatric… B")).toBeOnTheScreen();
  });
});
