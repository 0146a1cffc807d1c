import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { openSettings } from "../support/openSettings";

const server = setUpTestServer();
let office;
let adminClient;

beforeEach(async () => {
  office = await createOffice(server);
  adminClient = office.admin.httpClient;
});

const openAdminSettings = (...names) => openSettings(server, office.admin, ...names);

const getRoomNames = async () => (await adminClient.get("/rooms")).map(({ name }) => name);

test("an unused room is deleted", async () => {
  const app = await openAdminSettings("Rooms", /^Room 2/, "Delete room", "Delete");

  expect(await app.findByText("Deleted Room 2")).toBeOnTheScreen();
  expect(await getRoomNames()).toEqual(["Room 4"]);
});

test("a used room is archived instead of deleted", async () => {
  await office.createRequest();

  const app = await openAdminSettings("Rooms", /^Room 2/, "Delete room", "Delete");

  expect(await app.findByText("Archived Room 2, because it has been used")).toBeOnTheScreen();
});

test("an archived room can be restored", async () => {
  await adminClient.patch(`/rooms/${office.room.id}`, { archived: true });

  const app = await openAdminSettings("Rooms", /^Room 2/, "Restore");
  await app.findByText("Restored Room 2");

  expect((await adminClient.get("/rooms"))[0].archived).toBe(false);
});

test("a room’s computer replaces the admin’s session", async () => {
  const app = await openAdminSettings(
    "Rooms",
    /^Room 2/,
    /^Use as this room’s computer/,
    "Use for this room",
  );

  await app.openTab("Settings");

  expect(await app.findByText("Room computer · Test Clinic")).toBeOnTheScreen();
});

test("becoming a room’s computer warns of Pending actions", async () => {
  const app = await openAdminSettings("Rooms", /^Room 2/);
  await app.device.goOffline();
  await app.device.getSession().sendSignal(office.createDraft());

  await app.press(/^Use as this room’s computer/);

  expect(await app.findByText(/1 action is still Pending and will be lost/)).toBeOnTheScreen();
});

describe("a pasted list of rooms", () => {
  test("adds each new room once", async () => {
    const app = await openAdminSettings("Rooms", "Add several");

    await app.enterText("Room names", "Room 1\r\n\r\nroom 2, Lab; Room 10\r\nROOM 1\r\n");
    await app.press("Add 3 rooms");
    await app.findByText("Added 3 rooms");

    expect(await getRoomNames()).toEqual(["Lab", "Room 1", "Room 2", "Room 4", "Room 10"]);
  });

  test("keeps and names the room that the server rejects", async () => {
    await adminClient.patch(`/rooms/${office.room.id}`, { archived: true });
    const app = await openAdminSettings("Rooms", "Add several");

    await app.enterText("Room names", "Room 1\nRoom 2\nRoom 3");
    await app.press("Add 3 rooms");

    expect(
      await app.findByText("“Room 2”: An archived item has this name. Restore it instead"),
    ).toBeOnTheScreen();
    expect(app.getByLabelText("Room names")).toHaveDisplayValue("Room 2");
  });

  test("is refused when it is longer than an office can have", async () => {
    const app = await openAdminSettings("Rooms", "Add several");

    await app.enterText("Room names", Array.from({ length: 501 }, (_, index) => `Exam ${index}`).join("\n"));
    await app.press("Add 501 rooms");

    expect(await app.findByText("This list has 501 entries, and the limit is 500")).toBeOnTheScreen();
  });

  test("stops when the form is discarded during the save", async () => {
    const app = await openAdminSettings("Rooms", "Add several");
    const firstReply = app.device.proxy.holdNextReply(/^POST \/rooms$/);
    await app.enterText("Room names", "Lab, Consult, Surgery");
    await app.press("Add 3 rooms");

    await app.press("Back");
    await app.press("Discard");
    await app.findByRole("heading", { name: "Rooms" });
    (await firstReply).deliver();

    expect(await app.findByText("Added 1 room")).toBeOnTheScreen();
  });

  test("keeps the unconfirmed rooms when the connection breaks", async () => {
    const app = await openAdminSettings("Rooms", "Add several");
    app.device.proxy.holdNextReply(/^POST \/rooms$/).then(({ deliver }) => deliver());
    app.device.proxy.dropNextReply(/^POST \/rooms$/);

    await app.enterText("Room names", "Lab, Consult, Surgery");
    await app.press("Add 3 rooms");

    expect(await app.findByText(/^Can’t reach Roomcue/)).toBeOnTheScreen();
    expect(app.getByLabelText("Room names")).toHaveProp("value", "Consult\nSurgery");
  });
});
