import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { renderApps } from "../support/renderApp";
import { startPhoneAndWatch } from "../support/watch";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const openWatchSettings = async (watchOptions) => {
  const { phone, watch } = await startPhoneAndWatch(server, { member: office.providerB, watchOptions });
  const [screen] = renderApps([phone]);
  await screen.openTab("Settings");
  await screen.press(/^Watch/);
  return { phone, watch, screen };
};

test("a change of vibration is stored as the watch's preference", async () => {
  const { phone, screen } = await openWatchSettings();

  await screen.press("Long", "radio");
  await phone.waitForEmptyOutbox();

  expect(await office.providerB.httpClient.get("/prefs")).toMatchObject([
    { deviceKind: "watch", vibration: "long" },
  ]);
});

test("a watch without the notification permission gets the last setup step", async () => {
  const { screen } = await openWatchSettings({ areNotificationsEnabled: false });

  expect(await screen.findByText(/tap “Turn on alerts”/)).toBeOnTheScreen();
});

test("a plan without the watch replaces the preferences with the plan message", async () => {
  const { screen } = await openWatchSettings();

  await office.update({ plan: "basic" });

  expect(await screen.findByRole("heading", { name: "Not included in your office plan" })).toBeOnTheScreen();
  expect(screen.queryByText("Vibration")).toBeNull();
});
