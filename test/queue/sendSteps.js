export const showRoomStep = async (app, signalName = /^Patient seated/) => {
  await app.press("Send a signal");
  await app.press(signalName);
};

export const showTargetStep = async (app, signalName) => {
  await showRoomStep(app, signalName);
  await app.press(/^Room 2/, "radio");
  await app.findByText("Who is it for?");
};

/** Five taps: Send, the signal, the room, the target and the submit button. */
export const sendSignal = async (app, targetName) => {
  await showTargetStep(app);
  await app.press(new RegExp(`^${targetName}`), "radio");
  await app.press(/^Send to/);
};
