import { launchApps } from "../support/renderApp";

/** Renders the app of `member`, and selects its Sent tab. */
export const showSentTab = async (server, member) => {
  const [app] = await launchApps(server, [member]);
  await app.selectTab("Sent");
  return app;
};
