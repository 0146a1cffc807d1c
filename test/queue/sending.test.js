import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { findAncestor, launchApps } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";
import { showTargetStep, sendSignal } from "./sendSteps";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const waitForServerRequest = () => waitUntil(async () => (await office.staff.getRequests())[0]);

const waitForPush = (request) =>
  waitUntil(async () => (await server.getPushes()).find(({ payload }) => payload.requestId === request.id));

test("a signal sent in five taps appears as Waiting for its recipient", async () => {
  const [sender, provider] = await launchApps(server, [office.staff, office.providerB]);

  await sendSignal(sender, "Provider B");

  const row = await provider.findByRole("button", { name: "From Staff A · To you" });
  expect(row).toHaveTextContent(/Patient seated.*Room 2.*Waiting/);
});

test("a send gives the push gateway a push for its recipient", async () => {
  const [sender] = await launchApps(server, [office.staff]);

  await sendSignal(sender, "Provider B");

  const request = await waitForServerRequest();
  const push = await waitForPush(request);
  expect(push.memberId).toBe(office.providerB.id);
});

test("submitting returns to Sent with a confirmation", async () => {
  const [sender] = await launchApps(server, [office.staff]);

  await sendSignal(sender, "Doctors");

  expect(await sender.findByText("Sent Patient seated · Room 2")).toBeOnTheScreen();
  expect(await sender.findByRole("tab", { name: "Sent", selected: true })).toBeOnTheScreen();
});

test("Next available offers the request to the provider who is not busy", async () => {
  await office.providerB.httpClient.patch("/members/me", { available: false });
  const [sender] = await launchApps(server, [office.staff]);

  await sendSignal(sender, "Next available");

  expect(await sender.findByText(/^Offered to Provider C/)).toBeOnTheScreen();
  expect((await waitForPush(await waitForServerRequest())).memberId).toBe(office.providerC.id);
});

test("a signal sent offline is Pending, and exists once after reconnecting", async () => {
  const [sender] = await launchApps(server, [office.staff]);
  await sender.device.goOffline();
  await sendSignal(sender, "Provider B");
  await sender.findByText("Pending");

  await sender.device.goOnline();

  expect(await sender.findAllByText("Waiting")).toHaveLength(1);
  expect(await office.staff.getRequests()).toHaveLength(1);
});

test("the toast says Sent only after the server has accepted", async () => {
  const [sender] = await launchApps(server, [office.staff]);
  await sender.device.goOffline();

  await sendSignal(sender, "Provider B");

  await sender.findByRole("button", { name: "Undo" });
  expect(sender.queryByText(/^Sent Patient seated/)).toBeNull();
});

describe("a timed signal", () => {
  beforeEach(async () => {
    await office.admin.httpClient.post("/signals", {
      label: "Dilating",
      colour: "#6A35B8",
      urgency: 2,
      alertDelayMinutes: 20,
    });
  });

  test("shows its delay in the signal step", async () => {
    const [sender] = await launchApps(server, [office.staff]);

    await sender.press("Send a signal");

    expect(await sender.findByRole("button", { name: "Dilating" })).toHaveTextContent(/Alerts after 20 min/);
  });

  test("shows its alert time in the toast", async () => {
    const [sender] = await launchApps(server, [office.staff]);
    await showTargetStep(sender, "Dilating");

    await sender.press("Send to next available");

    const message = await sender.findByText("Sent Dilating · Room 2");
    expect(findAncestor(message, ({ type }) => type === "View")).toHaveTextContent(/Alerts at \d+:\d\d/);
  });

  test("shows its alert time before it is sent", async () => {
    const [sender] = await launchApps(server, [office.staff]);

    await showTargetStep(sender, "Dilating");

    expect(sender.getByText(/^Alerts at \d+:\d\d/)).toBeOnTheScreen();
  });
});
