import { MINUTE_MS, SECOND_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { showSentTab } from "./sentTab";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  await server.setClock("2027-01-08T16:00:00Z");
  office = await createOffice(server);
});

const confirmRequest = (member, { id }, deliveryKind = "attended") =>
  member.httpClient.post(`/requests/${id}/receipt`, { deliveryKind });

test("a row reads Not delivered yet when no device has confirmed in 15 seconds", async () => {
  await office.createRequest();
  const sender = await showSentTab(server, office.staff);

  sender.device.scheduler.advanceTime(15 * SECOND_MS);

  expect(await sender.findByText("Not delivered yet")).toBeOnTheScreen();
});

test.each([
  { deliveryKind: "attended", expectedText: "Delivered" },
  { deliveryKind: "unattended", expectedText: "Shown on their computer" },
])("a row reads $expectedText after an $deliveryKind receipt", async ({ deliveryKind, expectedText }) => {
  const request = await office.createRequest();
  const sender = await showSentTab(server, office.staff);

  await confirmRequest(office.providerB, request, deliveryKind);

  expect(await sender.findByText(expectedText)).toBeOnTheScreen();
});

test("a row reads Not delivered yet after the offer has moved on from the candidate who confirmed", async () => {
  const request = await office.createRequest({ target: office.nextTarget });
  await confirmRequest(
    office.members.find(({ id }) => id === request.candidateId),
    request,
  );
  await server.advanceClock(2 * MINUTE_MS);

  const sender = await showSentTab(server, office.staff);

  expect(sender.getByText("Not delivered yet")).toBeOnTheScreen();
});

test("a group's row no longer reads Delivered after the member who confirmed has returned it", async () => {
  const request = await office.createRequest({ target: office.groupTarget });
  await confirmRequest(office.providerB, request);
  await office.providerB.postTransition(request, "ack");
  await office.providerB.postTransition(request, "release");
  await server.advanceClock(15 * SECOND_MS);

  const sender = await showSentTab(server, office.staff);

  expect(sender.getByText("Not delivered yet")).toBeOnTheScreen();
});

test("a row offers Send to someone else after its only recipient has returned it", async () => {
  const request = await office.createRequest();
  await office.providerB.postTransition(request, "ack");
  const sender = await showSentTab(server, office.staff);

  await office.providerB.postTransition(request, "release");

  expect(await sender.findByText("Returned by Provider B")).toBeOnTheScreen();
  expect(sender.getByRole("button", { name: /^Send to someone else/ })).toBeOnTheScreen();
});

test("a delivered row reads Off duty once its recipient is", async () => {
  await confirmRequest(office.providerB, await office.createRequest());
  await office.providerB.httpClient.patch("/members/me", { offDutyUntil: "2027-01-10" });

  const sender = await showSentTab(server, office.staff);

  expect(sender.getByRole("button", { name: "Waiting" })).toHaveTextContent(/Off duty$/);
  expect(sender.queryByText(/Delivered/)).toBeNull();
});

test("a row to a Busy person gives the end of Busy and its position", async () => {
  await office.createRequest({ sender: office.admin });
  await confirmRequest(office.providerB, await office.createRequest());
  const sender = await showSentTab(server, office.staff);

  await office.providerB.httpClient.patch("/members/me", {
    available: false,
    busyUntil: "2027-01-08T16:35:00Z",
  });

  expect(await sender.findByText(/^Delivered · Busy until \d+:\d5 [AP]M · 2nd in line$/)).toBeOnTheScreen();
});

test("an acknowledged row reads Since after 2 minutes", async () => {
  await office.providerB.postTransition(await office.createRequest(), "ack");
  await server.advanceClock(2 * MINUTE_MS);

  const sender = await showSentTab(server, office.staff);

  expect(await sender.findByText(/^Since \d+:\d0 [AP]M$/)).toBeOnTheScreen();
  expect(sender.queryByText(/on the way/)).toBeNull();
});
