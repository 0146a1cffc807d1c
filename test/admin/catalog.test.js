import { DeviceEventEmitter } from "react-native";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { openApps } from "../support/renderApp";
import { openSettings, openSettingsPath } from "./adminApp";

const server = setUpTestServer();
let office;
let api;

beforeEach(async () => {
  office = await createOffice(server);
  api = office.admin.httpClient;
});

const openAsAdmin = (...names) => openSettings(server, office.admin, ...names);

const getRoomNames = async () => (await api.get("/rooms")).map(({ name }) => name);

const createSignal = (label, fields) =>
  api.post("/signals", { label, colour: "#5E35B1", urgency: 2, ...fields });

describe("forms", () => {
  test("a saved room is in the list at once, also without a socket", async () => {
    const app = await openAsAdmin("Rooms", "Add");
    app.device.proxy.stallWebSockets();

    await app.enterText("Room name", "  Room  10 ");
    await app.press("Save");
    await app.findByRole("heading", { name: "Rooms" });

    expect(app.getAllByText(/^Room \d+$/).map(({ props }) => props.children)).toEqual([
      "Room 2",
      "Room 4",
      "Room 10",
    ]);
  });

  test("a server error is shown at its field", async () => {
    const app = await openAsAdmin("Rooms", "Add");

    await app.enterText("Room name", "room 2");
    await app.press("Save");

    expect(await app.findByText("This name is already in use")).toBeOnTheScreen();
    expect(app.getByLabelText("Room name")).toHaveProp("aria-invalid", true);
  });

  test("offline, a form says so and can be saved after reconnecting", async () => {
    const app = await openAsAdmin("Rooms", "Add");
    await app.enterText("Room name", "Lab");

    await app.device.goOffline();
    await app.findByText("You can save when you’re back online. What you typed stays here.");
    await app.device.goOnline();
    await app.press("Save");

    expect(await app.findByText("Added Lab")).toBeOnTheScreen();
  });

  test("Android’s back button asks before it leaves a changed form", async () => {
    const app = await openAsAdmin("Rooms", "Add");
    await app.enterText("Room name", "Lab");

    DeviceEventEmitter.emit("hardwareBackPress");
    await app.press("Keep editing");

    expect(app.getByLabelText("Room name")).toHaveDisplayValue("Lab");
  });

  test("Discard leaves a changed form without saving", async () => {
    const app = await openAsAdmin("Rooms", /^Room 2/);
    await app.enterText("Room name", "Lab");

    await app.press("Back");
    await app.press("Discard");

    expect(await app.findByText("Room 2")).toBeOnTheScreen();
  });

  test("saving keeps another admin’s change that has not arrived yet", async () => {
    const app = await openAsAdmin("Rooms", /^Room 2/);
    app.device.proxy.stallWebSockets();
    await api.patch(`/rooms/${office.room.id}`, { locationHint: "Upstairs" });

    await app.enterText("Room name", "Lab");
    await app.press("Save");
    await app.findByText("Saved Lab");

    expect((await api.get("/rooms"))[0]).toMatchObject({ name: "Lab", locationHint: "Upstairs" });
  });

  test("another admin’s change updates only the untouched fields", async () => {
    const app = await openAsAdmin("Rooms", /^Room 2/);
    await app.enterText("Room name", "Lab");

    await api.patch(`/rooms/${office.room.id}`, { name: "Surgery", locationHint: "Upstairs" });
    await app.findByDisplayValue("Upstairs");

    expect(app.getByLabelText("Room name")).toHaveDisplayValue("Lab");
  });

  test("a room that is deleted while its form is open can be added again", async () => {
    const app = await openAsAdmin("Rooms", /^Room 2/);
    await api.delete(`/rooms/${office.room.id}`);
    await app.findByText("Someone just deleted this room. Save to add it again.");

    await app.press("Save");
    await app.findByText("Added Room 2");

    expect((await api.get("/rooms"))[0]).toMatchObject({ name: "Room 2", locationHint: "Front hall" });
  });
});

