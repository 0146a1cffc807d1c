import { createOffice } from "../support/office";
import { expect, test } from "./support/fixtures";
import { COMPUTER_VIEWPORT } from "./support/viewports";

const REQUEST_COUNT = 40;
const MAX_RENDERED_COUNT = 18;

let office;

test.beforeAll(async ({ server }) => {
  office = await createOffice(server);
  for (let index = 1; index < REQUEST_COUNT; index += 1) await office.createRequest();
  await office.createRequest({ roomId: office.otherRoom.id });
});

test("the grid renders only the cards near the viewport", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB, viewport: COMPUTER_VIEWPORT });

  await expect(page.getByRole("timer").nth(8)).toBeInViewport();

  await expect.poll(() => page.getByRole("timer").count()).toBeLessThanOrEqual(MAX_RENDERED_COUNT);
  await expect(page.getByRole("timer").last()).not.toBeInViewport();
});

test("scrolling the grid reaches the last request", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB, viewport: COMPUTER_VIEWPORT });
  await page.getByRole("timer").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, COMPUTER_VIEWPORT.height);
    expect(await page.getByText("Room 4").count()).toBe(1);
  }).toPass({ intervals: [100] });
});
