const { execFileSync } = require("node:child_process");
const { defineConfig } = require("@playwright/test");

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

module.exports = defineConfig({
  testDir: "test/e2e",
  globalSetup: "./test/e2e/support/exportWebApp.js",
  reporter: "list",
  timeout: 180000,
  expect: { timeout: 15000 },
  use: {
    viewport: { width: 360, height: 780 },
    timezoneId: "America/Chicago",
    actionTimeout: 20000,
    launchOptions: { executablePath: chromiumPath },
  },
});
