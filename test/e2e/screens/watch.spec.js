import { ROW_MOVE_GUARD_MS } from "../../../src/constants/durations";
import { createWatchRecentSend, createWatchRow } from "../../fakes/fakePhone";
import { checkScreen } from "../support/checkScreen";
import { expect } from "../support/fixtures";
import { LONG_NAME, LONG_NOTE, LONG_ROOM_NAME } from "../support/sampleOffice";
import { test } from "../support/watchGallery";

const ON_THE_WAY = {
  status: "acknowledged",
  assigneeText: "You’re on the way",
  actions: ["done", "release"],
};
const OFFLINE = { connection: "offline", lastSyncText: "10:02 AM" };

const createRows = () => [
  createWatchRow({
    signalLabel: "Urgent",
    signalColor: "#C62828",
    roomName: "Room 4",
    senderName: "Maya",
    waitSeconds: 42,
  }),
  createWatchRow({
    signalLabel: "Ready for check",
    signalColor: "#00796B",
    roomName: "Hygiene 1",
    locationHint: "By reception",
    targetText: "To next available",
    note: "Polish finished, one question for you",
    waitSeconds: 378,
  }),
  createWatchRow({ ...ON_THE_WAY, waitSeconds: 125 }),
];

const RECENT_SENDS = [
  createWatchRecentSend({
    signalLabel: "Room turnover",
    signalColor: "#546E7A",
    roomName: "Room 4",
    targetName: "Assistants",
  }),
  createWatchRecentSend(),
  createWatchRecentSend({ roomName: "Consult", status: "waiting" }),
  createWatchRecentSend({ roomName: "Room 10", status: "unreachable", targetName: "Dr. Haddad" }),
];

const pressButton = async ({ page, face }, name) => {
  const button = face.getByRole("button", { name });
  await button.waitFor();
  await page.waitForTimeout(ROW_MOVE_GUARD_MS);
  await button.click();
};

/** Each face has its own navigation. */
const openOnAllFaces = async ({ page }, name) => {
  const buttons = page.getByRole("button", { name });
  await expect(buttons).toHaveCount(4);
  await page.waitForTimeout(ROW_MOVE_GUARD_MS);
  await buttons.evaluateAll((elements) => elements.forEach((element) => element.click()));
};

const checkState = async ({ page, face }, text, name) => {
  await expect(face.getByText(text).first()).toBeInViewport();
  await checkScreen(page, `watch-${name}`);
};

const rotateCrown = ({ page }, distance) =>
  page.evaluate((value) => window.gallery.watch.rotateCrown(value), distance);

