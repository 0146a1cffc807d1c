import { getProviderLine } from "../../src/domain/providerLines";

// Times without an offset are local, as the formatted ones are.
const NOW = Date.parse("2027-01-08T08:21:00");
const PROVIDER = {
  id: "provider",
  active: true,
  available: true,
  isSignedIn: true,
  isConnected: true,
  busyUntil: null,
  offDutyUntil: null,
};
const BUSY = { available: false, busyUntil: "2027-01-08T08:35:00" };
const ACKNOWLEDGED = {
  status: "acknowledged",
  roomId: "first",
  assigneeId: "provider",
  acknowledgedAt: "2027-01-08T08:17:00",
};
const DONE = {
  status: "done",
  roomId: "second",
  assigneeId: "provider",
  acknowledgedAt: "2027-01-08T08:19:00",
};
const directory = { roomsById: { first: { shortName: "Op 1" }, second: { shortName: "Op 2" } } };

const getLine = (providerFields, requests) =>
  getProviderLine({ ...PROVIDER, ...providerFields }, { confirmedRequests: requests, directory }, NOW);

test.each([
  ["Available", {}, []],
  ["Op 1 since 8:17 AM", {}, [ACKNOWLEDGED, DONE]],
  ["Available · Last in Op 2", {}, [DONE]],
  ["Op 1 · Busy until 8:35 AM", BUSY, [ACKNOWLEDGED]],
  ["No device connected", { ...BUSY, isConnected: false }, []],
  ["Signed out", { isSignedIn: false }, []],
])("a provider's line reads %s", (expectedText, providerFields, requests) => {
  expect(getLine(providerFields, requests).text.replace(/\s/g, " ")).toBe(expectedText);
});

test("waitingCount counts the Waiting requests that have the provider as a recipient", () => {
  const requests = [
    { status: "waiting", recipientIds: ["provider", "other"] },
    { status: "waiting", recipientIds: ["other"] },
    ACKNOWLEDGED,
  ];

  expect(getLine({}, requests).waitingCount).toBe(1);
});
