import { createOffice } from "../support/office";
import { clickButtons } from "./support/clickButtons";
import { expect, test } from "./support/fixtures";

const OFFICE_ITEM_LIMIT = 500;
const MAX_RENDERED_COUNT = 100;

let office;

test.beforeAll(async ({ server }) => {
  const displayNames = Array.from({ length: OFFICE_ITEM_LIMIT }, (_, index) => `Member ${index + 1}`);
  office = await createOffice(server);
  await server.httpClient.post(`/fixtures/offices/${office.id}/providers`, {
    displayNames: displayNames.slice(office.members.length),
  });
  // The office starts with two rooms.
  for (let number = 3; number <= OFFICE_ITEM_LIMIT; number += 1) {
    await office.admin.httpClient.post("/rooms", { name: `Exam ${number}` });
  }
});

const showRoomList = async (page) => {
  await page.getByRole("tab", { name: "Settings" }).click();
  await clickButtons(page, "Rooms");
};

const showRoomStep = (page) => clickButtons(page, "Send a signal", /^Urgent/);

const showTargetStep = async (page) => {
  await showRoomStep(page);
  await page.getByRole("radio", { name: "Exam 3", exact: true }).click();
};

for (const { listName, showList, itemName } of [
  { listName: "Rooms", showList: showRoomList, itemName: "Exam" },
  { listName: "Send's room step", showList: showRoomStep, itemName: "Exam" },
  { listName: "Send's target step", showList: showTargetStep, itemName: "Member" },
]) {
  const itemPattern = new RegExp(`^${itemName} \\d+$`);

  test(`${listName} renders only a part of 500 items`, async ({ launchApp }) => {
    const { page } = await launchApp({ member: office.admin });

    await showList(page);

    await expect(page.getByText(`${itemName} 20`, { exact: true })).toBeAttached();
    expect(await page.getByText(itemPattern).count()).toBeLessThan(MAX_RENDERED_COUNT);
  });

  test(`${listName} finds the last of 500 items`, async ({ launchApp }) => {
    const { page } = await launchApp({ member: office.admin });
    await showList(page);

    await page.getByRole("searchbox").pressSequentially("500");

    await expect(page.getByText(itemPattern)).toHaveText([`${itemName} 500`]);
  });
}
