import { fireEvent } from "@testing-library/react-native";
import { HOUR_MS, MINUTE_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  await server.setClock("2027-01-08T23:00:00Z");
  office = await createOffice(server, { timeZone: "America/Los_Angeles" });
});

const getServerMember = () => office.providerB.httpClient.get("/members/me");

test("Busy chosen offline reaches the server after reconnecting", async () => {
  const [app] = await launchApps(server, [office.providerB]);
  await app.device.goOffline();
  await app.selectTab("Settings");
  await app.press("Busy", "radio");

  await app.device.replayOutbox();

  expect(await getServerMember()).toMatchObject({ available: false });
});

/** Chooses the buttons `names` in Provider B's status sheet, and waits until the server has the result. */
const chooseStatus = async (...names) => {
  const [app] = await launchApps(server, [office.providerB]);
  await app.press(/^Your status/);
  for (const name of names) await app.press(name);
  await app.device.waitForEmptyOutbox();
  return app;
};

test("Busy for 10 min takes two taps, and counts from the second", async () => {
  await chooseStatus("Busy for 10 min");

  expect(await getServerMember()).toMatchObject({
    available: false,
    busyUntil: expect.stringMatching(/^2027-01-08T23:10/),
  });
});

test("Busy with no end replaces an earlier end", async () => {
  await office.providerB.httpClient.patch("/members/me", {
    available: false,
    busyUntil: "2027-01-08T23:30:00Z",
  });

  await chooseStatus("Busy, No end");

  expect(await getServerMember()).toMatchObject({ available: false, busyUntil: null });
});

test("Busy ends on a device that is offline", async () => {
  const app = await chooseStatus("Busy for 5 min");
  await app.device.goOffline();

  app.device.scheduler.advanceTime(5 * MINUTE_MS);

  expect(await app.findByRole("button", { name: "Your status: Available" })).toBeOnTheScreen();
});

test("a status that was chosen offline reads Pending", async () => {
  const [app] = await launchApps(server, [office.providerB]);
  await app.device.goOffline();
  await app.press("Your status: Available");

  await app.press("Busy for 10 min");

  expect(await app.findByRole("button", { name: "Your status: Busy, Pending" })).toBeOnTheScreen();
});

// It is Friday, 8 January, at the office.
test.each([
  { names: ["Off duty until Tomorrow"], expectedTime: "2027-01-09T08:00:00Z" },
  { names: ["Off duty until Monday"], expectedTime: "2027-01-11T08:00:00Z" },
  { names: ["Pick a day", "Later days", "Wednesday, January 20"], expectedTime: "2027-01-20T08:00:00Z" },
])("$names lasts until that day begins at the office", async ({ names, expectedTime }) => {
  await chooseStatus(...names);

  expect(await getServerMember()).toMatchObject({ offDutyUntil: expectedTime });
});

test("a Busy member who goes off duty is Available afterwards", async () => {
  await office.providerB.httpClient.patch("/members/me", { available: false });
  const app = await chooseStatus("Off duty until Tomorrow");
  await app.device.goOffline();

  app.device.scheduler.advanceTime(9 * HOUR_MS);

  expect(await app.findByRole("button", { name: "Your status: Available" })).toBeOnTheScreen();
});

test("Off duty ends by itself", async () => {
  await office.providerB.httpClient.patch("/members/me", { offDutyUntil: "2027-01-09" });
  const [app] = await launchApps(server, [office.providerB]);
  await app.findByRole("button", { name: "Your status: Off duty" });

  await server.advanceClock(9 * HOUR_MS);
  app.device.scheduler.advanceTime(9 * HOUR_MS);

  expect(await app.findByRole("button", { name: "Your status: Available" })).toBeOnTheScreen();
});

test("Android's back button closes the status sheet", async () => {
  const [app] = await launchApps(server, [office.providerB]);
  await app.press("Your status: Available");

  fireEvent(await app.findByText("Your status"), "requestClose");

  expect(app.queryByText("Your status")).toBeNull();
});
