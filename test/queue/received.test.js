import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { createFakeScheduler } from "../fakes/fakeScheduler";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { openApps, renderApps } from "../support/renderApp";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const getTexts = (elements) => elements.map(({ props }) => props.children);

describe("the list", () => {
  test("puts a newer Urgent request before an older Ready for check", async () => {
    await office.createRequest({ signal: "Ready for check", queuedSeconds: 300 });
    await office.createRequest({ signal: "Urgent" });

    const [provider] = await openApps(server, [office.providerB]);

    expect(getTexts(provider.getAllByText(/^(Urgent|Ready for check)$/))).toEqual([
      "Urgent",
      "Ready for check",
    ]);
  });

  test("puts the longest wait first within one urgency", async () => {
    await office.createRequest();
    await office.createRequest({ roomId: office.otherRoom.id, queuedSeconds: 60 });

    const [provider] = await openApps(server, [office.providerB]);

    expect(getTexts(provider.getAllByText(/^Room \d$/))).toEqual(["Room 4", "Room 2"]);
  });

  test("leaves another member's request out of For me", async () => {
    await office.createRequest();

    const [provider] = await openApps(server, [office.providerC]);

    expect(provider.getByText("Nothing waiting")).toBeOnTheScreen();
  });

  test("shows another member's request without buttons under Whole office", async () => {
    await office.createRequest();
    const [provider] = await openApps(server, [office.providerC]);

    await provider.press("Whole office", "radio");

    expect(await provider.findByText("From Staff A · To Provider B")).toBeOnTheScreen();
    expect(provider.queryByRole("button", { name: /^(On my way|Done)/ })).toBeNull();
  });

  test("times the wait by the server's clock on a phone that is 7 minutes slow", async () => {
    const scheduler = createFakeScheduler({ clockErrorMs: -7 * MINUTE_MS });
    const device = await startDevice(server, { member: office.providerB, scheduler });
    scheduler.pauseTime();
    const { createdAt } = await office.createRequest();
    await server.setClock(new Date(Date.parse(createdAt) + 20 * SECOND_MS));
    await device.getSession().refresh();

    const [provider] = renderApps([device]);

    expect(provider.getByRole("timer")).toHaveTextContent("0:20");
  });

  test("stays readable after a restart without a connection", async () => {
    await office.createRequest();
    const device = await startDevice(server, { member: office.providerB });
    await device.goOffline();

    await device.restart();
    const [provider] = renderApps([device]);

    expect(await provider.findByText(/^Offline. Last synced at \d+:\d\d [AP]M/)).toBeOnTheScreen();
    expect(provider.getByText("Room 2")).toBeOnTheScreen();
  });
});

describe("answering", () => {
  test("On my way shows Acknowledged on every device, with the provider on the sender's row", async () => {
    await office.createRequest();
    const [sender, provider] = await openApps(server, [office.staff, office.providerB]);
    await sender.openTab("Sent");

    await provider.pressRowButton(/^On my way/);

    expect(await sender.findByText("Provider B is on the way")).toBeOnTheScreen();
    expect(sender.getByText("Acknowledged")).toBeOnTheScreen();
    expect(await provider.findByText("Acknowledged")).toBeOnTheScreen();
  });

  test("Done finishes a Waiting request in one tap", async () => {
    const request = await office.createRequest();
    const [provider] = await openApps(server, [office.providerB]);

    await provider.pressRowButton(/^Done/);
    await provider.device.waitForEmptyOutbox();

    expect(await office.staff.getRequest(request)).toMatchObject({
      status: "done",
      assigneeId: office.providerB.id,
    });
  });

  test("a tap shows its result before the server answers", async () => {
    await office.createRequest();
    const [provider] = await openApps(server, [office.providerB]);
    provider.device.proxy.setOnline(false);

    await provider.pressRowButton(/^On my way/);

    expect(provider.getByText("You’re on the way")).toBeOnTheScreen();
  });

  test("the loser of a simultaneous On my way reads the winner's name", async () => {
    const request = await office.createRequest({ target: office.groupTarget });
    const providers = await openApps(server, [office.providerB, office.providerC]);
    for (const provider of providers) {
      await provider.device.goOffline();
      await provider.pressRowButton(/^On my way/);
    }

    await Promise.all(providers.map(({ device }) => device.goOnline()));
    await Promise.all(providers.map(({ device }) => device.waitForEmptyOutbox()));

    const { assigneeId } = await office.staff.getRequest(request);
    const [loser, winnerName] =
      assigneeId === office.providerB.id ? [providers[1], "Provider B"] : [providers[0], "Provider C"];
    expect(await loser.findByText(`Already taken by ${winnerName}`)).toBeOnTheScreen();
  });

  test("a tap on a cancelled request names who cancelled it, the signal and the room", async () => {
    const request = await office.createRequest();
    const [provider] = await openApps(server, [office.providerB]);
    await provider.device.goOffline();
    await office.staff.postTransition(request, "cancel");

    await provider.pressRowButton(/^Done/);
    await provider.device.goOnline();

    expect(await provider.findByText("Staff A cancelled this request")).toBeOnTheScreen();
    expect(provider.getByText("Patient seated · Room 2")).toBeOnTheScreen();
  });

  test.each([
    { delayMs: 100, expectedStatus: "waiting" },
    { delayMs: 499, expectedStatus: "waiting" },
    { delayMs: 500, expectedStatus: "done" },
  ])(
    "Done $delayMs ms after a row took the top position leaves it $expectedStatus",
    async ({ delayMs, expectedStatus }) => {
      const olderRequest = await office.createRequest();
      const [provider] = await openApps(server, [office.providerB]);
      provider.device.scheduler.pauseTime();
      const urgentRequest = await office.createRequest({ signal: "Urgent" });
      await provider.findByText("Urgent");
      provider.device.scheduler.advanceTime(delayMs);

      await provider.press(/^Done: Urgent/);
      await provider.device.waitForEmptyOutbox();

      expect((await office.staff.getRequest(urgentRequest)).status).toBe(expectedStatus);
      expect((await office.staff.getRequest(olderRequest)).status).toBe("waiting");
    },
  );
});

describe("the detail screen", () => {
  test("lists the history as it grows", async () => {
    await office.createRequest();
    const [provider] = await openApps(server, [office.providerB]);
    await provider.press(/From Staff A/);

    await provider.pressRowButton(/^On my way/);
    await provider.pressRowButton(/^Done/);

    await provider.findByText("Done by you");
    expect(getTexts(provider.getAllByText(/ by /))).toEqual([
      "Sent by Staff A",
      "Acknowledged by you",
      "Done by you",
    ]);
  });

  test("Return to queue lets the other recipient take the request", async () => {
    await office.providerB.postTransition(await office.createRequest({ target: office.groupTarget }), "ack");
    const [assignee, otherProvider] = await openApps(server, [office.providerB, office.providerC]);
    await assignee.press(/From Staff A/);

    await assignee.press("Return to queue");

    expect(await otherProvider.findByRole("button", { name: /^On my way/ })).toBeOnTheScreen();
  });
});
