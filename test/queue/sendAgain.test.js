import { act, fireEvent } from "@testing-library/react-native";
import { HOUR_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  await server.setClock("2027-01-08T15:00:00Z");
  office = await createOffice(server);
  await office.providerB.postTransition(await office.createRequest({ note: "Old note" }), "done");
});

const showSentTab = async () => {
  const [sender] = await launchApps(server, [office.staff]);
  await sender.selectTab("Sent");
  await sender.findByText("Send again");
  return sender;
};

const getTiles = (sender) => sender.getAllByRole("button", { name: /^Send again/ });

const getWaitingRequests = async (sender) => {
  await waitUntil(() => sender.device.getState().outboxResults.length > 0);
  await sender.device.waitForEmptyOutbox();
  return (await office.staff.getRequests()).filter(({ status }) => status === "waiting");
};

test("repeats the signal, the room and the target in one tap", async () => {
  const sender = await showSentTab();

  await sender.press("Send again: Patient seated, Room 2, Provider B");

  expect(await getWaitingRequests(sender)).toMatchObject([office.createDraft({ note: null })]);
});

test("offers a signal from an earlier day", async () => {
  await server.advanceClock(72 * HOUR_MS);

  const sender = await showSentTab();

  expect(sender.getByRole("button", { name: /^Send again: Patient seated/ })).toBeOnTheScreen();
});

test("sends once for a double tap", async () => {
  const sender = await showSentTab();
  sender.device.scheduler.pauseTime();

  await sender.press(/^Send again/);
  await sender.pressImmediately(/^Send again/);

  expect(await getWaitingRequests(sender)).toHaveLength(1);
  expect(sender.queryByText("Already waiting")).toBeNull();
});

test("is cancelled by Undo in the toast", async () => {
  const sender = await showSentTab();
  await sender.press(/^Send again/);

  await sender.press("Undo");

  expect(await getWaitingRequests(sender)).toEqual([]);
});

test("does not confirm a duplicate with the second half of a double tap", async () => {
  await office.createRequest({ sender: office.admin });
  const sender = await showSentTab();
  sender.device.scheduler.pauseTime();

  await sender.press(/^Send again/);
  await sender.pressImmediately("Send anyway");

  expect(sender.getByText("Already waiting")).toBeOnTheScreen();
});

test("asks before it sends a signal that is already waiting", async () => {
  await office.createRequest({ sender: office.admin });
  const sender = await showSentTab();

  await sender.press(/^Send again/);

  expect(await sender.findByText(/^Avery Admin already sent Patient seated · Room 2/)).toBeOnTheScreen();
  expect(sender.device.getState().openRequests).toHaveLength(1);
});

test("sends the duplicate after Send anyway", async () => {
  await office.createRequest();
  const sender = await showSentTab();
  await sender.press(/^Send again/);

  await sender.press("Send anyway");

  expect(await getWaitingRequests(sender)).toHaveLength(2);
});

describe("with two tiles", () => {
  beforeEach(async () => {
    await server.advanceClock(1000);
    await office.providerB.postTransition(await office.createRequest({ signal: "Urgent" }), "done");
  });

  test("a second tap on the second tile after 0.74 s gets the duplicate question", async () => {
    const sender = await showSentTab();
    sender.device.scheduler.pauseTime();
    await sender.press(/^Send again: Patient seated/);
    await sender.findByText("Sent Patient seated · Room 2");

    act(() => sender.device.scheduler.advanceTime(740));
    fireEvent.press(getTiles(sender)[1]);

    expect(await sender.findByText(/^You already sent Patient seated · Room 2/)).toBeOnTheScreen();
  });

  test("the latest send comes first once the tab has been left", async () => {
    const sender = await showSentTab();
    await sender.press(/^Send again: Patient seated/);
    await sender.findByText("Sent Patient seated · Room 2");

    await sender.selectTab("Received");
    await sender.selectTab("Sent");

    expect(getTiles(sender)[0]).toHaveAccessibleName("Send again: Patient seated, Room 2, Provider B");
  });
});

test.each([
  ["Off duty", (member) => member.httpClient.patch("/members/me", { offDutyUntil: "2027-01-10" })],
  ["Signed out", (member) => member.httpClient.post("/sign-out")],
  ["No device connected", (member) => member.disconnect()],
])("a tile that reads %s leads to the target step instead of sending", async (warning, makeUnreachable) => {
  await makeUnreachable(office.providerB);
  const sender = await showSentTab();

  await sender.press(`Send again: Patient seated, Room 2, Provider B, ${warning}`);

  expect(await sender.findByText("Who is it for?")).toBeOnTheScreen();
  expect(sender.device.getState().openRequests).toEqual([]);
});

test("a tile shows the end of a long room name that begins like another", async () => {
  await office.admin.httpClient.patch(`/rooms/${office.room.id}`, { name: "Paediatric Recovery Suite A" });
  await office.admin.httpClient.patch(`/rooms/${office.otherRoom.id}`, {
    name: "Paediatric Recovery Suite B",
  });

  const sender = await showSentTab();

  expect(sender.getByText("Paediatric… A")).toBeOnTheScreen();
});
