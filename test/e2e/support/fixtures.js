import { test as baseTest, expect } from "@playwright/test";
import { startNetworkProxy } from "../../support/networkProxy";
import { createTestServer } from "../../support/testServer";
import { WEB_DIRECTORY } from "./exportWebApp";
import { createStorageState } from "./storageState";

// Chromium and the app log each call, socket, font and service worker installation that fails while a test
// is offline. Paper's animations set `useNativeDriver`, which only a browser lacks.
const EXPECTED_LOG_PATTERN =
  /Failed to load resource|font \w+ NetworkError|when fetching the script|Failed to (register|update) a ServiceWorker|ServiceWorker .*: Not found|WebSocket connection to|ApiError: Network Error|`useNativeDriver` is not supported/;

export const test = baseTest.extend({
  webDirectory: [WEB_DIRECTORY, { scope: "worker" }],

  server: [
    async ({ webDirectory }, provide) => {
      const server = createTestServer({ environment: { WEB_DIRECTORY: webDirectory } });
      await server.start();
      await provide(server);
      await server.kill();
    },
    { scope: "worker" },
  ],

  /**
   * Creates a blank page in a browser context of its own. The test fails if the page logs a warning or an error,
   * other than one that contains the option `expectedError`.
   */
  createPage: async ({ browser }, provide) => {
    const contexts = [];
    const warnings = [];
    await provide(async ({ expectedError, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on("weberror", (webError) => warnings.push(webError.error().stack));
      context.on("console", (message) => {
        const isWarning = ["warning", "error"].includes(message.type());
        const text = message.text();
        const isExpected = EXPECTED_LOG_PATTERN.test(text) || (expectedError && text.includes(expectedError));
        if (isWarning && !isExpected) warnings.push(text);
      });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(warnings).toEqual([]);
  },

  /** Opens the app, signed in as `member` if one is given. Resolves to `{ page, proxy }`. */
  launchApp: async ({ server, createPage }, provide) => {
    const apps = [];
    await provide(async ({ member, path = "/app/", ...contextOptions } = {}) => {
      const proxy = await startNetworkProxy(server.port);
      const storageState = member && (await createStorageState(proxy.url, member));
      const page = await createPage({ storageState, ...contextOptions });
      apps.push({ page, proxy });
      await page.goto(proxy.url + path);
      return { page, proxy };
    });
    for (const { page, proxy } of apps) {
      // A page that outlived its proxy would log an error for a font that is still loading.
      await page.context().close();
      await proxy.close();
    }
  },
});

export { expect };
