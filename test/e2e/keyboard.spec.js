import { expect, test } from "./support/fixtures";
import { createSampleOffice } from "./support/sampleOffice";
import { COMPUTER_VIEWPORT } from "./support/viewports";

const MAX_TAB_COUNT = 25;

/** Presses Tab until the control has the focus, then Enter. */
const pressByKeyboard = async (page, role, name) => {
  const control = page.getByRole(role, { name });
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press("Tab");
  }
  await expect(control).toBeFocused();
  await page.keyboard.press("Enter");
};

test("a request is opened and answered by keyboard alone", async ({ server, launchApp }) => {
  const office = await createSampleOffice(server);
  await office.createRequest();
  const { page } = await launchApp({ member: office.providerB, viewport: COMPUTER_VIEWPORT });

  await pressByKeyboard(page, "button", /^Patient seated/);
  await page.getByText("Sent by Jordan").waitFor();
  await pressByKeyboard(page, "button", /^On my way/);

  await expect.poll(office.staff.getRequests).toMatchObject([{ status: "acknowledged" }]);
});

test("the tone is changed by keyboard alone", async ({ server, launchApp }) => {
  const { staff } = await createSampleOffice(server);
  const { page } = await launchApp({ member: staff, viewport: COMPUTER_VIEWPORT });

  await pressByKeyboard(page, "tab", "Settings");
  await pressByKeyboard(page, "button", /^This browser/);
  await pressByKeyboard(page, "radio", "Marimba");

  await expect.poll(() => staff.httpClient.get("/prefs")).toMatchObject([{ tone: "marimba" }]);
});
