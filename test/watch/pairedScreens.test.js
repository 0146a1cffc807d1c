import { fireEvent } from "@testing-library/react-native";
import { MINUTE_MS } from "../../src/constants/durations";
import { createFakeScheduler } from "../fakes/fakeScheduler";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { startPhoneAndWatch } from "../support/watch";
import { renderWatch } from "./renderWatch";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const RECENT_SEND_NAME = /^Send again: Patient seated, Room 2/;

/** Staff A's watch on its send list, after one request that has ended unless it `isWaiting`. */
const showSendList = async ({ isWaiting, target } = {}) => {
  const request = await office.createRequest({ target });
  const recipient = office.members.find(({ id }) => id === request.recipientIds[0]);
  if (!isWaiting) await recipient.postTransition(request, "done");
  const { watch } = await startPhoneAndWatch(server, { member: office.staff });
  const [screen] = renderWatch(watch);
  await screen.pressReadyButton("Send again");
  return screen;
};

const getStatuses = async () => (await office.staff.getRequests()).map(({ status }) => status).sort();

test("On my way on the watch shows the provider on the sender's row", async () => {
  const { watch } = await startPhoneAndWatch(server, { member: office.providerB });
  const [screen, sender] = renderWatch(watch, [await startDevice(server, { member: office.staff })]);
  await sender.selectTab("Sent");
  await office.createRequest();

  await screen.pressReadyButton(/^On my way/);

  expect(await sender.findByText("Provider B is on the way")).toBeOnTheScreen();
});

test("the timer follows the server's clock when the phone's and the watch's are wrong", async () => {
  const { watch } = await startPhoneAndWatch(server, {
    member: office.providerB,
    scheduler: createFakeScheduler({ clockErrorMs: -7 * MINUTE_MS }),
    watchOptions: { clockErrorMs: 3 * MINUTE_MS },
  });
  const request = await office.createRequest({ queuedSeconds: 20.3 });
  watch.scheduler.pauseTime();
  await watch.waitForRow(request);

  const [screen] = renderWatch(watch);

  expect(await screen.findByRole("timer")).toHaveTextContent("0:20");
});

test("a repeated signal takes one tap on the send list", async () => {
  const screen = await showSendList();

  await screen.pressReadyButton(RECENT_SEND_NAME);
  await screen.findByText("Sent");

  const [request] = await office.staff.getRequests();
  expect(request).toMatchObject({ status: "waiting", senderId: office.staff.id, ...office.createDraft() });
});

test("a double tap sends once and shows no confirmation", async () => {
  const screen = await showSendList();
  const card = await screen.findReadyButton(RECENT_SEND_NAME);

  fireEvent.press(card);
  fireEvent.press(card);
  await screen.findByText("Sent");

  expect(await getStatuses()).toEqual(["done", "waiting"]);
  expect(screen.queryByText("Already waiting")).toBeNull();
});

test("Undo cancels the send", async () => {
  const screen = await showSendList();
  await screen.pressReadyButton(RECENT_SEND_NAME);

  await screen.pressReadyButton("Undo");
  await screen.findByText("Cancelled");

  expect(await getStatuses()).toEqual(["cancelled", "done"]);
});

test("a signal that is already waiting is not sent without a confirmation", async () => {
  const screen = await showSendList({ isWaiting: true });

  await screen.pressReadyButton(RECENT_SEND_NAME);
  await screen.findByText("Already waiting");

  expect(await getStatuses()).toEqual(["waiting"]);
});

test("Send anyway sends the duplicate", async () => {
  const screen = await showSendList({ isWaiting: true });
  await screen.pressReadyButton(RECENT_SEND_NAME);

  await screen.pressReadyButton("Send anyway");
  await screen.findByText("Sent");

  expect(await getStatuses()).toEqual(["waiting", "waiting"]);
});

const goOffDuty = ({ httpClient }) =>
  httpClient.patch("/members/me", { offDutyUntil: new Date(Date.now() + 60 * MINUTE_MS).toISOString() });

test.each([
  ["Off duty", goOffDuty],
  ["No device connected", (member) => member.disconnect()],
])(
  "a signal to a person who reads %s is not sent without a confirmation",
  async (warning, makeUnreachable) => {
    const screen = await showSendList();
    await makeUnreachable(office.providerB);

    await screen.pressReadyButton(`Send again: Patient seated, Room 2, Provider B, ${warning}`);
    await screen.findByRole("heading", { name: warning });

    expect(await getStatuses()).toEqual(["done"]);
  },
);

test("a signal to Next available says that nobody can be reached while all providers are off duty", async () => {
  const screen = await showSendList({ target: office.nextTarget });
  await goOffDuty(office.providerB);
  await goOffDuty(office.providerC);

  await screen.pressReadyButton(/Nobody can be reached$/);

  expect(await screen.findByRole("heading", { name: "Nobody can be reached" })).toBeOnTheScreen();
});

test("Send anyway sends to a person who cannot be reached", async () => {
  const screen = await showSendList();
  await goOffDuty(office.providerB);
  await screen.pressReadyButton(/Off duty$/);

  await screen.pressReadyButton("Send anyway");
  await screen.findByText("Sent");

  expect(await getStatuses()).toEqual(["done", "waiting"]);
});

test("opening the phone app ends the watch's setup message", async () => {
  const { phone, watch } = await startPhoneAndWatch(server);

  const [screen] = renderWatch(watch, [phone]);

  expect(await screen.findByText("Sign in on your phone")).toBeOnTheScreen();
});
