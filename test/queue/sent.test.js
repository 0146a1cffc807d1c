import { fireEvent } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { HOUR_MS, MINUTE_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { findAncestor, launchApps } from "../support/renderApp";
import { startStubServer } from "../support/stubServer";
import { showSentTab } from "./sentTab";

// Native layout is not available, and the swipeable row measures its action.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  measure: () => ({ pageX: 0 }),
}));

const server = setUpTestServer();
let office;

beforeEach(async () => {
  // 15:50 on 8 January at the office.
  await server.setClock("2027-01-08T23:50:00Z");
  office = await createOffice(server, { timeZone: "America/Los_Angeles" });
});

const swipeLeft = (element) => {
  const detector = findAncestor(element, ({ props }) => props.gesture?.handlerName === "PanGestureHandler");
  const row = detector.find(({ type, props }) => type === "View" && props.onLayout);
  fireEvent(row, "layout", { nativeEvent: { layout: { width: 328 } } });
  fireGestureHandler(detector.props.gesture, [
    { state: State.ACTIVE, translationX: -20 },
    { translationX: -200 },
    { state: State.END, translationX: -200, velocityX: 0 },
  ]);
};

describe("cancelling", () => {
  test("a swipe removes the request from the recipient's queue and records the event", async () => {
    const request = await office.createRequest();
    const [sender, provider] = await launchApps(server, [office.staff, office.providerB]);
    await sender.selectTab("Sent");

    swipeLeft(await sender.findByText("Waiting"));

    expect(await provider.findByText("Nothing waiting")).toBeOnTheScreen();
    expect((await office.staff.getRequest(request)).events.map(({ kind }) => kind)).toEqual([
      "created",
      "cancel",
    ]);
  });

  test.each([
    ["never responds", () => {}],
    ["responds with status 500", (_, response) => response.writeHead(500).end()],
  ])("a swipe keeps the row, as Pending, when the server %s", async (_, handleRequest) => {
    await office.createRequest();
    const sender = await showSentTab(server, office.staff);
    sender.device.proxy.setTargetPort(await startStubServer(handleRequest));

    swipeLeft(await sender.findByText("Waiting"));
    await sender.findByText("Cancelling…");
    sender.device.scheduler.advanceTime(2000);

    expect(await sender.findByRole("button", { name: "Pending" })).toHaveTextContent(/Cancelling…$/);
    expect(sender.queryByText(/^Cancelled/)).toBeNull();
  });

  test("a request that an admin cancelled stays listed, with their name", async () => {
    const request = await office.createRequest();
    const sender = await showSentTab(server, office.staff);

    await office.admin.postTransition(request, "cancel");

    expect(await sender.findByText(/^Cancelled by Avery Admin at/)).toBeOnTheScreen();
  });

  test("the detail screen's button cancels the request", async () => {
    const request = await office.createRequest();
    const sender = await showSentTab(server, office.staff);
    await sender.press(/Waiting/);

    await sender.press("Cancel request");
    await sender.device.waitForEmptyOutbox();

    expect((await office.staff.getRequest(request)).status).toBe("cancelled");
  });
});

describe("Done today", () => {
  const createFinishedRequest = async () =>
    office.providerB.postTransition(await office.createRequest(), "done");

  test("keeps a request after midnight in UTC", async () => {
    await createFinishedRequest();
    await server.advanceClock(20 * MINUTE_MS);

    const sender = await showSentTab(server, office.staff);

    expect(sender.getByText("Done today")).toBeOnTheScreen();
  });

  test("drops a request after the office's midnight, even offline", async () => {
    await createFinishedRequest();
    const sender = await showSentTab(server, office.staff);
    await sender.device.goOffline();

    sender.device.scheduler.advanceTime(8 * HOUR_MS + 10 * MINUTE_MS);

    expect(await sender.findByText("Nothing sent today")).toBeOnTheScreen();
  });

  test("shows the time that the request took, not the time since", async () => {
    await office.providerB.postTransition(await office.createRequest({ queuedSeconds: 270 }), "done");
    await server.advanceClock(HOUR_MS);

    const sender = await showSentTab(server, office.staff);

    expect(sender.getByRole("timer")).toHaveTextContent(/^4:3\d$/);
  });

  test("does not list a request that has expired", async () => {
    await office.createRequest();
    await server.advanceClock(12 * HOUR_MS);

    const sender = await showSentTab(server, office.staff);

    expect(sender.getByText("Expired")).toBeOnTheScreen();
    expect(sender.getByText("Cancelled or expired today")).toBeOnTheScreen();
    expect(sender.queryByText("Done today")).toBeNull();
  });
});
