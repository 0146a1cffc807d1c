import { getTexts } from "../support/getTexts";
import { setUpTestServer } from "../support/jestServer";
import { createNewOfficeAdmin } from "../support/newOffice";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { findTile, showRoomBoard } from "./roomSteps";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  await server.setClock("2027-01-08T15:00:00Z");
  office = await createOffice(server);
});

const findFirstTile = async () => findTile(await showRoomBoard(server, office.staff), "Room 2");

const createTimedRequest = async () => {
  const signalFields = { label: "Numbing", colour: "#AD1457", urgency: 2, alertDelayMinutes: 5 };
  const signal = await office.admin.httpClient.post("/signals", signalFields);
  await office.createRequest({ signalTypeId: signal.id, queuedSeconds: 5 });
};

test("the device remembers the Rooms view after a restart", async () => {
  const app = await showRoomBoard(server, office.staff);
  await app.device.runtime.stop();
  await waitUntil(() => app.queryByText("Rooms") === null);

  await app.device.runtime.start();

  expect(await app.findByRole("radio", { name: "Rooms", checked: true })).toBeOnTheScreen();
});

test("an office without rooms offers to add them", async () => {
  const app = await showRoomBoard(server, await createNewOfficeAdmin(server));

  expect(await app.findByRole("button", { name: "Add rooms" })).toBeOnTheScreen();
});

describe("a tile", () => {
  test("reads No signal without a request", async () => {
    expect(await findFirstTile()).toHaveTextContent("Room 2No signal");
  });

  test("shows the timer, the target, the signal and the number of other requests", async () => {
    await office.createRequest({ queuedSeconds: 300 });
    await office.createRequest({ signal: "Urgent", target: office.groupTarget, queuedSeconds: 120 });

    expect(await findFirstTile()).toHaveTextContent(/^Room 2.*2:\d\d.*Doctors.*Urgent\+1$/);
  });

  test("shows no note", async () => {
    await office.createRequest({ note: "Bring gauze" });

    expect(await findFirstTile()).not.toHaveTextContent(/Bring gauze/);
  });

  test("counts down for a timed request", async () => {
    await createTimedRequest();

    expect(await findFirstTile()).toHaveTextContent(/in 4:\d\d.*Numbing/);
  });

  test("does not announce a timed request as Waiting", async () => {
    await createTimedRequest();

    const app = await showRoomBoard(server, office.staff);

    expect(await app.findByLabelText("Timer running")).toBeOnTheScreen();
  });

  test("says when the room's last request was done", async () => {
    await office.providerB.postTransition(await office.createRequest({ sender: office.admin }), "done");

    expect(await findFirstTile()).toHaveTextContent(/No signalLast done \d+:\d\d/);
  });

  test("names the reason when its recipient cannot be reached", async () => {
    await office.providerB.disconnect();
    await office.createRequest();

    const app = await showRoomBoard(server, office.staff);

    expect(await app.findByLabelText("No device connected")).toBeOnTheScreen();
  });

  test("reads Pending for a signal that was sent offline", async () => {
    const app = await showRoomBoard(server, office.staff);
    await app.device.goOffline();

    await app.device.getSession().sendSignal(office.createDraft());

    expect(await app.findByText("Pending · Provider B")).toBeOnTheScreen();
  });

  test("keeps its position when a later room gets an Urgent request", async () => {
    const app = await showRoomBoard(server, office.staff);

    await office.createRequest({ signal: "Urgent", roomId: office.otherRoom.id });

    await app.findByText("Urgent");
    expect(getTexts(app.getAllByText(/^Room \d$/))).toEqual(["Room 2", "Room 4"]);
  });

  test("disappears when its room is deleted", async () => {
    const app = await showRoomBoard(server, office.staff);
    await findTile(app, "Room 4");

    await office.admin.httpClient.delete(`/rooms/${office.otherRoom.id}`);
    await office.admin.httpClient.post("/rooms", { name: "Room 5" });

    await findTile(app, "Room 5");
    expect(getTexts(app.getAllByText(/^Room \d$/))).toEqual(["Room 2", "Room 5"]);
  });

  test("shows the end of a long name that begins like another", async () => {
    await office.admin.httpClient.post("/rooms", { name: "Paediatric Recovery Suite A" });
    await office.admin.httpClient.post("/rooms", { name: "Paediatric Recovery Suite B" });

    const app = await showRoomBoard(server, office.staff);

    expect(getTexts(await app.findAllByText(/^Paediatric/))).toEqual(["Paediatric… A", "Paediatric… B"]);
  });
});

describe("the provider lines", () => {
  const createOfficeWithFiveProviders = () =>
    createOffice(server, {
      members: [
        { displayName: "Admin", role: "admin" },
        ...[1, 2, 3, 4, 5].map((number) => ({ displayName: `Provider ${number}`, role: "provider" })),
      ],
    });

  test("leave out a provider who is off duty", async () => {
    await office.providerC.httpClient.patch("/members/me", { offDutyUntil: "2027-01-11" });

    const app = await showRoomBoard(server, office.staff);

    expect(getTexts(await app.findAllByText(/^Provider \w$/))).toEqual(["Provider B"]);
  });

  test("do not show an answer that is still Pending", async () => {
    const { clientId } = await office.createRequest();
    const app = await showRoomBoard(server, office.providerB);
    await app.findByText("1 waiting");
    await app.device.goOffline();

    await app.device.getSession().transitionRequest(clientId, "ack");

    await app.findByText("Pending · Provider B");
    expect(app.getByText("1 waiting")).toBeOnTheScreen();
    expect(app.queryByText(/^Room 2 since/)).not.toBeOnTheScreen();
  });

  test("collapse to four", async () => {
    const app = await showRoomBoard(server, (await createOfficeWithFiveProviders()).admin);

    expect(await app.findAllByText(/^Provider \d$/)).toHaveLength(4);
  });

  test("expand after Show all", async () => {
    const app = await showRoomBoard(server, (await createOfficeWithFiveProviders()).admin);

    await app.press("Show all");

    expect(app.getAllByText(/^Provider \d$/)).toHaveLength(5);
  });
});
