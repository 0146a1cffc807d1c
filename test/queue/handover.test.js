import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const startApp = async (member) => (await launchApps(server, [member]))[0];

/** Passes the only listed request on, in three taps. */
const passRequestOn = async (app, targetName) => {
  await app.press(/^From Staff A/);
  await app.press("Send to someone else");
  await app.press(targetName, "radio");
};

describe("Send to someone else", () => {
  test("keeps the request's wait and note", async () => {
    const request = await office.createRequest({ note: "Tray is ready", queuedSeconds: 60 });
    const provider = await startApp(office.providerB);

    await passRequestOn(provider, "Provider C");

    await provider.findByText("Passed on: Patient seated · Room 2");
    expect(await office.staff.getRequest(request)).toMatchObject({
      recipientIds: [office.providerC.id],
      createdAt: request.createdAt,
      note: "Tray is ready",
    });
  });

  test("shows in the history", async () => {
    await office.createRequest();
    const provider = await startApp(office.providerB);

    await passRequestOn(provider, "Provider C");

    expect(await provider.findByText("Passed on by you to Provider C")).toBeOnTheScreen();
  });

  test("shows in the new recipient's row", async () => {
    await office.providerB.postTransition(await office.createRequest(), "reassign", office.providerC.target);

    const provider = await startApp(office.providerC);

    expect(provider.getByText("From Staff A · Passed on by Provider B")).toBeOnTheScreen();
  });

  test("is on the Sent row of a request that nobody can answer", async () => {
    await office.providerB.disconnect();
    const request = await office.createRequest();
    const sender = await startApp(office.staff);
    await sender.selectTab("Sent");

    await sender.press(/^Send to someone else/);
    await sender.press("Provider C", "radio");

    await sender.findByText("Passed on: Patient seated · Room 2");
    expect((await office.staff.getRequest(request)).targetMemberId).toBe(office.providerC.id);
  });

  test("reads Pending while offline", async () => {
    await office.createRequest();
    const provider = await startApp(office.providerB);
    await provider.device.goOffline();

    await passRequestOn(provider, "Provider C");

    expect(await provider.findByText("Pending")).toBeOnTheScreen();
    expect(provider.queryByText(/Passed on/)).toBeNull();
  });

  test("reads Already taken by when it loses to an answer", async () => {
    const request = await office.createRequest({ target: office.groupTarget });
    const provider = await startApp(office.providerB);
    await provider.device.goOffline();
    await passRequestOn(provider, "Avery Admin");
    await office.providerC.postTransition(request, "ack");

    await provider.device.goOnline();

    expect(await provider.findByText("Already taken by Provider C")).toBeOnTheScreen();
  });

  test("offers no targets once a teammate has taken the request", async () => {
    const request = await office.createRequest({ target: office.groupTarget });
    const provider = await startApp(office.providerB);
    await provider.press(/^From Staff A/);
    await provider.press("Send to someone else");

    await office.providerC.postTransition(request, "ack");

    expect(await provider.findByRole("heading", { name: "Already taken by Provider C" })).toBeOnTheScreen();
  });

  test("gives the reason when the chosen person was deactivated", async () => {
    await office.createRequest();
    const provider = await startApp(office.providerB);
    await provider.device.goOffline();
    await passRequestOn(provider, "Provider C");
    await office.admin.httpClient.patch(`/members/${office.providerC.id}`, { active: false });

    await provider.device.goOnline();

    expect(await provider.findByText("There’s nobody to receive it")).toBeOnTheScreen();
  });
});

test("an answer that loses to a hand-over says who has the request now", async () => {
  const request = await office.createRequest();
  const provider = await startApp(office.providerB);
  await provider.device.goOffline();
  await office.staff.postTransition(request, "reassign", office.providerC.target);
  await provider.press(/^On my way/);

  await provider.device.goOnline();

  expect(await provider.findByText("This request was passed on to Provider C")).toBeOnTheScreen();
});

