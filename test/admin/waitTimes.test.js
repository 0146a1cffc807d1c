import { waitFor } from "@testing-library/react-native";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { findAncestor } from "../support/renderApp";
import { showSettings } from "../support/showSettings";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  await server.setClock("2040-02-01T14:30:00Z");
  office = await createOffice(server, { timeZone: "UTC" });
});

const showWaitTimes = () => showSettings(server, office.admin, "Wait times");

// The clock keeps running, so the waits are long enough to be shown in whole minutes.
const createAnsweredRequest = async (waitMinutes, fields) => {
  const request = await office.createRequest({ queuedSeconds: waitMinutes * 60, ...fields });
  await office.providerB.postTransition(request, "done");
};

const pullToRefresh = (app) => app.getByTestId("wait-times").props.refreshControl.props.onRefresh();

describe("with waits of one and three hours", () => {
  let app;

  beforeEach(async () => {
    await createAnsweredRequest(60);
    await createAnsweredRequest(180, { signal: "Urgent", roomId: office.otherRoom.id });
    app = await showWaitTimes();
    await app.findByText("Typical wait");
  });

  test("the chart names each hour’s wait", () => {
    expect(
      app.getByRole("img", { name: "Typical wait, by hour: 11 AM, 3 hr; 1 PM, 1 hr" }),
    ).toBeOnTheScreen();
  });

  test("the highest hourly median is called the slowest hour", () => {
    expect(app.getByText("Slowest hour: 11 AM, 3 hr")).toBeOnTheScreen();
  });

  test.each([
    ["Urgent", "3 hr"],
    ["Room 2", "1 hr"],
    ["Provider B", "2 hr"],
  ])("the row of %s reads %s", (name, expectedWait) => {
    const row = findAncestor(app.getByText(name), ({ type, props }) => type === "View" && props.accessible);

    expect(row).toHaveTextContent(expectedWait, { exact: false });
  });

  test("choosing a figure changes the breakdowns", async () => {
    await app.press(/^Late/, "radio");

    expect(await app.findByRole("img", { name: "Late, by weekday: Wednesday, 2" })).toBeOnTheScreen();
  });

  test("Export hands the period’s file to the device, with its byte order mark", async () => {
    await app.press("Export as CSV");

    await waitFor(() =>
      expect(app.device.exportFile).toHaveBeenCalledWith({
        name: "roomcue-signals-2040-01-26-to-2040-02-01.csv",
        mimeType: "text/csv",
        text: expect.stringMatching(/^\ufeffSent at,.*\r\n.*,Urgent,.*\r\n.*,Patient seated,.*\r\n$/),
      }),
    );
  });

  test("a failed export says why", async () => {
    await app.device.goOffline();

    await app.press("Export as CSV");

    expect(await app.findByText(/^Couldn’t export. Can’t reach Roomcue/)).toBeOnTheScreen();
  });

  test("a failed refresh is reported above the figures", async () => {
    await app.device.goOffline();

    pullToRefresh(app);

    expect(await app.findByText("Couldn’t refresh these figures")).toBeOnTheScreen();
    expect(app.getByText("Typical wait")).toBeOnTheScreen();
  });
});

describe("with a wait of two hours last month and one hour this month", () => {
  let app;

  beforeEach(async () => {
    await createAnsweredRequest(120);
    await server.setClock("2040-03-01T14:30:00Z");
    await createAnsweredRequest(60);
    app = await showWaitTimes();
    await app.press("Month", "radio");
    await app.findByText("March 2040");
  });

  test("a figure stands beside the previous month’s", async () => {
    expect(await app.findByRole("radio", { name: "Typical wait" })).toHaveTextContent(/1 hr.*Before: 2 hr$/);
  });

  test("last month can be chosen", async () => {
    await app.press("Previous month");

    expect(await app.findByText("February 2040")).toBeOnTheScreen();
    expect(await app.findByRole("radio", { name: "Typical wait" })).toHaveTextContent(/2 hr.*Before: –$/);
  });
});

test("a period without signals says so", async () => {
  const app = await showWaitTimes();

  await app.press("Today", "radio");

  expect(await app.findByText("No signals today")).toBeOnTheScreen();
});

test("the report refreshes when it is pulled", async () => {
  const app = await showWaitTimes();
  await app.findByText("No signals in the last 7 days");
  await createAnsweredRequest(60);

  pullToRefresh(app);

  expect(await app.findByText("Slowest hour: 1 PM, 1 hr")).toBeOnTheScreen();
});

test("the report refreshes when it is shown again", async () => {
  const app = await showWaitTimes();
  await app.findByText("No signals in the last 7 days");
  await app.press("Back");
  await createAnsweredRequest(60);

  await app.press("Wait times");

  expect(await app.findByText("Slowest hour: 1 PM, 1 hr")).toBeOnTheScreen();
});

test("a failed load can be tried again", async () => {
  const app = await showSettings(server, office.admin);
  app.device.proxy.dropNextResponse(/^GET \/reports/);
  await app.press("Wait times");

  await app.press("Try again");

  expect(await app.findByText("No signals in the last 7 days")).toBeOnTheScreen();
});

test("the report loads when the connection returns", async () => {
  const app = await showSettings(server, office.admin);
  await app.device.goOffline();
  await app.press("Wait times");
  await app.findByText("Wait times need a connection");

  await app.device.goOnline();

  expect(await app.findByText("No signals in the last 7 days")).toBeOnTheScreen();
});
