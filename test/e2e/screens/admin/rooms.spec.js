import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";
import { LONG_ROOM_NAME } from "../../support/sampleOffice";

const archiveRoom = ({ admin, otherRoom }) =>
  admin.httpClient.patch(`/rooms/${otherRoom.id}`, { archived: true });

test("Rooms in Settings says that a new office has no rooms", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);

  await clickButtons(page, "Rooms");

  await expect(page.getByText("No rooms yet")).toBeVisible();
  await checkScreen(page, "rooms-empty");
});

test("Rooms in Settings has a section for archived rooms", async ({ office, showSettings }) => {
  await office.admin.httpClient.post("/rooms", { name: LONG_ROOM_NAME });
  await archiveRoom(office);
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Rooms");

  await expect(page.getByRole("heading", { name: "Archived" })).toBeVisible();
  await checkScreen(page, "rooms");
});

test("an archived room's form offers Restore", async ({ office, showSettings }) => {
  await archiveRoom(office);
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Rooms", /^Room 4/);

  await expect(page.getByRole("button", { name: "Restore" })).toBeVisible();
  await checkScreen(page, "room-form-archived");
});

test("a room's form disables Save while offline", async ({ office, showSettings }) => {
  const { page, proxy } = await showSettings(office.admin);
  await clickButtons(page, "Rooms", /^Room 2/);

  proxy.setOnline(false);

  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
  await checkScreen(page, "room-form-offline");
});
