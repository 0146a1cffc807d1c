import { waitFor } from "@testing-library/react-native";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { createRoomComputer } from "../support/roomComputer";
import { showSettings } from "../support/showSettings";

const server = setUpTestServer();
let office;
let adminClient;

beforeEach(async () => {
  office = await createOffice(server);
  adminClient = office.admin.httpClient;
});

const showAdminSettings = (...names) => showSettings(server, office.admin, ...names);

const getRoomNames = async () => (await adminClient.get("/rooms")).map(({ name }) => name);

test("an unused room is deleted", async () => {
  const app = await showAdminSettings("Rooms", /^Room 2/, "Delete room", "Delete");

  expect(await app.findByText("Deleted Room 2")).toBeOnTheScreen();
  expect(await getRoomNames()).toEqual(["Room 4"]);
});

test("a used room is archived instead of deleted", async () => {
  await office.createRequest();

  const app = await showAdminSettings("Rooms", /^Room 2/, "Delete room", "Delete");

  expect(await app.findByText("Archived Room 2, because it has been used")).toBeOnTheScreen();
});

test("deleting a room with a computer says that the computer will be signed out", async () => {
  await createRoomComputer(server, office);

  const app = await showAdminSettings("Rooms", /^Room 2/, "Delete room");

  expect(await app.findByText(/Its computer will be signed out\.$/)).toBeOnTheScreen();
});

test("deleting a room without a computer does not mention one", async () => {
  const app = await showAdminSettings("Rooms", /^Room 2/, "Delete room");

  expect(await app.findByText(/and you can restore it\.$/)).toBeOnTheScreen();
});

test("Teammates can answer here is saved for its room alone", async () => {
  const app = await showAdminSettings("Rooms", /^Room 2/);
  await app.press("Teammates can answer here", "switch");

  await app.press("Save");

  await app.findByText("Saved Room 2");
  expect(await adminClient.get("/rooms")).toMatchObject([{ allowsAnswers: true }, { allowsAnswers: false }]);
});

test("an archived room can be restored", async () => {
  await adminClient.patch(`/rooms/${office.room.id}`, { archived: true });

  const app = await showAdminSettings("Rooms", /^Room 2/, "Restore");
  await app.findByText("Restored Room 2");

  expect((await adminClient.get("/rooms"))[0].archived).toBe(false);
});

test("a room’s computer replaces the admin’s session", async () => {
  const app = await showAdminSettings(
    "Rooms",
    /^Room 2/,
    /^Use as this room’s computer/,
    "Use for this room",
  );

  expect(await app.findByRole("tab", { name: "Room 2", selected: true })).toBeOnTheScreen();
});

test("becoming a room’s computer revokes the admin’s token", async () => {
  const app = await showAdminSettings("Rooms", /^Room 2/, /^Use as this room’s computer/);
  const { httpClient } = app.device.getSession();

  await app.press("Use for this room");

  await waitFor(() => expect(httpClient.get("/office")).rejects.toMatchObject({ status: 401 }));
});

test("becoming a room’s computer can be retried after a lost response", async () => {
  const app = await showAdminSettings("Rooms", /^Room 2/, /^Use as this room’s computer/);
  app.device.proxy.dropNextResponse(/^POST \/pair$/);
  await app.press("Use for this room");
  await app.findByText(/^Can’t reach Roomcue/);

  await app.press(/^Use as this room’s computer/);
  await app.press("Use for this room");

  expect(await app.findByRole("tab", { name: "Room 2", selected: true })).toBeOnTheScreen();
});

test("becoming a room’s computer warns of Pending actions", async () => {
  const app = await showAdminSettings("Rooms", /^Room 2/);
  await app.device.goOffline();
  await app.device.getSession().sendSignal(office.createDraft());

  await app.press(/^Use as this room’s computer/);

  expect(await app.findByText(/1 action is still Pending and will be lost/)).toBeOnTheScreen();
});
