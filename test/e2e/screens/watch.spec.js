import { MINUTE_MS } from "../../../src/constants/durations";
import { createWatchRow } from "../../fakes/fakePhone";
import { checkScreen } from "../support/checkScreen";
import { expect } from "../support/fixtures";
import { LONG_ROOM_NAME } from "../support/sampleOffice";
import { test } from "../support/watchGallery";
import {
  OFFLINE,
  ON_THE_WAY,
  RECENT_SENDS,
  createCheckRow,
  createLongTextRow,
  createUrgentRow,
} from "../support/watchSamples";

const TITLE = "X-rays ready · Consult";
const NOTE = "Polish finished, one question for you";
const BUSY = { status: "busy", text: "Busy until 8:35 AM", isPending: false };

const pressButton = ({ face }, name) => face.getByRole("button", { name }).click();

/** Each face has its own navigation state. */
const navigateAllFaces = async ({ page }, name) => {
  const buttons = page.getByRole("button", { name });
  await expect(buttons).toHaveCount(4);
  await buttons.evaluateAll((elements) => elements.forEach((element) => element.click()));
};

/** The last match is on the top screen of the stack. */
const checkState = async ({ page, face }, text, name) => {
  await expect(face.getByText(text).last()).toBeInViewport();
  await expect(page.locator("[aria-disabled=true]")).toHaveCount(0);
  await checkScreen(page, `watch-${name}`);
};

const rotateCrown = ({ page }, distance) =>
  page.evaluate((value) => window.gallery.watch.rotateCrown(value), distance);

/** The crown has no effect until the screen has measured its content. */
const scrollToEnd = (gallery, lastText) =>
  expect(async () => {
    await rotateCrown(gallery, 1000);
    await expect(gallery.face.getByText(lastText).last()).toBeInViewport({ ratio: 1, timeout: 100 });
  }).toPass({ intervals: [0] });

