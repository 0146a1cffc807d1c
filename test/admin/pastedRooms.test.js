import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { showSettings } from "../support/showSettings";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const showForm = () => showSettings(server, office.admin, "Rooms", "Add several");

const getRoomNames = async () => (await office.admin.httpClient.get("/rooms")).map(({ name }) => name);

describe("a pasted list of rooms", () => {
  test("adds each new room once", async () => {
    const app = await showForm();

    await app.enterText("Room names", "Room 1\r\n\r\nroom 2, Lab; Room 10\r\nROOM 1\r\n");
    await app.press("Add 3 rooms");
    await app.findByText("Added 3 rooms");

    expect(await getRoomNames()).toEqual(["Lab", "Room 1", "Room 2", "Room 4", "Room 10"]);
  });

  test("keeps and names the room that the server rejects", async () => {
    await office.admin.httpClient.patch(`/rooms/${office.room.id}`, { archived: true });
    const app = await showForm();

    await app.enterText("Room names", "Room 1\nRoom 2\nRoom 3");
    await app.press("Add 3 rooms");

    expect(
      await app.findByText("“Room 2”: An archived item has this name. Restore it instead"),
    ).toBeOnTheScreen();
    expect(app.getByLabelText("Room names")).toHaveDisplayValue("Room 2");
  });

  test("is rejected when it is longer than an office can have", async () => {
    const app = await showForm();

    await app.enterText("Room names", Array.from({ length: 501 }, (_, index) => `Exam ${index}`).join("\n"));
    await app.press("Add 501 rooms");

    expect(await app.findByText("This list has 501 entries, and the limit is 500")).toBeOnTheScreen();
  });

  test("says why the lines below the preview are skipped", async () => {
    const app = await showForm();
    const previewedNames = Array.from({ length: 20 }, (_, index) => `Exam ${index}`);

    await app.enterText("Room names", [...previewedNames, "Exam 1", "Room 2", "Room 4"].join("\n"));

    expect(await app.findByText("1 skipped · Listed twice 2 skipped · Already added")).toBeOnTheScreen();
  });

  test("stops when the form is discarded during the save", async () => {
    const app = await showForm();
    const firstResponse = app.device.proxy.holdNextResponse(/^POST \/rooms$/);
    await app.enterText("Room names", "Lab, Consult, Surgery");
    await app.press("Add 3 rooms");

    await app.press("Back");
    await app.press("Discard");
    await app.findByRole("heading", { name: "Rooms" });
    (await firstResponse).deliver();

    expect(await app.findByText("Added 1 room")).toBeOnTheScreen();
  });

  test("keeps the unconfirmed rooms when the connection breaks", async () => {
    const app = await showForm();
    app.device.proxy.holdNextResponse(/^POST \/rooms$/).then(({ deliver }) => deliver());
    app.device.proxy.dropNextResponse(/^POST \/rooms$/);

    await app.enterText("Room names", "Lab, Consult, Surgery");
    await app.press("Add 3 rooms");

    expect(await app.findByText(/^Can’t reach Roomcue/)).toBeOnTheScreen();
    expect(app.getByLabelText("Room names")).toHaveProp("value", "Consult\nSurgery");
  });

  test("skips its first line when that is marked as a heading", async () => {
    const app = await showForm();
    await app.enterText("Room names", "Our rooms\nLab");

    await app.press("First line is a heading", "switch");
    await app.press("Add 1 room");
    await app.findByText("Added 1 room");

    expect(await getRoomNames()).toEqual(["Lab", "Room 2", "Room 4"]);
  });
});

describe("a pasted table of rooms", () => {
  let app;

  beforeEach(async () => {
    app = await showForm();
    await app.enterText("Room names", "Name\tRoom\tLocation\nDr. Lee\tExam 1\tEast");
  });

  test("is not added before its column is chosen", async () => {
    await app.press("Add rooms");

    expect(await app.findByText("Tap the first room in the table below")).toBeOnTheScreen();
  });

  test("is read from the cell that the admin taps", async () => {
    await app.press("Exam 1", "radio");
    await app.press("Add 1 room");
    await app.findByText("Added 1 room");

    expect((await office.admin.httpClient.get("/rooms"))[0]).toMatchObject({
      name: "Exam 1",
      locationHint: "East",
    });
  });
});
