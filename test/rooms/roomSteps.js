import { launchApps } from "../support/renderApp";

/** Renders the app of `member` with Received's Rooms view selected. */
export const showRoomBoard = async (server, member) => {
  const [app] = await launchApps(server, [member]);
  await app.press("Rooms", "radio");
  return app;
};

export const findTile = (app, roomName) => app.findByRole("button", { name: roomName });

/** Renders the app of `member` on the screen of Room 2. */
export const showRoomScreen = async (server, member) => {
  const app = await showRoomBoard(server, member);
  await app.press("Room 2");
  await app.findByText("Send to");
  return app;
};

/** As `showRoomBoard`, and resolves when the hidden room screen has been preloaded for Room 2. */
export const preloadRoomScreen = async (server, member) => {
  const app = await showRoomBoard(server, member);
  await app.findByText("Send to", { includeHiddenElements: true });
  return app;
};
