import { act } from "@testing-library/react-native";
import { MINUTE_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { showSettings } from "../support/showSettings";

const SHOW_CODE_LABEL = /^Show a pairing code/;

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const showAdminSettings = (...names) => showSettings(server, office.admin, ...names);

/** Enters the shown code as another device would, and resolves to the name of the member that it signs in. */
const redeemShownCode = async (app) => {
  const codeElement = await app.findByText(/^\w{4}-\w{4}-\w{4}$/);
  const { member } = await server.httpClient.post("/pair", { code: codeElement.props.children });
  return member.displayName;
};

test.each([
  { names: ["Members", /^Staff A/], expectedName: "Staff A" },
  { names: ["Rooms", /^Room 2/], expectedName: "Room 2" },
  { names: [/^Avery Admin/], expectedName: "Avery Admin" },
])("an admin shows a code that signs in $expectedName", async ({ names, expectedName }) => {
  const app = await showAdminSettings(...names, SHOW_CODE_LABEL);

  expect(await redeemShownCode(app)).toBe(expectedName);
});

test("the dialog says when the room's computer has signed in", async () => {
  const app = await showAdminSettings("Rooms", /^Room 2/, SHOW_CODE_LABEL);

  await redeemShownCode(app);

  expect(await app.findByText("Room 2 is ready to use Roomcue.")).toBeOnTheScreen();
});

test("reactivating a room's computer shows its pairing code", async () => {
  const { code } = await office.admin.httpClient.post(`/rooms/${office.room.id}/pairing-code`);
  const { member } = await server.httpClient.post("/pair", { code });
  await office.admin.httpClient.patch(`/members/${member.id}`, { active: false });

  const app = await showAdminSettings("Members", /^Room 2/, "Reactivate");

  expect(await redeemShownCode(app)).toBe("Room 2");
});

test("an expired code can be replaced", async () => {
  const app = await showAdminSettings("Members", /^Staff A/, SHOW_CODE_LABEL);
  await app.findByText(/^Works once/);
  await server.advanceClock(10 * MINUTE_MS);
  act(() => app.device.scheduler.advanceTime(10 * MINUTE_MS));

  await app.press("Show a new code");

  expect(await redeemShownCode(app)).toBe("Staff A");
});

test("the dialog says that it needs a connection", async () => {
  const app = await showAdminSettings("Members", /^Staff A/);
  await app.device.goOffline();

  await app.press(SHOW_CODE_LABEL);

  expect(await app.findByText("Couldn’t get a code")).toBeOnTheScreen();
});
