import { openApps } from "./renderApp";

/** Opens Settings on `app` and presses the buttons `names` in turn. */
export const openSettingsPath = async (app, ...names) => {
  await app.openTab("Settings");
  for (const name of names) await app.press(name);
};

/** Opens the app as `member`, and follows `names` from Settings. */
export const openSettings = async (server, member, ...names) => {
  const [app] = await openApps(server, [member]);
  await openSettingsPath(app, ...names);
  return app;
};
