import { AccessibilityInfo } from "react-native";
import { HOUR_MS } from "../../src/constants/durations";
import { PRESS_GUARD_MS } from "../../src/utils/pressGuard";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { preloadRoomScreen, showRoomBoard, showRoomScreen } from "./roomSteps";

const SENT_TOAST = "Sent Patient seated · Room 2";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  await server.setClock("2027-01-08T15:00:00Z");
  office = await createOffice(server);
});

const getAcceptedRequests = async (app) => {
  await app.device.waitForEmptyOutbox();
  return office.staff.getRequests();
};

const selectProviderB = async (app) => {
  await app.press("Provider B", "radio");
  await app.findByRole("radio", { name: "Provider B", checked: true });
};

describe("a signal's button", () => {
  test("sends to Next available in two taps from Rooms", async () => {
    const app = await showRoomBoard(server, office.staff);

    await app.press("Room 2");
    await app.press("Send Patient seated to Next available");

    expect(await getAcceptedRequests(app)).toMatchObject([office.createDraft({ target: office.nextTarget })]);
  });

  test("sends to the selected provider", async () => {
    const app = await showRoomScreen(server, office.staff);
    await selectProviderB(app);

    await app.press("Send Patient seated to Provider B");

    expect(await getAcceptedRequests(app)).toMatchObject([{ targetMemberId: office.providerB.id }]);
  });

  test("sends to the signal's default group instead of the selected provider", async () => {
    await office.admin.httpClient.post("/signals", {
      label: "Room turnover",
      colour: "#546E7A",
      urgency: 1,
      defaultTargetKind: "group",
      defaultTargetGroupId: office.group.id,
    });
    const app = await showRoomScreen(server, office.staff);
    await selectProviderB(app);

    await app.press("Send Room turnover to Doctors");

    expect(await getAcceptedRequests(app)).toMatchObject([{ targetGroupId: office.group.id }]);
  });

  test("says why its target cannot be reached", async () => {
    await office.providerB.disconnect();
    const app = await showRoomScreen(server, office.staff);

    await selectProviderB(app);

    expect(app.getByRole("button", { name: /^Send Urgent to Provider B/ })).toHaveTextContent(
      /No device connected/,
    );
  });

  test("offers Undo", async () => {
    const app = await showRoomScreen(server, office.staff);
    await app.press(/^Send Patient seated/);

    await app.press("Undo");

    expect(await getAcceptedRequests(app)).toMatchObject([{ status: "cancelled" }]);
  });

  test("ignores the second half of a double tap on the tile", async () => {
    const app = await showRoomBoard(server, office.staff);
    app.device.scheduler.pauseTime();
    await app.press("Room 2");

    await app.pressImmediately(/^Send Urgent/);

    expect(app.device.getState().openRequests).toEqual([]);
  });

  test("ignores the second half of a double tap on itself", async () => {
    const app = await showRoomScreen(server, office.staff);
    app.device.scheduler.pauseTime();
    await app.press(/^Send Patient seated/);

    await app.pressImmediately(/^Send Patient seated/);

    await app.findByText(SENT_TOAST);
    expect(app.queryByText("Already waiting")).not.toBeOnTheScreen();
  });
});

describe("the preloaded room screen", () => {
  test("sends for the room whose tile was pressed", async () => {
    const app = await preloadRoomScreen(server, office.staff);
    await app.press("Room 4");

    await app.press(/^Send Patient seated/);

    expect(await getAcceptedRequests(app)).toMatchObject([{ roomId: office.otherRoom.id }]);
  });

  test("ignores the second half of a double tap on the tile", async () => {
    const app = await preloadRoomScreen(server, office.staff);
    app.device.scheduler.pauseTime();
    app.device.scheduler.advanceTime(PRESS_GUARD_MS);
    await app.press("Room 4");

    await app.pressImmediately(/^Send Urgent/);

    expect(app.device.getState().openRequests).toEqual([]);
  });

  test("announces only the room whose tile was pressed", async () => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    const app = await preloadRoomScreen(server, office.staff);

    await app.press("Room 4");

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Room 4"]]);
  });

  test("shows a change that arrived while it was hidden", async () => {
    const app = await preloadRoomScreen(server, office.staff);
    await office.providerB.disconnect();
    await app.findByText("No device connected");

    await app.press("Room 4");

    expect(app.getByRole("radio", { name: "Provider B" })).toHaveTextContent(/No device connected/);
  });
});

describe("the selected target", () => {
  let app;

  beforeEach(async () => {
    app = await showRoomScreen(server, office.staff);
    await selectProviderB(app);
  });

  test.each([
    ["Room 2", "Provider B"],
    ["Room 4", "Next available"],
  ])("of %s is %s after Provider B was selected in Room 2", async (roomName, expectedName) => {
    await app.press("Back");

    await app.press(roomName);

    expect(await app.findByRole("radio", { name: expectedName })).toBeChecked();
  });

  test("is Next available again on the next day", async () => {
    await app.device.goOffline();

    app.device.scheduler.advanceTime(24 * HOUR_MS);

    expect(await app.findByRole("radio", { name: "Next available", checked: true })).toBeOnTheScreen();
  });

  test("is Next available again when the provider is deactivated", async () => {
    await office.admin.httpClient.patch(`/members/${office.providerB.id}`, { active: false });

    expect(await app.findByRole("radio", { name: "Next available", checked: true })).toBeOnTheScreen();
  });
});

describe("Add a note or choose someone else", () => {
  let app;

  beforeEach(async () => {
    app = await showRoomScreen(server, office.staff);
    await selectProviderB(app);
    await app.press("Add a note or choose someone else");
    await app.press("Patient seated");
  });

  test("skips the room step and keeps the selected target", async () => {
    expect(await app.findByRole("button", { name: "Send to Provider B" })).toBeOnTheScreen();
  });

  test("sends a note", async () => {
    await app.press("Add a note");
    await app.enterText("Add a note (optional)", "Bring gauze");
    await app.press("Continue with Room 2");

    await app.press("Send to Provider B");

    await app.findByText(SENT_TOAST);
    expect(await office.staff.getRequests()).toMatchObject([{ note: "Bring gauze" }]);
  });

  test("returns to the room screen after the send", async () => {
    await app.press("Send to Provider B");

    expect(await app.findByText("In this room")).toBeOnTheScreen();
  });
});

test("the room screen lists only its own room's requests", async () => {
  await office.createRequest({ target: office.groupTarget });
  await office.createRequest({ roomId: office.otherRoom.id, target: office.admin.target });

  const app = await showRoomScreen(server, office.staff);

  expect(await app.findByHintText("Opens the request")).toHaveTextContent(/Patient seated.*Doctors/);
});

test("the room screen says when its room has been archived", async () => {
  const app = await showRoomScreen(server, office.staff);

  await office.admin.httpClient.patch(`/rooms/${office.room.id}`, { archived: true });

  expect(await app.findByText("This room isn’t in use")).toBeOnTheScreen();
});