test("Change room moves the request, and shows in the history", async () => {
  await office.createRequest();
  const provider = await startApp(office.providerB);
  await provider.press(/^From Staff A/);

  await provider.press("Change room");
  await provider.press("Room 4", "radio");

  expect(await provider.findByText("Room changed to Room 4 by you")).toBeOnTheScreen();
});

describe("I’ll take it", () => {
  const showWholeOffice = async (member) => {
    const app = await startApp(member);
    await app.press("Whole office", "radio");
    return app;
  };

  test("acknowledges another provider's request in one tap", async () => {
    const request = await office.createRequest();
    const provider = await showWholeOffice(office.providerC);

    await provider.press(/^I’ll take it/);

    await provider.findByText("You’re on the way");
    expect((await office.staff.getRequest(request)).assigneeId).toBe(office.providerC.id);
  });

  test("does not finish the request on a double tap", async () => {
    const request = await office.createRequest();
    const provider = await showWholeOffice(office.providerC);
    provider.device.scheduler.pauseTime();

    await provider.press(/^I’ll take it/);
    await provider.pressImmediately(/^Done/);
    await provider.device.waitForEmptyOutbox();

    expect((await office.staff.getRequest(request)).status).toBe("acknowledged");
  });

  test("is not offered to staff", async () => {
    await office.createRequest();

    const staff = await showWholeOffice(office.staff);

    await staff.findByText("Provider B");
    expect(staff.queryByText("I’ll take it")).toBeNull();
  });
});

describe("Return to queue on a request that was sent to me alone", () => {
  const returnRequest = async () => {
    const request = await office.createRequest();
    await office.providerB.postTransition(request, "ack");
    const provider = await startApp(office.providerB);
    await provider.press(/^From Staff A/);
    await provider.press("Return to queue");
    return { request, provider };
  };

  test("passes it on to the preselected Next available", async () => {
    const { request, provider } = await returnRequest();

    await provider.press("Send to next available");

    await provider.findByText("Passed on: Patient seated · Room 2");
    expect((await office.staff.getRequest(request)).recipientIds).toEqual([office.providerC.id]);
  });

  test("leaves it Waiting for me after Keep it", async () => {
    const { request, provider } = await returnRequest();

    await provider.press("Keep it");
    await provider.device.waitForEmptyOutbox();

    expect(await office.staff.getRequest(request)).toMatchObject({
      status: "waiting",
      recipientIds: [office.providerB.id],
    });
  });
});

describe("going off duty", () => {
  const goOffDuty = async (provider) => {
    await provider.press("Your status: Available");
    await provider.press("Off duty until Tomorrow");
  };

  test("hands my Waiting and Acknowledged requests over, but not a group's", async () => {
    await office.createRequest({ signal: "Urgent" });
    await office.providerB.postTransition(await office.createRequest({ signal: "Step out first" }), "ack");
    await office.createRequest({ target: office.groupTarget });
    const provider = await startApp(office.providerB);
    await goOffDuty(provider);

    await provider.press("Provider C", "radio");
    await provider.press("Send to Provider C");

    await provider.findByText("Passed on 2 requests");
    expect(await office.staff.getRequests()).toMatchObject([
      { status: "waiting", targetMemberId: office.providerC.id },
      { status: "waiting", targetMemberId: office.providerC.id },
      { status: "waiting", targetGroupId: office.group.id },
    ]);
  });

  test("hands a request over after a reconnection", async () => {
    const request = await office.createRequest();
    const provider = await startApp(office.providerB);
    await provider.device.goOffline();
    await goOffDuty(provider);
    await provider.press("Send to next available");

    await provider.device.replayOutbox();

    expect((await office.staff.getRequest(request)).candidateId).toBe(office.providerC.id);
  });

  test("asks nothing when no request is addressed to me alone", async () => {
    await office.createRequest({ target: office.groupTarget });
    const provider = await startApp(office.providerB);

    await goOffDuty(provider);

    expect(await provider.findByRole("button", { name: "Your status: Off duty" })).toBeOnTheScreen();
    expect(provider.queryByText("Hand over")).toBeNull();
  });
});