describe("rooms", () => {
  test("an unused room is deleted", async () => {
    const app = await openAsAdmin("Rooms", /^Room 2/, "Delete room", "Delete");

    expect(await app.findByText("Deleted Room 2")).toBeOnTheScreen();
    expect(await getRoomNames()).toEqual(["Room 4"]);
  });

  test("a used room is archived, and a Send form that had it steps back", async () => {
    await office.createRequest();
    const [admin, staff] = await openApps(server, [office.admin, office.staff]);
    await staff.press("Send a signal");
    await staff.press(/^Urgent/);
    await staff.press(/^Room 2/, "radio");
    await staff.findByText("Who is it for?");

    await openSettingsPath(admin, "Rooms", /^Room 2/, "Delete room", "Delete");

    expect(await admin.findByText("Archived Room 2, because it has been used")).toBeOnTheScreen();
    expect(await staff.findByText("The room you chose was just removed. Choose another.")).toBeOnTheScreen();
  });

  test("an archived room can be restored", async () => {
    await api.patch(`/rooms/${office.room.id}`, { archived: true });

    const app = await openAsAdmin("Rooms", /^Room 2/, "Restore");
    await app.findByText("Restored Room 2");

    expect((await api.get("/rooms"))[0].archived).toBe(false);
  });

  test("a room’s computer replaces the admin’s session", async () => {
    const app = await openAsAdmin("Rooms", /^Room 2/, /^Use as this room’s computer/, "Use for this room");

    await app.openTab("Settings");

    expect(await app.findByText("Room computer · Test Clinic")).toBeOnTheScreen();
  });

  test("becoming a room’s computer warns of Pending actions", async () => {
    const app = await openAsAdmin("Rooms", /^Room 2/);
    await app.device.goOffline();
    await app.device.getSession().sendSignal(office.createDraft());

    await app.press(/^Use as this room’s computer/);

    expect(await app.findByText(/1 action is still Pending and will be lost/)).toBeOnTheScreen();
  });
});

describe("a pasted list of rooms", () => {
  test("adds each new room once", async () => {
    const app = await openAsAdmin("Rooms", "Add several");

    await app.enterText("Room names", "Room 1\r\n\r\nroom 2, Lab; Room 10\r\nROOM 1\r\n");
    await app.press("Add 3 rooms");
    await app.findByText("Added 3 rooms");

    expect(await getRoomNames()).toEqual(["Lab", "Room 1", "Room 2", "Room 4", "Room 10"]);
  });

  test("keeps and names the room that the server rejects", async () => {
    await api.patch(`/rooms/${office.room.id}`, { archived: true });
    const app = await openAsAdmin("Rooms", "Add several");

    await app.enterText("Room names", "Room 1\nRoom 2\nRoom 3");
    await app.press("Add 3 rooms");

    expect(
      await app.findByText("“Room 2”: An archived item has this name. Restore it instead"),
    ).toBeOnTheScreen();
    expect(app.getByLabelText("Room names")).toHaveDisplayValue("Room 2");
  });

  test("is refused when it is longer than an office can have", async () => {
    const app = await openAsAdmin("Rooms", "Add several");

    await app.enterText("Room names", Array.from({ length: 501 }, (_, index) => `Exam ${index}`).join("\n"));
    await app.press("Add 501 rooms");

    expect(await app.findByText("This list has 501 entries, and the limit is 500")).toBeOnTheScreen();
  });

  test("stops when the form is discarded during the save", async () => {
    const app = await openAsAdmin("Rooms", "Add several");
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
    const app = await openAsAdmin("Rooms", "Add several");
    app.device.proxy.holdNextReply(/^POST \/rooms$/).then(({ deliver }) => deliver());
    app.device.proxy.dropNextReply(/^POST \/rooms$/);

    await app.enterText("Room names", "Lab, Consult, Surgery");
    await app.press("Add 3 rooms");

    expect(await app.findByText(/^Can’t reach Roomcue/)).toBeOnTheScreen();
    expect(app.getByLabelText("Room names")).toHaveProp("value", "Consult\nSurgery");
  });
});

