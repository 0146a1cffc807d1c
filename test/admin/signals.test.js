import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { showSettings } from "../support/showSettings";

const server = setUpTestServer();
let office;
let adminClient;

beforeEach(async () => {
  office = await createOffice(server);
  adminClient = office.admin.httpClient;
});

const showAdminSettings = (...names) => showSettings(server, office.admin, ...names);

const createSignal = (label, fields) =>
  adminClient.post("/signals", { label, colour: "#5E35B1", urgency: 2, ...fields });

test("at the plan’s limit Add is disabled with a message", async () => {
  await office.update({ plan: "basic" });
  await Promise.all(["First", "Second", "Third"].map((label) => createSignal(label)));

  const app = await showAdminSettings("Custom signals");

  expect(await app.findByRole("button", { name: "Add" })).toBeDisabled();
  expect(app.getByText("Your plan includes 3 custom signals. Remove one to add another.")).toBeOnTheScreen();
});

test("after a downgrade the message counts the unarchived signals to remove", async () => {
  const signals = await Promise.all(["A", "B", "C", "D", "E"].map((label) => createSignal(label)));
  await adminClient.patch(`/signals/${signals[0].id}`, { archived: true });
  const app = await showAdminSettings("Custom signals");

  await office.update({ plan: "basic" });

  expect(
    await app.findByText("Your plan includes 3 custom signals. Remove 2 to add another."),
  ).toBeOnTheScreen();
});

test("a new signal has the chosen icon, colour, urgency and default target", async () => {
  const app = await showAdminSettings("Custom signals", "Add");

  await app.enterText("Label", "X-rays ready");
  await app.press("Green", "radio");
  await app.press("Scan", "radio");
  await app.press("3 High", "radio");
  await app.press("Default target: No default");
  await app.press("Doctors", "radio");
  await app.press("Save");
  await app.findByText("Added X-rays ready");

  expect((await adminClient.get("/signals")).at(-1)).toMatchObject({
    label: "X-rays ready",
    icon: "scan",
    colour: "#2E7D32",
    urgency: 3,
    defaultTargetKind: "group",
    defaultTargetGroupId: office.group.id,
  });
});

test("a default target can be removed while another admin renames the signal", async () => {
  const signal = await createSignal("X-rays ready", { defaultTargetKind: "next" });
  const app = await showAdminSettings("Custom signals", /^X-rays ready/, "Default target: Next available");
  await app.press("No default", "radio");
  await adminClient.patch(`/signals/${signal.id}`, { label: "Scans ready" });
  await app.findByDisplayValue("Scans ready");

  await app.press("Save");
  await app.findByText("Saved Scans ready");

  expect((await adminClient.get("/signals")).at(-1).defaultTargetKind).toBeNull();
});

test("a new signal has the typed timers", async () => {
  const app = await showAdminSettings("Custom signals", "Add");

  await app.enterText("Label", "Dilating");
  await app.enterText("Alert after (minutes)", "20 min");
  await app.enterText("Late after (minutes)", "15");
  await app.press("Save");
  await app.findByText("Added Dilating");

  expect((await adminClient.get("/signals")).at(-1)).toMatchObject({
    alertDelayMinutes: 20,
    lateAfterMinutes: 15,
  });
});

test("a timer outside its range stays in the form, with a message that names the range", async () => {
  const app = await showAdminSettings("Custom signals", "Add");

  await app.enterText("Label", "Dilating");
  await app.enterText("Alert after (minutes)", "200");
  await app.press("Save");

  expect(await app.findByText("Enter a whole number of minutes from 0 to 120")).toBeOnTheScreen();
  expect(app.getByLabelText("Alert after (minutes)")).toHaveDisplayValue("200");
});

test("a built-in signal’s Late after can be changed", async () => {
  const app = await showAdminSettings("Custom signals", /^Ready for check/);

  await app.enterText("Late after (minutes)", "4");
  await app.press("Save");
  await app.findByText("Saved Ready for check");

  expect((await adminClient.get("/signals"))[0].lateAfterMinutes).toBe(4);
});

test("a built-in signal’s form has no other field", async () => {
  const app = await showAdminSettings("Custom signals", /^Ready for check/);

  await app.findByLabelText("Late after (minutes)");

  expect(app.queryByLabelText("Label")).toBeNull();
  expect(app.queryByLabelText("Alert after (minutes)")).toBeNull();
});

test("the list marks a signal whose default target is deactivated", async () => {
  await createSignal("X-rays ready", {
    defaultTargetKind: "person",
    defaultTargetMemberId: office.providerB.id,
  });
  await adminClient.patch(`/members/${office.providerB.id}`, { active: false });

  const app = await showAdminSettings("Custom signals");

  expect(await app.findByText(/Provider B is deactivated/)).toBeOnTheScreen();
});

test("the list marks a signal whose default group is archived", async () => {
  await createSignal("X-rays ready", { defaultTargetKind: "group", defaultTargetGroupId: office.group.id });
  await adminClient.delete(`/groups/${office.group.id}`);

  const app = await showAdminSettings("Custom signals");

  expect(await app.findByText(/Doctors is archived/)).toBeOnTheScreen();
});
