import { getTexts } from "../support/getTexts";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

test("the history lists each new event", async () => {
  await office.createRequest();
  const [provider] = await launchApps(server, [office.providerB]);
  await provider.press(/From Staff A/);

  await provider.press(/^On my way/);
  await provider.press(/^Done/);

  await provider.findByText("Done by you");
  expect(getTexts(provider.getAllByText(/ by /))).toEqual([
    "Sent by Staff A",
    "Acknowledged by you",
    "Done by you",
  ]);
});

test("Return to queue lets the other recipient take the request", async () => {
  await office.providerB.postTransition(await office.createRequest({ target: office.groupTarget }), "ack");
  const [assignee, otherProvider] = await launchApps(server, [office.providerB, office.providerC]);
  await assignee.press(/From Staff A/);

  await assignee.press("Return to queue");

  expect(await otherProvider.findByRole("button", { name: /^On my way/ })).toBeOnTheScreen();
});

test("an acknowledged request names who is on the way, also offline", async () => {
  await office.providerB.postTransition(await office.createRequest({ target: office.groupTarget }), "ack");
  const [otherProvider] = await launchApps(server, [office.providerC]);
  await otherProvider.device.goOffline();

  await otherProvider.press(/From Staff A/);

  expect(await otherProvider.findByText("Provider B is on the way")).toBeOnTheScreen();
});

test("a double tap on a row does not answer on the screen that it opens", async () => {
  const request = await office.createRequest();
  const [provider] = await launchApps(server, [office.providerB]);
  provider.device.scheduler.pauseTime();

  await provider.press(/From Staff A/);
  await provider.findByText("Urgency 1 of 4");
  await provider.pressImmediately(/^Done/);
  await provider.device.waitForEmptyOutbox();

  expect((await office.staff.getRequest(request)).status).toBe("waiting");
});

test("the detail names the sender after From", async () => {
  await office.createRequest();
  const [provider] = await launchApps(server, [office.providerB]);

  await provider.press(/From Staff A/);

  expect(await provider.findByText("From Staff A")).toBeOnTheScreen();
});

test("an event with an unknown reason is shown generically and logged", async () => {
  await office.createRequest();
  const [provider] = await launchApps(server, [office.providerB]);
  provider.device
    .getSession()
    .httpClient.interceptors.response.use((body) =>
      body?.events ? { ...body, events: [{ ...body.events[0], reason: "future_reason" }] } : body,
    );

  await provider.press(/From Staff A/);

  expect(await provider.findByText("Changed by Staff A")).toBeOnTheScreen();
  expect(provider.device.logError).toHaveBeenCalledWith(
    new Error("Unknown event: future_reason"),
    "Describing a request failed",
  );
});
