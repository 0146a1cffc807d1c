import { pressAndroidBackButton } from "../support/backButton";
import { getTexts } from "../support/getTexts";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { showSettings } from "../support/showSettings";

const server = setUpTestServer();
let office;
let adminClient;

beforeEach(async () => {
  office = await createOffice(server);
  adminClient = office.admin.httpClient;
});

const showAdminSettings = (...names) => showSettings(server, office.admin, ...names);

test("a saved room is in the list at once, also without a socket", async () => {
  const app = await showAdminSettings("Rooms", "Add");
  app.device.proxy.stallWebSockets();

  await app.enterText("Room name", "  Room  10 ");
  await app.press("Save");
  await app.findByRole("heading", { name: "Rooms" });

  expect(getTexts(app.getAllByText(/^Room \d+$/))).toEqual(["Room 2", "Room 4", "Room 10"]);
});

test("a server error is shown at its field", async () => {
  const app = await showAdminSettings("Rooms", "Add");

  await app.enterText("Room name", "room 2");
  await app.press("Save");

  expect(await app.findByText("This name is already in use")).toBeOnTheScreen();
  expect(app.getByLabelText("Room name")).toHaveProp("aria-invalid", true);
});

test("a form that went offline can be saved after reconnecting", async () => {
  const app = await showAdminSettings("Rooms", "Add");
  await app.enterText("Room name", "Lab");

  await app.device.goOffline();
  await app.findByText("You can save when you’re back online. What you typed stays here.");
  await app.device.goOnline();
  await app.press("Save");

  expect(await app.findByText("Added Lab")).toBeOnTheScreen();
});

test("Android’s back button asks before it leaves a changed form", async () => {
  const app = await showAdminSettings("Rooms", "Add");
  await app.enterText("Room name", "Lab");

  pressAndroidBackButton();
  await app.press("Keep editing");

  expect(app.getByLabelText("Room name")).toHaveDisplayValue("Lab");
});

test("Discard leaves a changed form without saving", async () => {
  const app = await showAdminSettings("Rooms", /^Room 2/);
  await app.enterText("Room name", "Lab");

  await app.press("Back");
  await app.press("Discard");

  expect(await app.findByText("Room 2")).toBeOnTheScreen();
});

test("saving keeps another admin’s change that has not arrived yet", async () => {
  const app = await showAdminSettings("Rooms", /^Room 2/);
  app.device.proxy.stallWebSockets();
  await adminClient.patch(`/rooms/${office.room.id}`, { locationHint: "Upstairs" });

  await app.enterText("Room name", "Lab");
  await app.press("Save");
  await app.findByText("Saved Lab");

  expect((await adminClient.get("/rooms"))[0]).toMatchObject({ name: "Lab", locationHint: "Upstairs" });
});

test("another admin’s change updates only the untouched fields", async () => {
  const app = await showAdminSettings("Rooms", /^Room 2/);
  await app.enterText("Room name", "Lab");

  await adminClient.patch(`/rooms/${office.room.id}`, { name: "Surgery", locationHint: "Upstairs" });
  await app.findByDisplayValue("Upstairs");

  expect(app.getByLabelText("Room name")).toHaveDisplayValue("Lab");
});

test("a room that is deleted while its form is open can be added again", async () => {
  const app = await showAdminSettings("Rooms", /^Room 2/);
  await adminClient.delete(`/rooms/${office.room.id}`);
  await app.findByText("Someone just deleted this room. Save to add it again.");

  await app.press("Save");
  await app.findByText("Added Room 2");

  expect((await adminClient.get("/rooms"))[0]).toMatchObject({ name: "Room 2", locationHint: "Front hall" });
});
