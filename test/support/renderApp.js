import { act, configure, fireEvent, render, within } from "@testing-library/react-native";
import { AppState, Dimensions, StyleSheet, View } from "react-native";
import App from "../../App";
import { PRESS_GUARD_MS } from "../../src/utils/pressGuard";
import { registerCleanup } from "./cleanup";
import { startDevice } from "./device";
import { waitUntil } from "./waitUntil";

// With an empty Babel cache, a `findBy` query also waits while the next screen's modules are transformed.
const FIND_TIMEOUT_MS = 45000;
const PHONE_DIMENSIONS = { width: 360, height: 780, scale: 3, fontScale: 1 };

configure({ asyncUtilTimeout: FIND_TIMEOUT_MS });
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
AppState.currentState = "active";

// A real server's events arrive at any time, so updates outside `act` are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Returns Testing Library's queries within `element`, and actions that wait for their control. */
const createScreen = (element) => {
  const queries = within(element);
  return {
    ...queries,
    // The handler's promise is not awaited, because it can wait for the answer to a dialog.
    press: async (name, role = "button") => {
      fireEvent.press(await queries.findByRole(role, { name, disabled: false }));
    },
    selectTab: async (name) =>
      fireEvent.press(await queries.findByRole("tab", { name: new RegExp(`^${name}`) })),
    enterText: async (label, text) => fireEvent.changeText(await queries.findByLabelText(label), text),
  };
};

/** Returns a screen for each of `elements`. They share one tree, because events reach only the latest tree. */
export const renderScreens = (elements) => {
  const tree = render(
    <View>
      {elements.map((element, index) => (
        <View key={index} testID={`screen-${index}`}>
          {element}
        </View>
      ))}
    </View>,
  );
  registerCleanup(tree.unmount);
  return elements.map((_, index) => createScreen(tree.getByTestId(`screen-${index}`)));
};

const isTouchBlocked = (element) =>
  element !== null &&
  (StyleSheet.flatten(element.props.style)?.pointerEvents === "box-only" || isTouchBlocked(element.parent));

const createApp = (screen, device) => {
  /** Presses a control once no press guard blocks it. */
  const press = async (name, role = "button") => {
    const control = await screen.findByRole(role, { name, disabled: false });
    if (isTouchBlocked(control)) act(() => device.scheduler.advanceTime(PRESS_GUARD_MS));
    // A guard that has just ended in real time is rendered later, outside `act`.
    await waitUntil(() => !isTouchBlocked(control));
    fireEvent.press(control);
  };
  return { ...screen, device, press, pressImmediately: screen.press };
};

/** Renders the app on each of `devices`. */
export const renderApps = (devices) =>
  renderScreens(devices.map((device, index) => <App key={index} runtime={device.runtime} />)).map(
    (screen, index) => createApp(screen, devices[index]),
  );

/** Starts a signed-in phone for each of `members`, and renders the app on it. */
export const launchApps = async (server, members) =>
  renderApps(await Promise.all(members.map((member) => startDevice(server, { member }))));

export const findAncestor = (element, predicate) =>
  predicate(element) ? element : findAncestor(element.parent, predicate);
