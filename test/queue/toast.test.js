import { act } from "@testing-library/react-native";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";

const REJECTION_TEXT = "Staff A cancelled this request";

const server = setUpTestServer();
let provider;

// Shows the toast of a rejected tap, with the device's time paused.
beforeEach(async () => {
  const office = await createOffice(server);
  const request = await office.createRequest();
  [provider] = await launchApps(server, [office.providerB]);
  await provider.device.goOffline();
  await office.staff.postTransition(request, "cancel");
  await provider.press(/^Done/);
  provider.device.scheduler.pauseTime();
  await provider.device.replayOutbox();
  await provider.findByText(REJECTION_TEXT);
});

const advanceTime = (durationMs) => act(async () => provider.device.scheduler.advanceTime(durationMs));

test.each([
  { elapsedMs: 5999, expectedCount: 1 },
  { elapsedMs: 6000, expectedCount: 0 },
])("after $elapsedMs ms the toast count is $expectedCount", async ({ elapsedMs, expectedCount }) => {
  await advanceTime(elapsedMs);

  expect(provider.queryAllByText(REJECTION_TEXT)).toHaveLength(expectedCount);
});

test("OK dismisses the toast", async () => {
  await advanceTime(500);

  await provider.press("OK");

  expect(provider.queryByText(REJECTION_TEXT)).toBeNull();
});

test("a rejection's toast does not time out while the app is in the background", async () => {
  // A notification would otherwise report the rejection.
  await provider.device.getSession().updateDevicePrefs({ notify: false });
  await act(async () => provider.device.appVisibility.setForeground(false));

  await advanceTime(6000);
  await act(async () => provider.device.appVisibility.setForeground(true));

  expect(provider.getByText(REJECTION_TEXT)).toBeOnTheScreen();
});
