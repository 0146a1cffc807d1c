import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { renderApps } from "../support/renderApp";
import { startPhoneAndWatch } from "../support/watch";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const showWatchSettings = async (watchOptions) => {
  const { phone, watch } = await startPhoneAndWatch(server, { member: office.providerB, watchOptions });
  const [screen] = renderApps([phone]);
  await screen.selectTab("Settings");
  await screen.press(/^Watch/);
  return { phone, watch, screen };
};

test("a change of vibration is stored as the watch's preference", async () => {
  const { phone, screen } = await showWatchSettings();

  await screen.press("Long", "radio");
  await phone.waitForEmptyOutbox();

  expect(await office.providerB.httpClient.get("/prefs")).toMatchObject([
    { deviceKind: "watch", vibration: "long" },
  ]);
});

test("a tone that is chosen while Sound is off has a hint", async () => {
  const { screen } = await showWatchSettings();

  await screen.press("Bell", "radio");

  const option = await screen.findByRole("radio", { name: /^Bell/, checked: true });
  expect(option).toHaveTextContent(/Plays only when Sound is on/);
});

test("switching vibration off while Sound is off shows a warning", async () => {
  const { screen } = await showWatchSettings();

  await screen.press("Off", "radio");

  expect(
    await screen.findByText("With sound and vibration both off, you could miss signals."),
  ).toBeOnTheScreen();
});

test("a watch without the notification permission gets the last setup step", async () => {
  const { screen } = await showWatchSettings({ areNotificationsEnabled: false });

  expect(await screen.findByText(/tap “Turn on alerts”/)).toBeOnTheScreen();
});

test("a plan without the watch replaces the preferences with the plan message", async () => {
  const { screen } = await showWatchSettings();

  await office.update({ plan: "basic" });

  expect(await screen.findByRole("heading", { name: "Not included in your office plan" })).toBeOnTheScreen();
  expect(screen.queryByText("Vibration")).toBeNull();
});
