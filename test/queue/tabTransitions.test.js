import { AccessibilityInfo, StyleSheet } from "react-native";
import { registerCleanup } from "../support/cleanup";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { findAncestor, launchApps } from "../support/renderApp";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

/** Returns the opacity and the horizontal offset at which the Sent tab's transition starts. */
const getTransitionStart = (app) => {
  const scene = findAncestor(
    app.getByText("Nothing sent today"),
    ({ type, props }) => type === "View" && StyleSheet.flatten(props.style)?.transform,
  );
  const { opacity, transform } = StyleSheet.flatten(scene.props.style);
  return { opacity, translateX: transform[0].translateX };
};

test("a tab slides by default", async () => {
  const [app] = await launchApps(server, [office.staff]);

  await app.selectTab("Sent");

  expect(getTransitionStart(app)).toEqual({ opacity: 1, translateX: 360 });
});

test("a tab fades with Reduce motion on", async () => {
  const [app] = await launchApps(server, [office.staff]);
  await app.selectTab("Settings");
  await app.press("Reduce motion", "switch");
  await app.selectTab("Received");

  await app.selectTab("Sent");

  expect(getTransitionStart(app)).toEqual({ opacity: 0, translateX: 0 });
});

test("a tab fades when the system reduces motion", async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  registerCleanup(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false));
  const [app] = await launchApps(server, [office.staff]);

  await app.selectTab("Sent");

  expect(getTransitionStart(app)).toEqual({ opacity: 0, translateX: 0 });
});
