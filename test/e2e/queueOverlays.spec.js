import { createOffice } from "../support/office";
import { clickButtons } from "./support/clickButtons";
import { expect, test } from "./support/fixtures";

let office;
let page;

// A list of group requests that is longer than the screen, so that every overlay covers a row.
test.beforeEach(async ({ server, launchApp }) => {
  office = await createOffice(server);
  for (let count = 0; count < 6; count += 1) {
    await office.createRequest({ signal: "Urgent", target: office.groupTarget });
  }
  ({ page } = await launchApp({ member: office.providerB }));
  // The first click on a page removes the banner about its sound, which moves the rows.
  await page.getByRole("radio", { name: "For me" }).click();
});

/**
 * Clicks `control`, and resolves to the text of the button that a second click at its position would press.
 * Both steps run in the page, so that a slow test machine cannot delay the second.
 */
const getSecondClickTarget = async (control) => {
  await control.click({ trial: true });
  return control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    await new Promise(requestAnimationFrame);
    return document.elementFromPoint(x + width / 2, y + height / 2).closest("button")?.textContent ?? null;
  });
};

test("a double click on Available presses nothing under the sheet", async () => {
  await clickButtons(page, "Your status: Available");

  expect(await getSecondClickTarget(page.getByRole("radio", { name: "Available" }))).toBeNull();
});

test("a double click on Tomorrow presses nothing under the sheet", async () => {
  await clickButtons(page, "Your status: Available");

  expect(await getSecondClickTarget(page.getByRole("button", { name: "Tomorrow" }))).toBeNull();
});

test("a double click on a toast's OK presses nothing under the toast", async () => {
  await page.getByRole("button", { name: /^Done/ }).first().click();

  expect(await getSecondClickTarget(page.getByRole("button", { name: "OK", exact: true }))).toBeNull();
});

test("the Send button has no label while the list runs under it", async () => {
  await expect(page.getByRole("button", { name: "Send a signal" })).not.toContainText("Send");
});

test("at the end of the list the Send button has its label, below the last Done", async () => {
  const sendButton = page.getByRole("button", { name: "Send a signal" });

  await page.mouse.wheel(0, 2000);

  await expect(sendButton).toContainText("Send");
  const doneBox = await page.getByRole("button", { name: /^Done/ }).last().boundingBox();
  expect(doneBox.y + doneBox.height).toBeLessThan((await sendButton.boundingBox()).y);
});

test("the toast of the previous signal does not cover Urgent in Send", async () => {
  await clickButtons(page, "Send a signal", /^Patient seated/);
  await page.getByRole("radio", { name: /^Room 4/ }).click();
  await clickButtons(page, "Send to next available");
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();

  await clickButtons(page, "Send a signal");

  await expect(page.getByRole("button", { name: /^Urgent/ })).toBeInViewport({ ratio: 1 });
  expect(await page.getByRole("alert").count()).toBe(0);
});
