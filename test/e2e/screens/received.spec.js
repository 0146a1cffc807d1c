import { createNewOfficeAdmin } from "../../support/newOffice";
import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";
import { LONG_NOTE, createSampleOffice } from "../support/sampleOffice";
import { createLongRequest, createOfficeRequests, createProviderRequests } from "../support/sampleRequests";
import { COMPUTER_VIEWPORT } from "../support/viewports";

let office;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
});

test("Received names who passed a request on", async ({ launchApp }) => {
  await createProviderRequests(office);
  const { page } = await launchApp({ member: office.providerB });
  await page.getByRole("radio", { name: "For me" }).click();

  await expect(page.getByText("From Jordan · Passed on by Dr. Okafor")).toBeVisible();
  await checkScreen(page, "received-lateness");
});

test("Received marks the request that the member has acknowledged", async ({ launchApp }) => {
  await office.fillQueue();
  const { page } = await launchApp({ member: office.admin });
  await page.getByRole("radio", { name: "For me" }).click();

  await expect(page.getByText("You’re on the way")).toBeVisible();
  await checkScreen(page, "received");
});

test("Whole office marks a recipient without a connected device", async ({ launchApp }) => {
  await createOfficeRequests(office);
  const { page } = await launchApp({ member: office.admin });

  await page.getByRole("radio", { name: "Whole office" }).click();

  await expect(page.getByText("No device connected")).toBeVisible();
  await checkScreen(page, "received-whole-office");
});

test("Whole office on a computer has cards of one height in a row", async ({ launchApp }) => {
  await createOfficeRequests(office);
  await office.fillQueue();
  const { page } = await launchApp({ member: office.admin, viewport: COMPUTER_VIEWPORT });

  await page.getByRole("radio", { name: "Whole office" }).click();

  await checkScreen(page, "computer-whole-office");
  const cardHeights = await page
    .getByRole("button", { name: /From / })
    .evaluateAll((buttons) => buttons.map((button) => button.parentElement.offsetHeight));
  expect(new Set(cardHeights.slice(0, 3)).size).toBe(1);
});

test("a small window shows three requests with their buttons", async ({ launchApp }) => {
  await createProviderRequests(office);
  await office.createRequest({ signal: "Urgent" });
  const { page } = await launchApp({ member: office.providerB, viewport: { width: 400, height: 600 } });

  await page.getByRole("radio", { name: "For me" }).click();

  await checkScreen(page, "received-small-window");
  await expect(page.getByRole("button", { name: /^On my way/ }).nth(2)).toBeInViewport({ ratio: 1 });
});

test("an empty Received offers Retry while offline", async ({ launchApp }) => {
  const { page, proxy } = await launchApp({ member: office.staff });
  await expect(page.getByText("Nothing waiting")).toBeVisible();
  await page.evaluate(() => document.fonts.ready);

  proxy.setOnline(false);

  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await checkScreen(page, "received-empty-offline");
});

test("Received asks a new office's admin to set it up", async ({ server, launchApp }) => {
  const { page } = await launchApp({ member: await createNewOfficeAdmin(server) });

  await expect(page.getByText("Set up your office")).toBeVisible();
  await checkScreen(page, "received-new-office");
});

test("an offline Done shows a Pending toast", async ({ launchApp }) => {
  await createProviderRequests(office);
  const { page, proxy } = await launchApp({ member: office.providerB });
  await page.getByRole("radio", { name: "For me" }).click();
  proxy.setOnline(false);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();

  await page.getByRole("button", { name: /^Done/ }).first().click();

  await expect(
    page.getByText("Pending: Ready for check · Room 4 will be finished when you’re online"),
  ).toBeVisible();
  await checkScreen(page, "received-pending");
});

test("Received shows a long note beside long names", async ({ launchApp }) => {
  await createLongRequest(office);

  const { page } = await launchApp({ member: office.providerB });

  await expect(page.getByText(LONG_NOTE)).toBeVisible();
  await checkScreen(page, "received-long-text");
});

test("Received reports that the device's storage is full", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB, expectedError: "QuotaExceededError" });
  await expect(page.getByText("Nothing waiting")).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("The quota has been exceeded", "QuotaExceededError");
    };
  });

  await office.createRequest();

  await expect(page.getByText("This device’s storage is full")).toBeVisible();
  await checkScreen(page, "received-storage-full");
});

test("Received reports a corrupt outbox", async ({ launchApp }) => {
  const { page } = await launchApp({
    member: office.providerB,
    expectedError: "Loading the record outbox failed",
  });
  await page.evaluate(
    (key) => localStorage.setItem(key, "{"),
    `roomcue.member.${office.providerB.id}.outbox`,
  );

  await page.reload();

  await expect(page.getByText("Pending actions saved on this device couldn’t be read")).toBeVisible();
  await checkScreen(page, "received-corrupt-outbox");
});
