import { MINUTE_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";
import { showSentTab } from "./sentTab";

const server = setUpTestServer();
let office;
let request;

beforeEach(async () => {
  office = await createOffice(server);
  const signal = await office.admin.httpClient.post("/signals", {
    label: "Dilating",
    colour: "#AD1457",
    urgency: 2,
    alertDelayMinutes: 20,
  });
  request = await office.createRequest({ signalTypeId: signal.id, queuedSeconds: 1 });
});

test("a timed request counts down under Timers in Sent", async () => {
  const sender = await showSentTab(server, office.staff);

  expect(sender.getByRole("heading", { name: "Timers" })).toBeOnTheScreen();
  expect(sender.getByRole("timer")).toHaveTextContent(/^in 19:\d\d$/);
});

test("a timed request cannot be taken under Timers in Whole office", async () => {
  const [provider] = await launchApps(server, [office.providerC]);

  await provider.press("Whole office", "radio");

  expect(await provider.findByRole("heading", { name: "Timers" })).toBeOnTheScreen();
  expect(provider.queryByText("I’ll take it")).toBeNull();
});

test("a timed request moves to Open when its timer ends", async () => {
  const sender = await showSentTab(server, office.staff);

  await server.advanceClock(20 * MINUTE_MS);

  expect(await sender.findByRole("heading", { name: "Open" })).toBeOnTheScreen();
});

test("a timed request can be cancelled", async () => {
  const sender = await showSentTab(server, office.staff);
  await sender.press(/^Alerts at/);

  await sender.press("Cancel request");

  expect(await sender.findByText("Cancelled Dilating · Room 2")).toBeOnTheScreen();
});

test("a timed request keeps its time when its room is changed", async () => {
  const sender = await showSentTab(server, office.staff);
  await sender.press(/^Alerts at/);

  await sender.press("Change room");
  await sender.press("Room 4", "radio");

  await sender.findByText("Room changed: Dilating · Room 4");
  expect(await office.staff.getRequest(request)).toMatchObject({
    createdAt: request.createdAt,
    recipientIds: [],
  });
});
