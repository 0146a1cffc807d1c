import { setImmediate as flushPromises } from "node:timers/promises";
import { SECOND_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { startDevicesWithRequest, startPhoneAndWatch } from "../support/watch";
import { renderWatch } from "./renderWatch";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

test("an answer that was accepted after the watch app closed is not confirmed over a later signal", async () => {
  const { phone, watch, row, request } = await startDevicesWithRequest(server, office);
  await phone.goOffline();
  await watch.client.transitionRequest(row, "ack");
  watch.client.stop();
  await phone.getSession().transitionRequest(request.clientId, "done");
  await phone.replayOutbox();
  const laterRequest = await office.createRequest();
  await waitUntil(() => phone.findRequest(laterRequest));

  const [screen] = renderWatch(watch);

  expect(await screen.findByRole("button", { name: "On my way: Patient seated, Room 2" })).toBeOnTheScreen();
  expect(screen.queryByText("You’re on the way")).toBeNull();
  expect(watch.vibrate).toHaveBeenCalledTimes(1);
});

const stallConnection = ({ proxy }) => {
  proxy.stallWebSockets();
  proxy.holdNextResponse(/transition$/);
};

describe.each([
  ["the phone is offline", (phone) => phone.goOffline()],
  ["the connection is stalled", stallConnection],
])("while %s", (_, interruptServer) => {
  /** Renders the watch's list after a tap on `action` of its only row, which was Acknowledged. */
  const renderAfterTap = async (action) => {
    const { phone, watch, request } = await startDevicesWithRequest(server, office, {
      target: office.groupTarget,
    });
    await office.providerB.postTransition(request, "ack");
    const row = await waitUntil(() => watch.getRows().find(({ status }) => status === "acknowledged"));
    await interruptServer(phone);
    const tap = watch.client.transitionRequest(row, action);
    await flushPromises();
    phone.scheduler.advanceTime(2 * SECOND_MS);
    await tap;
    watch.client.dismissResult(watch.getState().results[0]);
    return renderWatch(watch)[0];
  };

  test("Return to queue leaves a row that reads Pending", async () => {
    const screen = await renderAfterTap("release");

    expect(await screen.findByText("Pending")).toBeOnTheScreen();
    expect(screen.getByText("“Return to queue”")).toBeOnTheScreen();
  });

  test("Done on the last row leaves a row that reads Pending", async () => {
    const screen = await renderAfterTap("done");

    expect(await screen.findByText("Pending")).toBeOnTheScreen();
    expect(screen.queryByText("Nothing waiting")).toBeNull();
  });
});

describe("Undo", () => {
  /** Staff A's devices, with one recent send whose request has ended. */
  const startSenderDevices = async () => {
    await office.providerB.postTransition(await office.createRequest(), "done");
    const { phone, watch } = await startPhoneAndWatch(server, { member: office.staff });
    return { phone, watch, recentSend: watch.getState().queue.recentSends[0] };
  };

  const getLastResult = (watch) => watch.getState().results.at(-1);

  test("names itself while it is Pending", async () => {
    const { phone, watch, recentSend } = await startSenderDevices();
    await phone.goOffline();
    await watch.client.sendSignal(recentSend);

    await watch.client.undoSend(getLastResult(watch));

    expect(getLastResult(watch)).toMatchObject({
      text: "Pending",
      detail: "“Undo” for Patient seated · Room 2. Your phone keeps trying.",
    });
  });

  test("names itself when the watch is out of range", async () => {
    const { watch, recentSend } = await startSenderDevices();
    await watch.client.sendSignal(recentSend);
    watch.setPeerStatus("disconnected");

    await watch.client.undoSend(getLastResult(watch));

    expect(getLastResult(watch).detail).toBe("“Undo” not confirmed: Patient seated · Room 2");
  });

  test("cancels the send with Try again when the watch is back in range", async () => {
    const { watch, recentSend } = await startSenderDevices();
    const [screen] = renderWatch(watch);
    await watch.client.sendSignal(recentSend);
    watch.setPeerStatus("disconnected");
    await screen.pressReadyButton("Undo");
    await screen.findByText("No answer from your phone");
    watch.setPeerStatus("reachable");

    await screen.pressReadyButton("Try again");

    expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
  });
});
