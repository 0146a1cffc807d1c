import TitleBar from "../../src/components/layouts/TitleBar";
import RequestCard from "../../src/components/queue/RequestCard";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";

// The real components, wrapped so that their renders can be counted.
jest.mock("../../src/components/queue/RequestCard", () =>
  jest.fn(jest.requireActual("../../src/components/queue/RequestCard").default),
);
jest.mock("../../src/components/layouts/TitleBar", () =>
  jest.fn(jest.requireActual("../../src/components/layouts/TitleBar").default),
);

const server = setUpTestServer();
let office;
let requests;
let provider;

beforeEach(async () => {
  office = await createOffice(server);
  requests = [await office.createRequest(), await office.createRequest(), await office.createRequest()];
  for (const { id } of requests) await office.providerB.httpClient.post(`/requests/${id}/receipt`);
  [provider] = await launchApps(server, [office.providerB]);
  // The load of the stored view renders the screen once more.
  await waitUntil(() => provider.device.getSession().queryClient.isFetching() === 0);
  await provider.findByRole("radio", { name: "For me", checked: true });
  RequestCard.mockClear();
  TitleBar.mockClear();
});

const getRenderedRequestIds = () => [...new Set(RequestCard.mock.calls.map(([{ request }]) => request.id))];

test("a timer tick renders no row", async () => {
  provider.device.scheduler.advanceTime(20000);

  await provider.findAllByText(/^0:2\d$/);

  expect(getRenderedRequestIds()).toEqual([]);
});

test("an update renders only its own row", async () => {
  await office.providerB.postTransition(requests[1], "ack");

  await provider.findByText("Acknowledged");

  expect(getRenderedRequestIds()).toEqual([requests[1].id]);
});

test("an update does not render the screen around the list", async () => {
  await office.providerB.postTransition(requests[1], "ack");

  await provider.findByText("Acknowledged");

  expect(TitleBar).not.toHaveBeenCalled();
});

test("a new request at the top renders only its own row", async () => {
  const urgentRequest = await office.createRequest({ signal: "Urgent" });

  await provider.findByText("Urgent");

  expect(getRenderedRequestIds()).toEqual([urgentRequest.id]);
});

test("a teammate's change of availability renders no row", async () => {
  await office.staff.httpClient.patch("/members/me", { available: false });

  await waitUntil(() => !provider.device.getState().directory.membersById[office.staff.id].available);

  expect(getRenderedRequestIds()).toEqual([]);
});

test("a change of queue position under Whole office renders no other row", async () => {
  await provider.press("Whole office", "radio");
  await provider.findByText(/3rd in line$/);
  RequestCard.mockClear();

  await office.providerB.postTransition(requests[0], "ack");
  await provider.findByText("Acknowledged");

  expect(provider.queryByText(/3rd in line$/)).toBeNull();
  expect(getRenderedRequestIds()).toEqual([requests[0].id]);
});

describe("while Received is hidden", () => {
  beforeEach(async () => {
    await provider.press("Settings", "tab");
    RequestCard.mockClear();
    await office.providerB.postTransition(requests[1], "ack");
    await waitUntil(() =>
      provider.device.getState().requests.some(({ status }) => status === "acknowledged"),
    );
  });

  test("an update renders no row", () => {
    expect(getRenderedRequestIds()).toEqual([]);
  });

  test("an update is shown on the return to Received", async () => {
    await provider.press(/^Received/, "tab");

    expect(provider.getByText("Acknowledged")).toBeTruthy();
  });
});
