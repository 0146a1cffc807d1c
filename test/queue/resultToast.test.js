import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";

const server = setUpTestServer();

test("a Pending toast becomes the confirmation when the server accepts its action", async () => {
  const office = await createOffice(server);
  await office.createRequest();
  const [provider] = await launchApps(server, [office.providerB]);
  await provider.device.goOffline();
  await provider.press(/^Done/);
  await provider.findByText("Pending: Patient seated · Room 2 will be finished when you’re online");
  provider.device.scheduler.pauseTime();

  await provider.device.replayOutbox();

  expect(await provider.findByText("Done: Patient seated · Room 2")).toBeOnTheScreen();
});
