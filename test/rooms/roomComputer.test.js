import { activateKeepAwakeAsync } from "expo-keep-awake";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";
import { createRoomComputer } from "../support/roomComputer";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const server = setUpTestServer();
let office;
let computer;

beforeEach(async () => {
  activateKeepAwakeAsync.mockClear();
  office = await createOffice(server);
  computer = await createRoomComputer(server, office);
});

const startComputer = async () => {
  const [app] = await launchApps(server, [computer]);
  await app.findByText("Send to");
  await app.findAllByText(/^(No signal|Waiting|Acknowledged)$/);
  return app;
};

const getAcceptedRequests = async (app) => {
  await app.device.waitForEmptyOutbox();
  return office.staff.getRequests();
};

test("its tabs are its room, Rooms and Settings", async () => {
  const app = await startComputer();

  const labels = app.getAllByRole("tab").map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(["Room 2", "Rooms", "Settings"]);
});

test("it keeps the display on", async () => {
  await startComputer();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

test("it sends in one tap", async () => {
  const app = await startComputer();

  await app.press("Send Ready for check to Next available");

  expect(await getAcceptedRequests(app)).toMatchObject([{ senderId: computer.id, roomId: office.room.id }]);
});

describe.each(["room", "otherRoom"])("what it sent for office.%s", (roomKey) => {
  test("can be cancelled", async () => {
    await office.createRequest({ sender: computer, roomId: office[roomKey].id, target: office.groupTarget });
    const app = await startComputer();
    await app.press("Doctors");

    await app.press(/^Cancel request/);

    expect(await getAcceptedRequests(app)).toMatchObject([{ status: "cancelled" }]);
  });

  test("can be sent to someone else when it has no reachable recipient", async () => {
    await office.providerB.disconnect();
    await office.createRequest({ sender: computer, roomId: office[roomKey].id });
    const app = await startComputer();
    await app.press(/^Send to someone else/);

    await app.press("Provider C", "radio");

    expect(await getAcceptedRequests(app)).toMatchObject([{ targetMemberId: office.providerC.id }]);
  });
});

test("it does not show the note of its own Pending send", async () => {
  const app = await startComputer();
  await app.device.goOffline();

  await app.device.getSession().sendSignal(office.createDraft({ note: "Bring gauze" }));

  await app.findByText("Pending");
  expect(app.queryByText("Bring gauze")).not.toBeOnTheScreen();
});

test("it shows a rejected send on the room screen", async () => {
  const app = await startComputer();
  await app.device.goOffline();
  await app.device.getSession().sendSignal(office.createDraft());
  await office.admin.httpClient.patch(`/members/${office.providerB.id}`, { active: false });

  await app.device.replayOutbox();

  expect(await app.findByRole("button", { name: "Try again: Patient seated, Room 2" })).toBeOnTheScreen();
});

test("another room's tile is not a button", async () => {
  const app = await startComputer();

  await app.selectTab("Rooms");

  await app.findByText("Room 4");
  expect(app.queryByRole("button", { name: "Room 4" })).not.toBeOnTheScreen();
});

describe("its Settings", () => {
  let app;

  beforeEach(async () => {
    app = await startComputer();
    await app.selectTab("Settings");
    await app.findByText("Room computer");
  });

  test("have no availability or watch", () => {
    expect(app.queryByText(/Available|Off duty|Watch/)).not.toBeOnTheScreen();
  });

  test("ask before signing out", async () => {
    await app.press("Sign out");

    expect(await app.findByText("Sign out?")).toBeOnTheScreen();
  });
});

test("it has no answer buttons by default", async () => {
  await office.createRequest();

  const app = await startComputer();

  expect(app.queryByRole("button", { name: /is here|^Done/ })).not.toBeOnTheScreen();
});

describe("when teammates can answer there", () => {
  beforeEach(() => office.admin.httpClient.patch(`/rooms/${office.room.id}`, { allowsAnswers: true }));

  test("the only recipient acknowledges in one tap", async () => {
    await office.createRequest();
    const app = await startComputer();

    await app.press("Provider B is here: Patient seated");

    expect(await getAcceptedRequests(app)).toMatchObject([
      { status: "acknowledged", assigneeId: office.providerB.id },
    ]);
  });

  test.each([
    ["I’m here…", "acknowledged"],
    ["Done…", "done"],
  ])("%s asks which of several recipients answers", async (label, expectedStatus) => {
    await office.createRequest({ target: office.groupTarget });
    const app = await startComputer();
    await app.press(`${label}: Patient seated`);

    await app.press("Provider C");

    expect(await getAcceptedRequests(app)).toMatchObject([
      { status: expectedStatus, assigneeId: office.providerC.id },
    ]);
  });

  test("the assignee of a group request finishes it in one tap", async () => {
    await office.providerC.postTransition(await office.createRequest({ target: office.groupTarget }), "ack");
    const app = await startComputer();

    await app.press("Done: Patient seated");

    expect(await getAcceptedRequests(app)).toMatchObject([
      { status: "done", assigneeId: office.providerC.id },
    ]);
  });

  test("what it sent for another room has no answer buttons", async () => {
    await office.createRequest({ sender: computer, roomId: office.otherRoom.id });

    const app = await startComputer();

    expect(app.getByText("Room 4")).toBeOnTheScreen();
    expect(app.queryByRole("button", { name: /is here|^Done/ })).not.toBeOnTheScreen();
  });
});

test("archiving its room signs it out", async () => {
  const app = await startComputer();

  await office.admin.httpClient.delete(`/rooms/${office.room.id}`);

  expect(await app.findByText("Welcome")).toBeOnTheScreen();
});
