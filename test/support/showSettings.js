import { launchApps } from "./renderApp";

/** Opens Settings on `app` and presses the buttons `names` in turn. */
export const showSettingsPath = async (app, ...names) => {
  await app.selectTab("Settings");
  for (const name of names) await app.press(name);
};

/** Opens the app as `member`, and follows `names` from Settings. */
export const showSettings = async (server, member, ...names) => {
  const [app] = await launchApps(server, [member]);
  await showSettingsPath(app, ...names);
  return app;
};