const runTimersUntil = (gallery, text) =>
  expect(async () => {
    await gallery.runTimers();
    await expect(gallery.face.getByText(text)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

test("Received and a request's detail", async ({ gallery }) => {
  await gallery.sendQueue();
  await checkState(gallery, "Nothing waiting", "received-empty");

  await gallery.sendQueue({ rows: createRows(), omittedCount: 12 });
  await checkState(gallery, "2 waiting", "received");

  await rotateCrown(gallery, 1000);
  await checkState(gallery, "12 more on your phone", "received-end");

  await openOnAllFaces(gallery, /^Ready for check/);
  await checkState(gallery, "Polish finished", "request");

  await gallery.sendQueue({ rows: [{ ...createRows()[1], ...ON_THE_WAY, note: null }] });
  await checkState(gallery, "You’re on the way", "request-acknowledged");
});

test("a swipe to the right returns to Received", async ({ gallery }) => {
  const { page, face } = gallery;
  await gallery.sendQueue({ rows: createRows() });
  await pressButton(gallery, /^Urgent/);
  const { x, y } = await face.getByRole("heading", { name: "Room 4" }).boundingBox();

  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 130, y + 14, { steps: 8 });
  await page.mouse.up();

  await expect(face.getByText("2 waiting")).toBeVisible();
});

test("an offline phone, missing permission and long names", async ({ gallery }) => {
  await gallery.sendQueue(OFFLINE);
  await checkState(gallery, "Phone offline", "received-empty-offline");

  await gallery.sendQueue({ ...OFFLINE, rows: [createWatchRow({ ...ON_THE_WAY, isPending: true })] });
  await checkState(gallery, "Pending", "received-offline");

  const longFields = { roomName: LONG_ROOM_NAME, senderName: LONG_NAME, note: LONG_NOTE };
  await gallery.sendQueue({
    rows: [
      createWatchRow({ ...longFields, signalLabel: "Numb and ready for the doctor", waitSeconds: 4000 }),
    ],
  });
  await checkState(gallery, LONG_ROOM_NAME, "received-long-text");

  await openOnAllFaces(gallery, /^Numb/);
  await checkState(gallery, LONG_ROOM_NAME, "request-long-text");

  await gallery.sendQueue({ rows: createRows() });
  await gallery.page.evaluate(() => {
    const { tray, client } = window.gallery.watch;
    client.stop();
    tray.store.setState({ areEnabled: false });
    return client.start();
  });
  await checkState(gallery, "Turn on alerts", "received-alerts-off");
});

test("Send again and the outcomes of a tap", async ({ gallery }) => {
  await gallery.sendQueue();
  await openOnAllFaces(gallery, "Send again");
  await checkState(gallery, "Nothing sent yet", "send-empty");

  await gallery.sendQueue({ recentSends: RECENT_SENDS });
  await checkState(gallery, "Assistants", "send");
  await rotateCrown(gallery, 1000);
  await checkState(gallery, "Unavailable", "send-end");

  await gallery.setResult({ status: "duplicate", text: "Already waiting", detail: "X-rays ready · Consult" });
  await pressButton(gallery, /Consult/);
  await checkState(gallery, "Already waiting", "notice-duplicate");

  await gallery.setResult({ status: "accepted", text: "Sent", detail: "X-rays ready · Consult" });
  await pressButton(gallery, "Send anyway");
  await checkState(gallery, "Undo", "notice-sent");

  await gallery.setResult({
    status: "rejected",
    text: "Already taken by Dr. Lindqvist",
    detail: "X-rays ready · Consult",
  });
  await pressButton(gallery, "Undo");
  await checkState(gallery, "Already taken", "notice-taken");

  await gallery.setResult({
    status: "pending",
    text: "Pending",
    detail: "Room turnover · Room 4. Your phone keeps trying.",
  });
  await pressButton(gallery, "OK");
  await pressButton(gallery, /Room 4/);
  await checkState(gallery, "keeps trying", "notice-pending");

  await gallery.setReplyText(null);
  await pressButton(gallery, "Undo");
  await runTimersUntil(gallery, "No answer from your phone");
  await checkState(gallery, "No answer from your phone", "notice-unconfirmed");
});

test("connection states", async ({ gallery }) => {
  await gallery.sendStatus("neverOpened");
  await checkState(gallery, "Finish setup", "never-opened");
  await gallery.sendStatus("signedOut");
  await checkState(gallery, "Sign in on your phone", "signed-out");
  await gallery.sendStatus("loading");
  await checkState(gallery, "Loading your queue", "loading");
  await gallery.sendStatus("planExcluded");
  await checkState(gallery, "Not included in your office plan", "plan-excluded");

  await gallery.setPeerStatus("disconnected");
  await checkState(gallery, "Open the app on your phone", "disconnected");
  await gallery.setPeerStatus("missingApp");
  await checkState(gallery, "Install Roomcue on your phone", "missing-app");

  await gallery.setReplyText("{}");
  await gallery.setPeerStatus("reachable");
  await checkState(gallery, "Update Roomcue", "incompatible");

  await gallery.setReplyText(null);
  await pressButton(gallery, "Try again");
  await checkState(gallery, "Connecting to your phone", "connecting");
  await runTimersUntil(gallery, "Roomcue isn’t answering.");
  await checkState(gallery, "Open the app on your phone", "not-responding");
});
