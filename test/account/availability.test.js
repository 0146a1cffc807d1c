import { fireEvent } from "@testing-library/react-native";
import { HOUR_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { openApps } from "../support/renderApp";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  await server.setClock("2027-01-08T23:00:00Z");
  office = await createOffice(server, { timeZone: "America/Los_Angeles" });
});

const getServerMember = () => office.providerB.httpClient.get("/members/me");

test("Busy chosen offline reaches the server after reconnecting", async () => {
  const [app] = await openApps(server, [office.providerB]);
  await app.device.goOffline();
  await app.openTab("Settings");
  await app.press("Busy", "radio");

  await app.device.replayOutbox();

  expect(await getServerMember()).toMatchObject({ available: false });
});

test("Off duty lasts until the office's midnight by default", async () => {
  const [app] = await openApps(server, [office.providerB]);
  await app.press("Your status: Available");
  await app.press(/^Off duty until/, "radio");

  await app.press("Go off duty");
  await app.device.waitForEmptyOutbox();

  expect(await getServerMember()).toMatchObject({ offDutyUntil: "2027-01-09T08:00:00Z" });
});

test("Off duty ends by itself", async () => {
  await office.providerB.httpClient.patch("/members/me", { offDutyUntil: "2027-01-09" });
  const [app] = await openApps(server, [office.providerB]);
  await app.findByRole("button", { name: "Your status: Off duty" });

  await server.advanceClock(9 * HOUR_MS);
  app.device.scheduler.advanceTime(9 * HOUR_MS);

  expect(await app.findByRole("button", { name: "Your status: Available" })).toBeOnTheScreen();
});

test("Android's back button closes the status dialog", async () => {
  const [app] = await openApps(server, [office.providerB]);
  await app.press("Your status: Available");

  fireEvent(await app.findByText("Your status"), "requestClose");

  expect(app.queryByText("Your status")).toBeNull();
});
