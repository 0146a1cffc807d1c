import { AccessibilityInfo, StyleSheet } from "react-native";
import { HOUR_MS } from "../../src/constants/durations";
import { registerCleanup } from "../support/cleanup";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { findAncestor, openApps } from "../support/renderApp";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  await server.setClock("2027-01-08T23:00:00Z");
  office = await createOffice(server, { timeZone: "America/Los_Angeles" });
});

describe("switching tabs", () => {
  /** Resolves to the opacity and the horizontal distance from which the Sent tab enters. */
  const getSentTabEntry = async (app) => {
    await app.openTab("Sent");
    const scene = findAncestor(
      app.getByText("Nothing sent today"),
      ({ type, props }) => type === "View" && StyleSheet.flatten(props.style)?.transform,
    );
    const { opacity, transform } = StyleSheet.flatten(scene.props.style);
    return { opacity, distance: transform[0].translateX };
  };

  test("slides by default", async () => {
    const [app] = await openApps(server, [office.staff]);

    expect(await getSentTabEntry(app)).toEqual({ opacity: 1, distance: 360 });
  });

  test("fades with Reduce motion on", async () => {
    const [app] = await openApps(server, [office.staff]);
    await app.openTab("Settings");
    await app.press("Reduce motion", "switch");
    await app.openTab("Received");

    expect(await getSentTabEntry(app)).toEqual({ opacity: 0, distance: 0 });
  });

  test("fades when the system reduces motion", async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    registerCleanup(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false));
    const [app] = await openApps(server, [office.staff]);

    expect(await getSentTabEntry(app)).toEqual({ opacity: 0, distance: 0 });
  });
});

describe("availability", () => {
  const getServerMember = () => office.providerB.httpClient.get("/members/me");

  test("Busy chosen offline reaches the server after reconnecting", async () => {
    const [app] = await openApps(server, [office.providerB]);
    await app.device.goOffline();
    await app.openTab("Settings");
    await app.press("Busy", "radio");

    await app.device.goOnline();
    await app.device.waitForEmptyOutbox();

    expect(await getServerMember()).toMatchObject({ available: false });
  });

  test("Off duty lasts until the office's midnight by default", async () => {
    const [app] = await openApps(server, [office.providerB]);
    await app.press("Your status: Available");
    await app.press(/^Off duty until/, "radio");

    await app.press("Go off duty");
    await app.device.waitForEmptyOutbox();

    expect(await getServerMember()).toMatchObject({ offDutyUntil: "2027-01-09T08:00:00Z" });
  });

  test("Off duty ends by itself", async () => {
    await office.providerB.httpClient.patch("/members/me", { offDutyUntil: "2027-01-09" });
    const [app] = await openApps(server, [office.providerB]);
    await app.findByRole("button", { name: "Your status: Off duty" });

    await server.advanceClock(9 * HOUR_MS);
    app.device.scheduler.advanceTime(9 * HOUR_MS);

    expect(await app.findByRole("button", { name: "Your status: Available" })).toBeOnTheScreen();
  });
});

test("signing out warns of a Pending action", async () => {
  const [app] = await openApps(server, [office.staff]);
  await app.device.goOffline();
  await app.device.getSession().sendSignal(office.createDraft());
  await app.openTab("Settings");

  await app.press("Sign out");

  expect(await app.findByText(/1 action is still Pending and will be lost/)).toBeOnTheScreen();
});

test("a member of an inactive office is signed out and told why", async () => {
  const [app] = await openApps(server, [office.staff]);

  await office.update({ active: false });

  expect(await app.findByText(/^Your office’s Roomcue account isn’t active/)).toBeOnTheScreen();
});
