import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";
import { LONG_ROOM_NAME } from "../../support/sampleOffice";

test("a pasted room name over 60 characters is rejected", async ({ newOfficeAdmin, showSettings }) => {
  const { page } = await showSettings(newOfficeAdmin);
  await clickButtons(page, "Rooms", "Add several");
  await page.getByLabel("Room names").fill(`Room 1\nRoom 2\n${LONG_ROOM_NAME}2`);

  await clickButtons(page, "Add 2 rooms");

  await expect(page.getByText("Use 60 characters or fewer").first()).toBeVisible();
  await checkScreen(page, "rooms-pasted");
});

test.describe("a pasted table of rooms", () => {
  let page;

  test.beforeEach(async ({ newOfficeAdmin, showSettings }) => {
    ({ page } = await showSettings(newOfficeAdmin));
    await clickButtons(page, "Rooms", "Add several");
    await page
      .getByLabel("Room names")
      .fill("Name\tRoom\tLocation\nDr. Lee\tExam 1\tEast\nDr. Kim\tExam 2\tWest");
  });

  test("asks which column has the names", async () => {
    await expect(page.getByText("Which column has the room names?")).toBeVisible();
    await checkScreen(page, "rooms-pasted-table");
  });

  test("takes its hints from the column after the chosen one", async () => {
    await page.getByRole("radio", { name: "Exam 1" }).click();

    await expect(page.getByRole("radio", { name: "East, West" })).toBeChecked();
    await page.getByText("Above the first room").scrollIntoViewIfNeeded();
    await checkScreen(page, "rooms-pasted-table-chosen");
  });
});
