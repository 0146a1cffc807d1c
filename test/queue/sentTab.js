import { openApps } from "../support/renderApp";

/** Renders the app of `member`, and selects its Sent tab. */
export const showSentTab = async (server, member) => {
  const [app] = await openApps(server, [member]);
  await app.openTab("Sent");
  return app;
};
