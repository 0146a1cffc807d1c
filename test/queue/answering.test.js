import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { openApps } from "../support/renderApp";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

test("On my way shows the provider on the sender's Sent row", async () => {
  await office.createRequest();
  const [sender, provider] = await openApps(server, [office.staff, office.providerB]);
  await sender.openTab("Sent");

  await provider.pressRowButton(/^On my way/);

  expect(await sender.findByText("Provider B is on the way")).toBeOnTheScreen();
});
