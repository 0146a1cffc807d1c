import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/fixtures";
import { goOnline } from "../support/goOnline";
import { LONG_NOTE, createSampleOffice } from "../support/sampleOffice";
import { createLongRequest, createOfficeRequests } from "../support/sampleRequests";
import { COMPUTER_VIEWPORT } from "../support/viewports";

let office;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
});

const showSent = async (launchApp, contextOptions) => {
  const app = await launchApp({ member: office.staff, ...contextOptions });
  await app.page.getByRole("tab", { name: "Sent" }).click();
  return app;
};

const createEndedRequests = async () => {
  await office.providerB.postTransition(await office.createRequest({ queuedSeconds: 270 }), "done");
  await office.createRequest({ signal: "Step out first", queuedSeconds: 12 * 3600 });
  await office.admin.postTransition(
    await office.createRequest({ signal: "Urgent", queuedSeconds: 20 }),
    "cancel",
  );
};

const repeatSendOffline = async ({ page, proxy }) => {
  proxy.setOnline(false);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await clickButtons(page, /^Send again: Patient seated/);
};

test("an empty Sent says that nothing was sent today", async ({ launchApp }) => {
  const { page } = await showSent(launchApp);

  await expect(page.getByText("Nothing sent today")).toBeVisible();
  await checkScreen(page, "sent-empty");
});

test("Sent shows a delivered request's position in a Busy provider's queue", async ({ launchApp }) => {
  await createOfficeRequests(office);

  const { page } = await showSent(launchApp);

  await expect(page.getByText(/^Delivered · Busy until.* · 2nd in line$/)).toBeVisible();
  await checkScreen(page, "sent");
});

test("Sent names who cancelled a request", async ({ launchApp }) => {
  await createEndedRequests();

  const { page } = await showSent(launchApp);

  await expect(page.getByText("Cancelled by Dr. Okafor")).toBeVisible();
  await checkScreen(page, "sent-ended");
});

test("Sent lists a Pending send while offline", async ({ launchApp }) => {
  await createEndedRequests();
  const app = await showSent(launchApp);

  await repeatSendOffline(app);

  await expect(app.page.getByText("Pending", { exact: true })).toBeVisible();
  await checkScreen(app.page, "sent-pending");
});

test("Sent offers Try again for a rejected send", async ({ launchApp }) => {
  await createEndedRequests();
  const app = await showSent(launchApp);
  await repeatSendOffline(app);
  await office.admin.httpClient.patch(`/rooms/${office.room.id}`, { archived: true });

  await goOnline(app.page, app.proxy);

  await expect(app.page.getByRole("button", { name: /^Try again/ })).toBeVisible();
  await checkScreen(app.page, "sent-rejected");
});

test("Sent shows a long note beside long names", async ({ launchApp }) => {
  await createLongRequest(office);

  const { page } = await showSent(launchApp);

  await expect(page.getByText(LONG_NOTE)).toBeVisible();
  await checkScreen(page, "sent-long-text");
});

test("Sent on a computer is a grid whose cards in a row have one height", async ({ launchApp }) => {
  await createOfficeRequests(office);
  await createEndedRequests();

  const { page } = await showSent(launchApp, { viewport: COMPUTER_VIEWPORT });

  await checkScreen(page, "computer-sent-grid");
  const getCardBox = (name) => page.getByRole("button", { name }).locator("..").boundingBox();
  const { y, height } = await getCardBox(/Waiting.*Delivered/);
  expect(await getCardBox(/Waiting.*No device connected/)).toMatchObject({ y, height });
});
