import { createNewOfficeAdmin } from "../../support/newOffice";
import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/fixtures";
import { goOnline } from "../support/goOnline";
import { LONG_NAME, LONG_NOTE, LONG_ROOM_NAME, createSampleOffice } from "../support/sampleOffice";

let office;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
});

test("Received and the request's detail", async ({ openApp }) => {
  await office.fillQueue();
  const { page } = await openApp({ member: office.admin });
  await expect(page.getByText("Hygiene 1")).toBeVisible();
  await checkScreen(page, "received");

  await page.getByText("Hygiene 1").click();
  await expect(page.getByText("Sent by Jordan")).toBeVisible();
  await checkScreen(page, "request-detail");
});

test("empty and offline tabs", async ({ openApp }) => {
  const { page, proxy } = await openApp({ member: office.staff });
  await expect(page.getByText("Nothing waiting")).toBeVisible();
  await page.getByRole("tab", { name: "Sent" }).click();
  await checkScreen(page, "sent-empty");

  await page.getByRole("tab", { name: "Received" }).click();
  proxy.setOnline(false);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await checkScreen(page, "received-empty-offline");
});

test("a request's history loading and offline", async ({ openApp }) => {
  const { id } = await office.createRequest();
  // A later receipt would change the request, and so fetch its history a second time.
  await office.providerB.httpClient.post(`/requests/${id}/receipt`);
  const { page, proxy } = await openApp({ member: office.providerB });
  const historyReply = proxy.holdNextReply(new RegExp(`^GET /requests/${id}`));
  await page.getByText("Room 2").click();
  await historyReply;
  await checkScreen(page, "request-detail-loading");

  proxy.setOnline(false);
  await expect(page.getByText("The history needs a connection")).toBeVisible();
  await checkScreen(page, "request-detail-offline");
});

test("a Pending answer that loses the race", async ({ openApp }) => {
  const request = await office.createRequest({ target: office.groupTarget });
  const { page, proxy } = await openApp({ member: office.providerB });
  await page.getByText("Room 2").click();
  await expect(page.getByText("Sent by Jordan")).toBeVisible();
  proxy.setOnline(false);
  await page.getByRole("button", { name: /^On my way/ }).click();
  await checkScreen(page, "request-detail-pending");

  await office.providerC.postTransition(request, "ack");
  await goOnline(page, proxy);
  await expect(page.getByText("Already taken by Dr. Lindqvist")).toBeVisible();
  await checkScreen(page, "request-detail-conflict");
});

test("a notification's request that the device no longer has", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB });
  await expect(page.getByText("Nothing waiting")).toBeVisible();

  await page.evaluate(
    (data) => navigator.serviceWorker.dispatchEvent(new MessageEvent("message", { data })),
    { action: "open", memberId: office.providerB.id, requestClientId: "unknown" },
  );

  await expect(page.getByText("No longer in the queue")).toBeVisible();
  await checkScreen(page, "request-detail-ended");
});

test("full device storage", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB });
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

test("a corrupt outbox", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB });
  await page.evaluate(
    (key) => localStorage.setItem(key, "{"),
    `roomcue.member.${office.providerB.id}.outbox`,
  );

  await page.reload();

  await expect(page.getByText("Pending actions saved on this device couldn’t be read")).toBeVisible();
  await checkScreen(page, "received-corrupt-outbox");
});

test("Sent", async ({ openApp }) => {
  await office.fillQueue();
  await office.providerB.postTransition(await office.createRequest({ queuedSeconds: 270 }), "done");
  const { page } = await openApp({ member: office.staff });
  await page.getByRole("tab", { name: "Sent" }).click();
  await checkScreen(page, "sent");

  await page.getByRole("button", { name: /^Send again: Urgent/ }).click();
  await checkScreen(page, "sent-duplicate-confirmation");
});

