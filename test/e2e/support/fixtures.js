import { isDeepStrictEqual } from "node:util";
import { test as baseTest, expect } from "@playwright/test";
import { startNetworkProxy } from "../../support/networkProxy";
import { createTestServer } from "../../support/testServer";
import { WEB_DIRECTORY } from "./exportWebApp";
import { createProfile, createProfilePage } from "./profiles";
import { createStorageItems } from "./storageItems";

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

  /** Whether `launchApp` may use the `Profile` of an earlier test. A test that changes its context must not. */
  reusesProfiles: [false, { option: true }],

  idleProfiles: [({}, provide) => provide(new Set()), { scope: "worker" }],

  /** Fails the test if a page of `context` logs a warning or an error that does not contain `expectedError`. */
  forbidWarnings: async ({}, provide) => {
    const warnings = [];
    const contexts = [];
    await provide((context, expectedError) => {
      contexts.push(context);
      context.on("weberror", (webError) => warnings.push(webError.error().stack));
      context.on("console", (message) => {
        const isWarning = ["warning", "error"].includes(message.type());
        const text = message.text();
        const isExpected = EXPECTED_LOG_PATTERN.test(text) || (expectedError && text.includes(expectedError));
        if (isWarning && !isExpected) warnings.push(text);
      });
    });
    for (const context of contexts) context.removeAllListeners("weberror").removeAllListeners("console");
    expect(warnings).toEqual([]);
  },

  /** Creates a blank page in a browser context of its own. `expectedError` is as for `forbidWarnings`. */
  createPage: async ({ browser, forbidWarnings }, provide) => {
    const contexts = [];
    await provide(async ({ expectedError, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      forbidWarnings(context, expectedError);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Provides `acquireProfile(contextOptions)`, which resolves to a `Profile` that no other page is using. */
  acquireProfile: async ({ browser, reusesProfiles, idleProfiles }, provide) => {
    const profiles = [];
    await provide(async (contextOptions) => {
      const candidates = reusesProfiles ? [...idleProfiles] : [];
      const idleProfile = candidates.find((profile) =>
        isDeepStrictEqual(profile.contextOptions, contextOptions),
      );
      idleProfiles.delete(idleProfile);
      const profile = idleProfile ?? (await createProfile(browser, contextOptions));
      profiles.push(profile);
      return profile;
    });
    for (const profile of profiles) {
      if (reusesProfiles) idleProfiles.add(profile);
      else await profile.context.close();
    }
  },

  /** Opens the app, signed in as `member` if one is given. Resolves to `{ page, proxy }`. */
  launchApp: async ({ server, forbidWarnings, acquireProfile, viewport: defaultViewport }, provide) => {
    const apps = [];
    await provide(async (options = {}) => {
      const {
        member,
        path = "/app/",
        viewport = defaultViewport,
        expectedError,
        ...contextOptions
      } = options;
      const profile = await acquireProfile(contextOptions);
      forbidWarnings(profile.context, expectedError);
      const proxy = await startNetworkProxy(server.port, profile.port);
      const items = member ? await createStorageItems(member) : [];
      const page = await createProfilePage(profile, { origin: proxy.url, items, viewport });
      apps.push({ page, proxy });
      await page.goto(proxy.url + path);
      return { page, proxy };
    });
    for (const { page, proxy } of apps) {
      // A page that outlived its proxy would log an error for a font that is still loading.
      for (const tab of page.context().pages()) await tab.close();
      await proxy.close();
    }
  },
});

export { expect };
