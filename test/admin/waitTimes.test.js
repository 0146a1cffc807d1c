import dayjs from "dayjs";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { openSettings } from "../support/openSettings";
import { findAncestor } from "../support/renderApp";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server, { timeZone: "UTC" });
});

const openAdminSettings = (...names) => openSettings(server, office.admin, ...names);

// The clock keeps running, so the waits are long enough to be shown in whole minutes.
const createAnsweredRequest = async (waitMinutes, fields) => {
  const request = await office.createRequest({ queuedSeconds: waitMinutes * 60, ...fields });
  await office.providerB.postTransition(request, "done");
};

describe("with waits of one and three hours", () => {
  let app;

  beforeEach(async () => {
    await server.setClock(`${dayjs().add(2, "day").format("YYYY-MM-DD")}T14:30:00Z`);
    await createAnsweredRequest(60);
    await createAnsweredRequest(180, { signal: "Urgent", roomId: office.otherRoom.id });
    app = await openAdminSettings("Wait times");
  });

  test("the chart names each hour’s wait", async () => {
    expect(
      await app.findByRole("img", { name: "Typical wait by hour: 3:00 hr at 11 AM, 1:00 hr at 1 PM" }),
    ).toBeOnTheScreen();
  });

  test.each([
    ["Typical wait", "2:00 hr"],
    ["9 in 10 within", "2:48 hr"],
    ["Urgent", "3:00 hr"],
    ["Room 2", "1:00 hr"],
  ])("%s reads %s", async (label, expectedTime) => {
    const figure = findAncestor(
      await app.findByText(label),
      ({ type, props }) => type === "View" && props.accessible,
    );

    expect(figure).toHaveTextContent(expectedTime, { exact: false });
  });
});

test("a period without signals says so", async () => {
  const app = await openAdminSettings("Wait times");

  await app.press("Today", "radio");

  expect(await app.findByText("No signals today")).toBeOnTheScreen();
});

test("a failed load can be tried again", async () => {
  const app = await openAdminSettings();
  app.device.proxy.dropNextReply(/^GET \/reports/);
  await app.press("Wait times");

  await app.press("Try again");

  expect(await app.findByText("No signals in the last 7 days")).toBeOnTheScreen();
});

test("the report loads when the connection returns", async () => {
  const app = await openAdminSettings();
  await app.device.goOffline();
  await app.press("Wait times");
  await app.findByText("Wait times need a connection");

  await app.device.goOnline();

  expect(await app.findByText("No signals in the last 7 days")).toBeOnTheScreen();
});
