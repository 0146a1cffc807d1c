import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/fixtures";
import { goOnline } from "../support/goOnline";
import { LONG_NOTE, createSampleOffice } from "../support/sampleOffice";
import { createLongRequest } from "../support/sampleRequests";

let office;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
});

/** Shows the detail of Dr. Haddad's only request. */
const showDetail = async (launchApp) => {
  const app = await launchApp({ member: office.providerB });
  await clickButtons(app.page, /From /);
  await expect(app.page.getByText(/^Sent by/)).toBeVisible();
  return app;
};

test("the detail names who passed the request on", async ({ launchApp }) => {
  const note = "Polish finished, one question for you";
  const request = await office.createRequest({ target: office.admin.target, note, queuedSeconds: 95 });
  await office.admin.postTransition(request, "reassign", office.providerB.target);

  const { page } = await showDetail(launchApp);

  await expect(page.getByText("Passed on by Dr. Okafor to you")).toBeVisible();
  await checkScreen(page, "request-detail");
});

test("the detail shows progress while its history loads", async ({ launchApp }) => {
  const { id } = await office.createRequest();
  // A later receipt would change the request's version, which fetches its history a second time.
  await office.providerB.httpClient.post(`/requests/${id}/receipt`);
  const { page, proxy } = await launchApp({ member: office.providerB });
  proxy.holdNextResponse(new RegExp(`^GET /requests/${id}`));

  await clickButtons(page, /From Jordan/);

  await expect(page.getByText("Loading the history…")).toBeVisible();
  await checkScreen(page, "request-detail-loading");
});

test("the offline detail says that the history needs a connection", async ({ launchApp }) => {
  await office.createRequest();
  const { page, proxy } = await launchApp({ member: office.providerB });
  await expect(page.getByText("Room 2")).toBeVisible();
  proxy.setOnline(false);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();

  await clickButtons(page, /From Jordan/);

  await expect(page.getByText("The history needs a connection")).toBeVisible();
  await checkScreen(page, "request-detail-offline");
});

test("the detail marks a Pending answer as unconfirmed", async ({ launchApp }) => {
  await office.createRequest();
  const { page, proxy } = await showDetail(launchApp);
  proxy.setOnline(false);

  await clickButtons(page, /^On my way/);

  await expect(page.getByText("Your last tap isn’t confirmed yet")).toBeVisible();
  await checkScreen(page, "request-detail-pending");
});

test("the detail names the assignee after a conflicting answer", async ({ launchApp }) => {
  const request = await office.createRequest({ target: office.groupTarget });
  const { page, proxy } = await showDetail(launchApp);
  proxy.setOnline(false);
  await clickButtons(page, /^On my way/);
  await office.providerC.postTransition(request, "ack");

  await goOnline(page, proxy);

  await expect(page.getByText("Already taken by Dr. Lindqvist")).toBeVisible();
  await checkScreen(page, "request-detail-conflict");
});

test("the detail shows a long note beside long names", async ({ launchApp }) => {
  await createLongRequest(office);

  const { page } = await showDetail(launchApp);

  await expect(page.getByText(LONG_NOTE).last()).toBeVisible();
  await checkScreen(page, "request-detail-long-text");
});

test("a notification for an unknown request says that it left the queue", async ({ launchApp }) => {
  const { page } = await launchApp({ member: office.providerB });
  await expect(page.getByText("Nothing waiting")).toBeVisible();

  await page.evaluate(
    (data) => navigator.serviceWorker.dispatchEvent(new MessageEvent("message", { data })),
    { action: "open", memberId: office.providerB.id, requestClientId: "unknown" },
  );

  await expect(page.getByText("No longer in the queue")).toBeVisible();
  await checkScreen(page, "request-detail-ended");
});

test("Send to someone else asks for the new recipient", async ({ launchApp }) => {
  await office.createRequest();
  const { page } = await showDetail(launchApp);

  await clickButtons(page, "Send to someone else");

  await expect(page.getByText("Who should get it?")).toBeVisible();
  await checkScreen(page, "handover");
});

test("Change room preselects the request's room", async ({ launchApp }) => {
  await office.createRequest();
  const { page } = await showDetail(launchApp);

  await clickButtons(page, "Change room");

  await expect(page.getByRole("radio", { name: /^Room 2/ })).toBeChecked();
  await checkScreen(page, "handover-room");
});
