import ThemedText from "../../src/components/common/ThemedText";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { waitUntil } from "../support/waitUntil";
import { preloadRoomScreen } from "./roomSteps";

// Every tile, provider line and timer renders its text through this component, so its calls show what rendered.
jest.mock("../../src/components/common/ThemedText", () =>
  jest.fn(jest.requireActual("../../src/components/common/ThemedText").default.type),
);

const TIMER_PATTERN = /^\d+:\d\d$/;
const ROOM_NAME_PATTERN = /^Room \d+$/;
const WAITING_COUNT_PATTERN = /^\d+ waiting$/;

const server = setUpTestServer();

const getRenderedTexts = () => [...new Set(ThemedText.mock.calls.map(([{ children }]) => String(children)))];

const findRenderedTexts = (pattern) => getRenderedTexts().filter((text) => pattern.test(text));

describe.each([12, 60, 500])("with %i rooms", (roomCount) => {
  let office;
  let app;

  beforeAll(async () => {
    office = await createOffice(server);
    // The office starts with Room 2 and Room 4.
    for (let index = 2; index < roomCount; index += 1) {
      await office.admin.httpClient.post("/rooms", { name: `Room ${index + 3}` });
    }
    for (const signal of ["Patient seated", "Ready for check"]) {
      await office.createRequest({ signal, roomId: office.otherRoom.id, target: office.providerC.target });
    }
  });

  beforeEach(async () => {
    app = await preloadRoomScreen(server, office.admin);
    await app.findByText("2 waiting");
    ThemedText.mockClear();
  });

  test("a timer tick renders only timers", async () => {
    await waitUntil(() => findRenderedTexts(TIMER_PATTERN).length > 0);

    expect(getRenderedTexts().filter((text) => !TIMER_PATTERN.test(text))).toEqual([]);
  });

  test("a new request renders only its own tile and provider line", async () => {
    await office.createRequest({ signal: "Urgent" });

    await app.findByText("Urgent");

    expect(findRenderedTexts(ROOM_NAME_PATTERN)).toEqual(["Room 2"]);
    expect(findRenderedTexts(WAITING_COUNT_PATTERN)).toEqual(["1 waiting"]);
  });

  test("a provider's change of status renders only their line", async () => {
    await office.providerC.httpClient.patch("/members/me", { available: false });

    await app.findByText("Busy");

    expect(getRenderedTexts().filter((text) => !TIMER_PATTERN.test(text))).toEqual([
      "Provider C",
      "2 waiting",
      "Busy",
    ]);
  });
});
