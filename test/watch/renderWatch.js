import { setImmediate as flushPromises } from "node:timers/promises";
import { act, fireEvent } from "@testing-library/react-native";
import App from "../../App";
import { PRESS_GUARD_MS } from "../../src/utils/pressGuard";
import WatchApp from "../../watch/WatchApp";
import { createFakePhone } from "../fakes/fakePhone";
import { createFakeWatch } from "../fakes/fakeWatch";
import { renderScreens } from "../support/renderApp";

const FACE = { size: 192, isRound: true };

/** Returns the watch's screen, then one for each of `phones`. */
export const renderWatch = (watch, phones = []) => {
  const [screen, ...phoneScreens] = renderScreens([
    <WatchApp key="watch" client={watch.client} face={FACE} />,
    ...phones.map((phone, index) => <App key={index} runtime={phone.runtime} />),
  ]);
  /** Resolves after the time for which a control that has just appeared ignores presses. */
  const findReadyButton = async (name) => {
    const button = await screen.findByRole("button", { name });
    await flushPromises();
    act(() => watch.scheduler.advanceTime(PRESS_GUARD_MS));
    return button;
  };
  // The handler's promise is not awaited, because it waits for the phone's response.
  const pressReadyButton = async (name) => {
    fireEvent.press(await findReadyButton(name));
  };
  return [{ ...screen, findReadyButton, pressReadyButton }, ...phoneScreens];
};

/** Renders the watch app with its clock paused, on a fake phone that sends `queue`. */
export const renderWithFakePhone = async (queue, watchOptions) => {
  const watch = createFakeWatch(watchOptions);
  watch.scheduler.pauseTime();
  const phone = createFakePhone(watch.watchBridge);
  await phone.sendQueue(queue);
  const [screen] = renderWatch(watch);
  await screen.findByRole("button", { name: "Send again" });
  return { watch, phone, screen };
};