const runTimersUntil = (gallery, text) =>
  expect(async () => {
    await gallery.runTimers();
    await expect(gallery.face.getByText(text)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

test.describe("Received", () => {
  const createRowQueue = (fields) => () => ({ rows: [createCheckRow({ waitSeconds: 48, ...fields })] });
  const fallbackText = "From Maya · To Dr. Lee · Shown to all providers after a deactivation";
  const pendingDone = { status: "done", isPending: true, pendingLabel: "Done", actions: [] };
  const pendingAnswer = { ...ON_THE_WAY, isPending: true, pendingLabel: "On my way" };

  for (const [name, text, createQueue] of [
    ["empty", "Nothing waiting", () => ({})],
    ["empty-offline", "Phone offline", () => OFFLINE],
    ["urgent", "2 waiting", () => ({ rows: [createUrgentRow(), createCheckRow()] })],
    ["half-late", "Hygiene 1", createRowQueue({ waitSeconds: 378 })],
    ["late-and-busy", "Busy", () => ({ rows: [createCheckRow({ waitSeconds: 785 })], availability: BUSY })],
    ["note", NOTE, createRowQueue({ note: NOTE })],
    ["passed-on", "Passed on by", createRowQueue({ summaryText: "From Maya · Passed on by Dr. Okafor" })],
    ["fallback", "after a deactivation", createRowQueue({ summaryText: fallbackText })],
    ["answered", "1 answered", createRowQueue({ ...ON_THE_WAY, assigneeText: "Yours since 8:17 AM" })],
    ["pending-done", "1 pending", createRowQueue(pendingDone)],
    ["offline", "Phone offline", () => ({ ...OFFLINE, rows: [createWatchRow(pendingAnswer)] })],
    ["long-text", LONG_ROOM_NAME, () => ({ rows: [createLongTextRow()] })],
  ]) {
    test(`the state ${name} reads "${text}"`, async ({ gallery }) => {
      await gallery.sendQueue(createQueue());

      await checkState(gallery, text, `received-${name}`);
    });
  }

  test("an icon loads its font", async ({ gallery }) => {
    const listLoadedFonts = () =>
      [...document.fonts].filter(({ status }) => status === "loaded").map(({ family }) => family);

    await gallery.sendQueue({});

    await expect.poll(() => gallery.page.evaluate(listLoadedFonts)).toContain("Ionicons");
  });

  test("the crown scrolls to the count of the omitted requests", async ({ gallery }) => {
    await gallery.sendQueue({ rows: [createUrgentRow(), createCheckRow()], omittedCount: 12 });

    await scrollToEnd(gallery, "Send again");

    await checkState(gallery, "12 more on your phone", "received-end");
  });

  test("a watch without the notification permission offers Turn on alerts", async ({ gallery }) => {
    await gallery.sendQueue({ rows: [createUrgentRow()] });

    await gallery.page.evaluate(() => {
      const { tray, client } = window.gallery.watch;
      client.stop();
      tray.store.setState({ areNotificationsEnabled: false });
      return client.start();
    });

    await checkState(gallery, "Turn on alerts", "received-alerts-off");
  });

  test("a new row ignores a tap until its press guard ends", async ({ gallery }) => {
    const { page, face } = gallery;
    await page.clock.pauseAt(Date.now() + MINUTE_MS);
    await gallery.sendQueue({ rows: [createWatchRow()] });

    await face.getByRole("button", { name: /^On my way/ }).click({ force: true });

    await page.clock.resume();
    await pressButton(gallery, /^Done/);
    await expect
      .poll(() => page.evaluate(() => window.gallery.phone.taps))
      .toMatchObject([{ action: "done" }]);
  });

  test("after On my way on the third request, a tap where its Done was finishes that request", async ({
    gallery,
  }) => {
    const { page, face } = gallery;
    await gallery.sendQueue({
      rows: ["Op 1", "Op 2", "Op 3"].map((roomName) => createWatchRow({ roomName })),
    });
    await scrollToEnd(gallery, "Send again");
    const doneButton = face.getByRole("button", { name: "Done: Patient seated, Op 3" });
    await doneButton.click({ trial: true });
    const { x, y, width, height } = await doneButton.boundingBox();
    await pressButton(gallery, "On my way: Patient seated, Op 3");
    await expect(face.getByText("Accepted")).toBeVisible();
    await gallery.runTimers();
    await expect(doneButton).toBeEnabled();

    await page.mouse.click(x + width / 2, y + height / 2);

    await expect
      .poll(() => page.evaluate(() => window.gallery.phone.taps.at(-1)))
      .toMatchObject({ action: "done", requestClientId: "Op 3" });
  });
});

test.describe("a request's screen", () => {
  for (const [name, text, createRow] of [
    ["waiting", NOTE, () => createCheckRow({ note: NOTE })],
    ["acknowledged", "You’re on the way", () => createCheckRow(ON_THE_WAY)],
    ["long-text", LONG_ROOM_NAME, createLongTextRow],
  ]) {
    test(`the state ${name} reads "${text}"`, async ({ gallery }) => {
      const row = createRow();
      await gallery.sendQueue({ rows: [row] });

      await navigateAllFaces(gallery, new RegExp(`^${row.signalLabel}`));

      await checkState(gallery, text, `request-${name}`);
    });
  }

  test("ends with Pass to next available", async ({ gallery }) => {
    await gallery.sendQueue({ rows: [createCheckRow({ note: NOTE })] });
    await navigateAllFaces(gallery, /^Ready for check/);

    await scrollToEnd(gallery, "Pass to next available");

    await checkState(gallery, "Pass to next available", "request-end");
  });

  test("a swipe to the right returns to Received", async ({ gallery }) => {
    const { page, face } = gallery;
    await gallery.sendQueue({ rows: [createUrgentRow()] });
    await pressButton(gallery, /^Urgent/);
    const { x, y } = await face.getByRole("heading", { name: "Room 4" }).boundingBox();

    await page.mouse.move(x + 10, y + 10);
    await page.mouse.down();
    await page.mouse.move(x + 110, y + 14, { steps: 8 });
    await page.mouse.up();

    await expect(face.getByRole("button", { name: /^1 waiting/ })).toBeVisible();
  });
});

test.describe("the status screen", () => {
  for (const [name, text, queue] of [
    ["available", "No end", {}],
    ["busy", "Busy until 8:35 AM", { availability: BUSY }],
  ]) {
    test(`the state ${name} reads "${text}"`, async ({ gallery }) => {
      await gallery.sendQueue(queue);

      await navigateAllFaces(gallery, /^Your status/);

      await checkState(gallery, text, `status-${name}`);
    });
  }
});

test.describe("Send again", () => {
  for (const [name, text, recentSends] of [
    ["empty", "Nothing sent yet", []],
    ["similar-rooms", "Paediatric… B", RECENT_SENDS],
    ["warnings", "No device connected", RECENT_SENDS.toReversed()],
  ]) {
    test(`the state ${name} reads "${text}"`, async ({ gallery }) => {
      await gallery.sendQueue({ recentSends });

      await navigateAllFaces(gallery, "Send again");

      await checkState(gallery, text, `send-${name}`);
    });
  }
});

test.describe("the result of a tap", () => {
  const createQuestion = (text, detail, labels) => ({
    status: "question",
    text,
    detail,
    choices: labels.map((label) => ({ label, changes: null })),
  });
  const sendLabels = ["Don’t send", "Send anyway"];

  const sendSignal = async (gallery) => {
    await gallery.sendQueue({ recentSends: [RECENT_SENDS[2]] });
    await pressButton(gallery, "Send again");
    await pressButton(gallery, /Consult/);
  };

  for (const [name, result] of Object.entries({
    sent: { status: "accepted", text: "Sent", detail: TITLE },
    pending: { status: "pending", text: "Pending", detail: `${TITLE}. Your phone keeps trying.` },
    taken: { status: "rejected", text: "Already taken by Dr. Lindqvist", detail: TITLE },
    duplicate: createQuestion("Already waiting", TITLE, sendLabels),
    unreachable: createQuestion("Nobody can be reached", "To: Next available", sendLabels),
    return: createQuestion("Who gets it?", TITLE, ["Keep it", "Next available"]),
  })) {
    test(`the result ${name} reads "${result.text}"`, async ({ gallery }) => {
      await gallery.setResult(result);

      await sendSignal(gallery);

      await checkState(gallery, result.text, `result-${name}`);
    });
  }

  test("an Undo without a response offers Try again", async ({ gallery }) => {
    await sendSignal(gallery);
    await gallery.setResponseText(null);

    await pressButton(gallery, "Undo");
    await runTimersUntil(gallery, "No answer from your phone");

    await checkState(gallery, "Try again", "result-unconfirmed");
  });
});

test.describe("without a queue", () => {
  for (const [status, text] of Object.entries({
    neverOpened: "Finish setup",
    signedOut: "Sign in on your phone",
    loading: "Loading your queue",
    planExcluded: "Not included in your office plan",
  })) {
    test(`the session status ${status} reads "${text}"`, async ({ gallery }) => {
      await gallery.sendStatus(status);

      await checkState(gallery, text, status);
    });
  }

  for (const [status, text] of Object.entries({
    disconnected: "Open the app on your phone",
    missingApp: "Install Roomcue on your phone",
  })) {
    test(`the peer status ${status} reads "${text}"`, async ({ gallery }) => {
      await gallery.setPeerStatus(status);

      await checkState(gallery, text, status);
    });
  }

  test("an unreadable response asks for an update", async ({ gallery }) => {
    await gallery.setResponseText("{}");

    await gallery.setPeerStatus("reachable");

    await checkState(gallery, "Update Roomcue", "incompatible");
  });

  for (const [name, text] of [
    ["connecting", "Connecting to your phone"],
    ["notResponding", "Roomcue isn’t answering."],
  ]) {
    test(`syncs without a response lead to "${text}"`, async ({ gallery }) => {
      await gallery.setResponseText(null);

      await runTimersUntil(gallery, text);

      await checkState(gallery, text, name);
    });
  }
});

test("an error during a render shows the error screen", async ({ gallery }) => {
  await gallery.page.evaluate(() => {
    // React prints each error that a boundary catches.
    console.error = console.info;
    window.gallery.watch.client.store.setState({ queue: { rows: null } });
  });

  await checkState(gallery, "Something went wrong", "error");
});