test("Sent with requests that have ended", async ({ openApp }) => {
  await office.providerB.postTransition(await office.createRequest({ queuedSeconds: 270 }), "done");
  await office.createRequest({ signal: "Step out first", queuedSeconds: 12 * 3600 });
  const { page } = await openApp({ member: office.staff });
  await page.getByRole("tab", { name: "Sent" }).click();

  await expect(page.getByText("Expired")).toBeVisible();
  await checkScreen(page, "sent-done-today");
});

test("Send in an office without rooms", async ({ server, openApp }) => {
  const { page } = await openApp({ member: await createNewOfficeAdmin(server) });
  await expect(page.getByText("Set up your office")).toBeVisible();
  await checkScreen(page, "received-new-office");

  await clickButtons(page, "Send a signal");
  await checkScreen(page, "send-no-rooms");
});

test("Send when the chosen room is archived", async ({ openApp }) => {
  const { page } = await openApp({ member: office.staff });
  await clickButtons(page, "Send a signal", /^Urgent/);
  await page.getByRole("radio", { name: /^Room 2/ }).click();

  await office.admin.httpClient.patch(`/rooms/${office.room.id}`, { archived: true });

  await expect(page.getByText("The room you chose was just removed")).toBeVisible();
  await checkScreen(page, "send-room-removed");
});

test("the three steps of Send, ending in a Pending row", async ({ openApp }) => {
  await office.providerC.postTransition(await office.createRequest({ target: office.groupTarget }), "ack");
  await office.providerB.httpClient.patch("/members/me", { available: false });
  const { page, proxy } = await openApp({ member: office.staff });
  await page.getByRole("button", { name: "Send a signal" }).click();
  await checkScreen(page, "send-signal");

  await page.getByRole("button", { name: /^Ready for check/ }).click();
  await checkScreen(page, "send-room");

  await page.getByRole("radio", { name: /^Hygiene 1/ }).click();
  await checkScreen(page, "send-target");

  proxy.setOnline(false);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await page.getByRole("button", { name: "Send to next available" }).click();
  await expect(page.getByText("Pending", { exact: true })).toBeVisible();
  await checkScreen(page, "sent-pending");
});

test("long names and a long note", async ({ openApp }) => {
  const { httpClient } = office.admin;
  await httpClient.patch(`/rooms/${office.room.id}`, { name: LONG_ROOM_NAME, locationHint: LONG_ROOM_NAME });
  await httpClient.patch(`/members/${office.staff.id}`, { displayName: LONG_NAME });
  await office.createRequest({ note: LONG_NOTE, queuedSeconds: 4000 });
  const { page } = await openApp({ member: office.providerB });
  await expect(page.getByText(LONG_NOTE)).toBeVisible();
  await checkScreen(page, "received-long-text");

  await page.getByText(LONG_NOTE).click();
  await expect(page.getByText(/^Sent by/)).toBeVisible();
  await checkScreen(page, "request-detail-long-text");

  await clickButtons(page, "Back");
  await page.getByRole("button", { name: "Send a signal" }).click();
  await page.getByRole("button", { name: /^Ready for check/ }).click();
  await page.getByLabel("Add a note (optional)").fill(`${LONG_NOTE} More`);
  await checkScreen(page, "send-room-long-text");

  await page.getByLabel("Add a note (optional)").fill("");
  await page.getByRole("radio", { name: LONG_ROOM_NAME }).click();
  await page.getByRole("radio", { name: LONG_NAME }).click();
  await checkScreen(page, "send-target-long-text");
});

test("availability and Settings", async ({ openApp }) => {
  const { page } = await openApp({ member: office.providerB });
  await page.getByRole("button", { name: "Your status: Available" }).click();
  await checkScreen(page, "availability");

  await page.getByRole("radio", { name: /^Off duty until/ }).click();
  await checkScreen(page, "off-duty");

  await page.getByRole("button", { name: "Go off duty" }).click();
  await page.getByRole("tab", { name: "Settings" }).click();
  await checkScreen(page, "settings-off-duty");

  await page.getByRole("button", { name: "Sign out" }).click();
  await checkScreen(page, "sign-out-confirmation");
});
