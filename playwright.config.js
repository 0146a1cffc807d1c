const { execFileSync } = require("node:child_process");
const { defineConfig } = require("@playwright/test");

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

const DISABLED_CHROMIUM_FEATURES = [
  // Each browser context preloads the address bar's popups, which is two thirds of its start-up CPU time.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // Each browser context would also start a renderer process that it never uses.
  "SpareRendererForSitePerProcess",
  // This list replaces Playwright's, so it repeats the features that affect a page or use the network.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

module.exports = defineConfig({
  testDir: "test/e2e",
  projects: [
    { name: "browser", testIgnore: "**/e2e/screens/**", use: { reusesProfiles: true } },
    { name: "screens", testDir: "test/e2e/screens" },
  ],
  globalSetup: "./test/e2e/support/globalSetup.js",
  workers: "75%",
  // The report lists a test that passes its retry as flaky, with the first error.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 180000,
  expect: { timeout: 15000 },
  use: {
    viewport: { width: 360, height: 780 },
    timezoneId: "America/Chicago",
    actionTimeout: 20000,
    launchOptions: {
      executablePath: chromiumPath,
      args: ["--disable-gpu", `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(",")}`],
    },
  },
});