describe("groups", () => {
  test("a new group has the selected members", async () => {
    const app = await openAsAdmin("Groups", "Add");

    await app.enterText("Group name", "Assistants");
    await app.press(/^Staff A/, "checkbox");
    await app.press("Save");
    await app.findByText("Added Assistants");

    expect((await api.get("/groups"))[0]).toMatchObject({ name: "Assistants", memberIds: [office.staff.id] });
  });

  test("removing one member keeps the member that another admin added", async () => {
    const { providerB, providerC, staff, group } = office;
    const app = await openAsAdmin("Groups", /^Doctors/);
    await app.press(/^Provider C/, "checkbox");
    await api.patch(`/groups/${group.id}`, { memberIds: [providerB.id, providerC.id, staff.id] });
    await app.findByRole("checkbox", { name: /^Staff A/, checked: true });

    await app.press("Save");
    await app.findByText("Saved Doctors");

    const [{ memberIds }] = await api.get("/groups");
    expect(new Set(memberIds)).toEqual(new Set([providerB.id, staff.id]));
  });

  test("adding one member keeps a removal that has not arrived yet", async () => {
    const app = await openAsAdmin("Groups", /^Doctors/);
    app.device.proxy.stallWebSockets();
    await api.patch(`/groups/${office.group.id}`, { memberIds: [] });

    await app.press(/^Staff A/, "checkbox");
    await app.press("Save");
    await app.findByText("Saved Doctors");

    expect((await api.get("/groups"))[0].memberIds).toEqual([office.staff.id]);
  });
});

describe("custom signals", () => {
  test("at the plan’s limit Add is disabled with a message", async () => {
    await office.update({ plan: "basic" });
    await Promise.all(["First", "Second", "Third"].map((label) => createSignal(label)));

    const app = await openAsAdmin("Custom signals");

    expect(await app.findByRole("button", { name: "Add" })).toBeDisabled();
    expect(
      app.getByText("Your plan includes 3 custom signals. Remove one to add another."),
    ).toBeOnTheScreen();
  });

  test("after a downgrade the message counts the unarchived signals to remove", async () => {
    const signals = await Promise.all(["A", "B", "C", "D", "E"].map((label) => createSignal(label)));
    await api.patch(`/signals/${signals[0].id}`, { archived: true });
    const app = await openAsAdmin("Custom signals");

    await office.update({ plan: "basic" });

    expect(
      await app.findByText("Your plan includes 3 custom signals. Remove 2 to add another."),
    ).toBeOnTheScreen();
  });

  test("a new signal has the chosen colour, urgency and default target", async () => {
    const app = await openAsAdmin("Custom signals", "Add");

    await app.enterText("Label", "X-rays ready");
    await app.press("Green", "radio");
    await app.press("3", "radio");
    await app.press("Default target: No default");
    await app.press("Doctors", "radio");
    await app.press("Save");
    await app.findByText("Added X-rays ready");

    expect((await api.get("/signals")).at(-1)).toMatchObject({
      label: "X-rays ready",
      colour: "#2E7D32",
      urgency: 3,
      defaultTargetKind: "group",
      defaultTargetGroupId: office.group.id,
    });
  });

  test("a default target can be removed while another admin renames the signal", async () => {
    const signal = await createSignal("X-rays ready", { defaultTargetKind: "next" });
    const app = await openAsAdmin("Custom signals", /^X-rays ready/, "Default target: Next available");
    await app.press("No default", "radio");
    await api.patch(`/signals/${signal.id}`, { label: "Scans ready" });
    await app.findByDisplayValue("Scans ready");

    await app.press("Save");
    await app.findByText("Saved Scans ready");

    expect((await api.get("/signals")).at(-1).defaultTargetKind).toBeNull();
  });
});
