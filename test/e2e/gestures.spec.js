import { createOffice } from "../support/office";
import { expect, test } from "./support/fixtures";

let office;
let request;
let page;

test.beforeEach(async ({ server, launchApp }) => {
  office = await createOffice(server);
  request = await office.createRequest();
  ({ page } = await launchApp({ member: office.staff }));
});

const swipeSentRow = async (roomName, startX) => {
  const row = page.getByRole("button", { name: new RegExp(`${roomName}.*Waiting`) });
  await row.hover();
  const { y, height } = await row.boundingBox();
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX - 220, y + height / 2, { steps: 12 });
  await page.mouse.up();
};

const getStatus = async ({ id }) => (await office.staff.getRequest({ id })).status;

test("a double click on a signal chooses no room", async () => {
  await page.getByRole("button", { name: "Send a signal" }).click();
  const signalButton = page.getByRole("button", { name: /^Ready for check/ });

  // The first room appears at this position.
  await signalButton.dblclick({ position: { x: 60, y: 8 } });

  await expect(page.getByRole("radio", { name: /^Room 2/ })).not.toBeChecked();
});

test("a swipe cancels a Sent row", async () => {
  await page.getByRole("tab", { name: "Sent" }).click();

  await swipeSentRow("Room 2", 290);

  await expect.poll(() => getStatus(request)).toBe("cancelled");
});

test("a swipe from where Android's back gesture starts cancels nothing", async () => {
  const laterRequest = await office.createRequest({ roomId: office.otherRoom.id });
  await page.getByRole("tab", { name: "Sent" }).click();

  await swipeSentRow("Room 2", 360 - 30);

  // With a mouse the drag ends as a click, which opens the request.
  await page.getByRole("button", { name: "Back" }).click();
  // The outbox is ordered, so once a later cancel has arrived, an earlier one would have too.
  await swipeSentRow("Room 4", 290);
  await expect.poll(() => getStatus(laterRequest)).toBe("cancelled");
  expect(await getStatus(request)).toBe("waiting");
});
