import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";
import { LONG_ROOM_NAME } from "../../support/sampleOffice";

test("a pasted list of rooms with a name that is too long", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);
  await clickButtons(page, "Rooms", "Add several");
  await page.getByLabel("Room names").fill(`Room 1\nRoom 2\n${LONG_ROOM_NAME}2`);

  await clickButtons(page, "Add 2 rooms");

  await expect(page.getByText("Use 60 characters or fewer").first()).toBeVisible();
  await checkScreen(page, "rooms-pasted");
});
