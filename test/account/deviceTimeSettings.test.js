import { formatClockTime } from "../../src/utils/time";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";

const server = setUpTestServer();

// In the time zone of the test process.
const AFTERNOON = new Date("2027-01-08T14:19").getTime();

test("the app starts with the device's time settings", async () => {
  await startDevice(server, { getTimeSettings: () => ({ locale: "en-US", uses24HourClock: true }) });

  expect(formatClockTime(AFTERNOON)).toBe("14:19");
});

test("a changed time setting applies when the app returns to the foreground", async () => {
  const getTimeSettings = jest.fn(() => ({ locale: "en-US", uses24HourClock: true }));
  const device = await startDevice(server, { getTimeSettings });
  getTimeSettings.mockReturnValue({ locale: "en-US", uses24HourClock: false });

  device.appVisibility.setForeground(true);

  expect(formatClockTime(AFTERNOON)).toBe("2:19 PM");
});
