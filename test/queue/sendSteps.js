import { StyleSheet } from "react-native";
import { DOUBLE_TAP_TIMEOUT_MS } from "../../src/components/common/DoubleTapGuard";
import { waitUntil } from "../support/waitUntil";

const isTouchBlocked = (element) =>
  element !== null &&
  (StyleSheet.flatten(element.props.style)?.pointerEvents === "box-only" || isTouchBlocked(element.parent));

/** Presses a control in Send, after the time for which a new step blocks touches. */
export const pressStepControl = async (app, name, role = "button") => {
  const control = await app.findByRole(role, { name });
  await waitUntil(() => {
    if (!isTouchBlocked(control)) return true;
    app.device.scheduler.advanceTime(DOUBLE_TAP_TIMEOUT_MS);
    return false;
  });
  await app.press(name, role);
};

export const openRoomStep = async (app, signalName = /^Patient seated/) => {
  await app.press("Send a signal");
  await pressStepControl(app, signalName);
};

export const openTargetStep = async (app, signalName) => {
  await openRoomStep(app, signalName);
  await pressStepControl(app, /^Room 2/, "radio");
  await app.findByText("Who is it for?");
};

/** Five taps: Send, the signal, the room, the target and the submit button. */
export const sendSignal = async (app, targetName) => {
  await openTargetStep(app);
  await pressStepControl(app, new RegExp(`^${targetName}`), "radio");
  await pressStepControl(app, /^Send to/);
};
