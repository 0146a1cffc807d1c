import { findFreePort } from "../../support/serverProcess";

/**
 * A browser context, and the port of the origin from which it loads the app. A later test that reuses it finds
 * the service worker installed and the bundle compiled, which makes its launch faster.
 * @typedef {{ context: import("@playwright/test").BrowserContext, contextOptions: object, port: number }} Profile
 */

/** @returns {Promise<Profile>} */
export const createProfile = async (browser, contextOptions) => ({
  context: await browser.newContext(contextOptions),
  contextOptions,
  port: await findFreePort(),
});

/** Runs in the page. `sessionStorage` belongs to one tab, so only the tab's first load replaces `localStorage`. */
const replaceLocalStorage = ({ origin, items }) => {
  if (location.origin !== origin || sessionStorage.getItem("isStorageReplaced")) return;
  sessionStorage.setItem("isStorageReplaced", "true");
  localStorage.clear();
  for (const { name, value } of items) localStorage.setItem(name, value);
};

/** Resolves to a blank page of `profile`, in which `origin` will find nothing stored but `items`. */
export const createProfilePage = async ({ context }, { origin, items, viewport }) => {
  const page = await context.newPage();
  await page.setViewportSize(viewport);
  await page.addInitScript(replaceLocalStorage, { origin, items });
  return page;
};
