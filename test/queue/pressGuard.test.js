import { act, fireEvent } from "@testing-library/react-native";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";

const server = setUpTestServer();
let office;
let provider;

beforeEach(async () => {
  office = await createOffice(server);
});

const advanceTime = (durationMs) => act(() => provider.device.scheduler.advanceTime(durationMs));

/** Shows Provider B's Received with every guard ended and the device's time paused. */
const showReceived = async () => {
  [provider] = await launchApps(server, [office.providerB]);
  provider.device.scheduler.pauseTime();
  advanceTime(500);
};

const getButton = (name) => provider.getByRole("button", { name });

const setRowHeight = (roomName, height) =>
  fireEvent(provider.getByText(roomName), "layout", { nativeEvent: { layout: { height } } });

const getStatus = async (request) => {
  await provider.device.waitForEmptyOutbox();
  return (await office.staff.getRequest(request)).status;
};

test.each([
  { delayMs: 499, expectedStatus: "waiting" },
  { delayMs: 500, expectedStatus: "done" },
])(
  "Done $delayMs ms after its row appeared leaves it $expectedStatus",
  async ({ delayMs, expectedStatus }) => {
    await showReceived();
    const request = await office.createRequest({ signal: "Urgent" });
    await provider.findByText("Urgent");
    advanceTime(delayMs);

    await provider.pressImmediately(/^Done/);

    expect(await getStatus(request)).toBe(expectedStatus);
  },
);

test("the second tap of a double tap on Available does not press the Done under the sheet", async () => {
  const request = await office.createRequest({ signal: "Urgent" });
  await showReceived();
  await provider.press("Your status: Available");
  await provider.press(/^Available/, "radio");
  advanceTime(190);

  await provider.pressImmediately(/^Done/);

  expect(await getStatus(request)).toBe("waiting");
});

test("a row that moved up when a teammate took the request above it does not show its detail", async () => {
  const request = await office.createRequest({ target: office.groupTarget });
  await office.createRequest({ target: office.groupTarget, roomId: office.otherRoom.id });
  await showReceived();
  setRowHeight("Room 2", 170);
  advanceTime(500);
  await office.providerC.postTransition(request, "ack");
  await provider.findByText("Acknowledged");
  setRowHeight("Room 2", 110);

  await provider.pressImmediately("Room 4");

  expect(provider.queryByRole("heading", { name: "Request" })).toBeNull();
});

test("a row that a new request pushed down reads as disabled", async () => {
  await office.createRequest();
  await showReceived();

  await office.createRequest({ signal: "Urgent" });
  await provider.findByText("Urgent");

  expect(getButton(/^Done: Patient seated/)).toBeDisabled();
});

test("a row above a new request stays enabled", async () => {
  await office.createRequest({ signal: "Urgent" });
  await showReceived();

  await office.createRequest();
  await provider.findByText("Patient seated");

  expect(getButton(/^Done: Urgent/)).toBeEnabled();
});

test("Done works right after On my way, because it has not moved", async () => {
  const request = await office.createRequest();
  await showReceived();
  await provider.pressImmediately(/^On my way/);

  await provider.pressImmediately(/^Done/);

  expect(await getStatus(request)).toBe("done");
});
