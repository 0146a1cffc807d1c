import { CLINIC_KINDS } from "../../src/constants/readyMadeSignals";
import { setUpTestServer } from "../support/jestServer";
import { createNewOfficeAdmin } from "../support/newOffice";
import { showSettings } from "../support/showSettings";

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createNewOfficeAdmin(server);
});

const showEyeCareSignals = async () => {
  const app = await showSettings(server, admin, /^Add ready-made signals/);
  await app.press("Eye care", "radio");
  return app;
};

const createSignal = (label) => admin.httpClient.post("/signals", { label, colour: "#5E35B1", urgency: 2 });

const getCustomSignals = async () =>
  (await admin.httpClient.get("/signals"))
    .filter(({ builtIn }) => !builtIn)
    .map(({ label, alertDelayMinutes }) => [label, alertDelayMinutes]);

test("the server accepts the three signals of all six kinds of clinic", async () => {
  for (const signal of CLINIC_KINDS.flatMap(({ signals }) => signals)) {
    await admin.httpClient.post("/signals", signal);
  }

  expect(await getCustomSignals()).toHaveLength(18);
});

test("a clinic’s signals are added with the timer that the admin confirms", async () => {
  const app = await showEyeCareSignals();

  await app.enterText("Dilating: alert after (minutes)", "25");
  await app.press("Add 3 signals");
  await app.findByText("Added 3 signals");

  expect(await getCustomSignals()).toEqual([
    ["Dilating", 25],
    ["Optician needed", 0],
    ["Pretest done", 0],
  ]);
});

test("a timer outside its range gets a message that names the range", async () => {
  const app = await showEyeCareSignals();

  await app.enterText("Dilating: alert after (minutes)", "121");

  expect(await app.findByText("Enter a whole number of minutes from 0 to 120")).toBeOnTheScreen();
});

test("an unchecked signal is left out, whatever its timer says", async () => {
  const app = await showEyeCareSignals();
  await app.enterText("Dilating: alert after (minutes)", "121");

  await app.press(/^Dilating/, "checkbox");
  await app.press("Add 2 signals");
  await app.findByText("Added 2 signals");

  expect(await getCustomSignals()).toEqual([
    ["Optician needed", 0],
    ["Pretest done", 0],
  ]);
});

test("a signal that the office already has is not offered again", async () => {
  await createSignal("dilating");

  const app = await showEyeCareSignals();

  expect(await app.findByText("Already added")).toBeOnTheScreen();
  expect(app.getByRole("button", { name: "Add 2 signals" })).toBeOnTheScreen();
});

test("nothing is added when the selection exceeds the plan’s limit", async () => {
  await server.httpClient.patch(`/fixtures/offices/${admin.officeId}`, { plan: "basic" });
  await createSignal("Lab");
  const app = await showEyeCareSignals();

  await app.press("Add 3 signals");

  expect(await app.findByText(/^Your plan allows 2 more signals/)).toBeOnTheScreen();
  expect(await getCustomSignals()).toEqual([["Lab", 0]]);
});
