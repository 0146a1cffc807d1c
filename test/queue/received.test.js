import { StyleSheet } from "react-native";
import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { createFakeScheduler } from "../fakes/fakeScheduler";
import { startDevice } from "../support/device";
import { getTexts } from "../support/getTexts";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { findAncestor, launchApps, renderApps } from "../support/renderApp";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

test("the list puts a newer Urgent request before an older Ready for check", async () => {
  await office.createRequest({ signal: "Ready for check", queuedSeconds: 300 });
  await office.createRequest({ signal: "Urgent" });

  const [provider] = await launchApps(server, [office.providerB]);

  expect(getTexts(provider.getAllByText(/^(Urgent|Ready for check)$/))).toEqual([
    "Urgent",
    "Ready for check",
  ]);
});

test("the list puts the longest wait first within one urgency", async () => {
  await office.createRequest();
  await office.createRequest({ roomId: office.otherRoom.id, queuedSeconds: 60 });

  const [provider] = await launchApps(server, [office.providerB]);

  expect(getTexts(provider.getAllByText(/^Room \d$/))).toEqual(["Room 4", "Room 2"]);
});

test("an empty list says that no signal can arrive while the device is offline", async () => {
  const [provider] = await launchApps(server, [office.providerB]);

  await provider.device.goOffline();

  expect(
    await provider.findByText("New signals can’t reach this device until it’s back online."),
  ).toBeOnTheScreen();
});

test("the list leaves another member's request out of For me", async () => {
  await office.createRequest();

  const [provider] = await launchApps(server, [office.providerC]);

  expect(provider.getByText("Nothing waiting")).toBeOnTheScreen();
});

test("the list shows another member's request without answer buttons under Whole office", async () => {
  await office.createRequest();
  const [provider] = await launchApps(server, [office.providerC]);

  await provider.press("Whole office", "radio");

  expect(await provider.findByText("Provider B")).toBeOnTheScreen();
  expect(provider.queryByRole("button", { name: /^(On my way|Done)/ })).toBeNull();
});

test("the list times the wait by the server's clock on a phone that is 7 minutes slow", async () => {
  const scheduler = createFakeScheduler({ clockErrorMs: -7 * MINUTE_MS });
  const device = await startDevice(server, { member: office.providerB, scheduler });
  scheduler.pauseTime();
  const { createdAt } = await office.createRequest();
  await server.setClock(new Date(Date.parse(createdAt) + 20 * SECOND_MS));
  await device.getSession().refresh();

  const [provider] = renderApps([device]);

  expect(provider.getByRole("timer")).toHaveTextContent("0:20");
});

test("the list stays readable after a restart without a connection", async () => {
  await office.createRequest();
  const device = await startDevice(server, { member: office.providerB });
  await device.goOffline();

  await device.restart();
  const [provider] = renderApps([device]);

  expect(await provider.findByText(/^Offline. Last synced at \d+:\d\d [AP]M/)).toBeOnTheScreen();
  expect(provider.getByText("Room 2")).toBeOnTheScreen();
});

test("a row that came by a deactivation says so", async () => {
  await office.createRequest();
  const [provider] = await launchApps(server, [office.providerC]);

  await office.admin.httpClient.patch(`/members/${office.providerB.id}`, { active: false });

  expect(
    await provider.findByText("From Staff A · To Provider B · Shown to all providers after a deactivation"),
  ).toBeOnTheScreen();
});

test.each([
  { signal: "Patient seated", queuedSeconds: 0, expectedColor: "#FFFFFF" },
  { signal: "Patient seated", queuedSeconds: 301, expectedColor: "#FFF5E5" },
  { signal: "Patient seated", queuedSeconds: 601, expectedColor: "#FFEBEE" },
  { signal: "Urgent", queuedSeconds: 0, expectedColor: "#c62828" },
])("after $queuedSeconds s, $signal is on the fill $expectedColor", async ({ expectedColor, ...fields }) => {
  await office.createRequest(fields);

  const [provider] = await launchApps(server, [office.providerB]);

  const getFill = ({ props }) => StyleSheet.flatten(props.style)?.backgroundColor;
  expect(getFill(findAncestor(provider.getByText(fields.signal), getFill))).toBe(expectedColor);
});
