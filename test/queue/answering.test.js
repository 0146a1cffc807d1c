import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

test("On my way shows Acknowledged on every device, with the provider on the sender's row", async () => {
  await office.createRequest();
  const [sender, provider] = await launchApps(server, [office.staff, office.providerB]);
  await sender.selectTab("Sent");

  await provider.press(/^On my way/);

  expect(await sender.findByText("Provider B is on the way")).toBeOnTheScreen();
  expect(sender.getByText("Acknowledged")).toBeOnTheScreen();
  expect(await provider.findByText("Acknowledged")).toBeOnTheScreen();
});

test("Done finishes a Waiting request in one tap", async () => {
  const request = await office.createRequest();
  const [provider] = await launchApps(server, [office.providerB]);

  await provider.press(/^Done/);
  await provider.device.waitForEmptyOutbox();

  expect(await office.staff.getRequest(request)).toMatchObject({
    status: "done",
    assigneeId: office.providerB.id,
  });
});

test("Done confirms what it finished, in a toast", async () => {
  await office.createRequest();
  const [provider] = await launchApps(server, [office.providerB]);

  await provider.press(/^Done/);

  expect(await provider.findByText("Done: Patient seated · Room 2")).toBeOnTheScreen();
});

test("On my way reads Sending until the server responds", async () => {
  await office.createRequest();
  const [provider] = await launchApps(server, [office.providerB]);
  provider.device.proxy.setOnline(false);

  await provider.press(/^On my way/);

  expect(provider.getByText("Sending…")).toBeOnTheScreen();
  expect(provider.queryByText("You’re on the way")).toBeNull();
});

test("an offline On my way reads You’re on the way after the server has accepted it", async () => {
  await office.createRequest();
  const [provider] = await launchApps(server, [office.providerB]);
  await provider.device.goOffline();
  await provider.press(/^On my way/);

  await provider.device.replayOutbox();

  expect(await provider.findByText("You’re on the way")).toBeOnTheScreen();
});

test("an offline Done keeps its row, as Pending", async () => {
  await office.createRequest();
  const [provider] = await launchApps(server, [office.providerB]);
  await provider.device.goOffline();

  await provider.press(/^Done/);

  expect(provider.getByRole("button", { name: "Room 2" })).toHaveTextContent(/Pending/);
  expect(provider.getByText("Finishing…")).toBeOnTheScreen();
});

test("the loser of a simultaneous On my way reads the winner's name", async () => {
  const request = await office.createRequest({ target: office.groupTarget });
  const providers = await launchApps(server, [office.providerB, office.providerC]);
  for (const provider of providers) {
    await provider.device.goOffline();
    await provider.press(/^On my way/);
  }

  await Promise.all(providers.map(({ device }) => device.goOnline()));
  await Promise.all(providers.map(({ device }) => device.waitForEmptyOutbox()));

  const { assigneeId } = await office.staff.getRequest(request);
  const [loser, winnerName] =
    assigneeId === office.providerB.id ? [providers[1], "Provider B"] : [providers[0], "Provider C"];
  expect(await loser.findByText(`Already taken by ${winnerName}`)).toBeOnTheScreen();
});

test("a tap on a cancelled request names who cancelled it, the signal and the room", async () => {
  const request = await office.createRequest();
  const [provider] = await launchApps(server, [office.providerB]);
  await provider.device.goOffline();
  await office.staff.postTransition(request, "cancel");

  await provider.press(/^Done/);
  await provider.device.goOnline();

  expect(await provider.findByText("Staff A cancelled this request")).toBeOnTheScreen();
  expect(provider.getByText("Patient seated · Room 2")).toBeOnTheScreen();
});
