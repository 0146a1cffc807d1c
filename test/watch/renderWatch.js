import { fireEvent } from "@testing-library/react-native";
import App from "../../App";
import { ROW_MOVE_GUARD_MS } from "../../src/constants/durations";
import WatchApp from "../../watch/WatchApp";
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
    watch.scheduler.advanceTime(ROW_MOVE_GUARD_MS);
    return button;
  };
  const pressReadyButton = async (name) => fireEvent.press(await findReadyButton(name));
  return [{ ...screen, findReadyButton, pressReadyButton }, ...phoneScreens];
};
