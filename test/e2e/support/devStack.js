import { spawn } from "node:child_process";
import { once } from "node:events";
import { PROJECT_DIRECTORY, findFreePort } from "../../support/serverProcess";
import { createDatabase } from "../../support/testDatabases";
import { waitUntil } from "../../support/waitUntil";
import { EXPO_TEST_ENVIRONMENT } from "./exportWebApp";
import { test as baseTest } from "./fixtures";

// Includes Metro's first bundle.
const START_TIMEOUT_MS = 600000;

export const test = baseTest.extend({
  /** The app's address under `npm run dev`, which runs on ports and a database of its own. */
  devUrl: [
    async ({}, provide) => {
      const environment = {
        APP_PORT: await findFreePort(),
        SERVER_PORT: await findFreePort(),
        DATABASE_URL: await createDatabase(),
      };
      // A process group of its own, so that one signal stops npm, Expo and the server.
      const child = spawn("npm", ["run", "dev"], {
        cwd: PROJECT_DIRECTORY,
        env: { ...process.env, ...EXPO_TEST_ENVIRONMENT, ...environment },
        stdio: ["ignore", "ignore", "inherit"],
        detached: true,
      });
      const exit = once(child, "exit");
      const url = `http://localhost:${environment.APP_PORT}`;

      try {
        await waitUntil(() => {
          if (child.exitCode !== null) throw new Error(`npm run dev exited with code ${child.exitCode}`);
          return fetch(url).catch(() => null);
        }, START_TIMEOUT_MS);
        await provide(url);
      } finally {
        if (child.exitCode === null) process.kill(-child.pid, "SIGTERM");
        await exit;
      }
    },
    { scope: "worker", timeout: START_TIMEOUT_MS },
  ],

  /** Opens the dev app and uses the test login of `displayName`. Resolves to the page. */
  launchDevApp: async ({ devUrl, createPage }, provide) => {
    await provide(async (displayName, contextOptions) => {
      const page = await createPage({ permissions: ["notifications"], ...contextOptions });
      await page.goto(devUrl, { timeout: START_TIMEOUT_MS });
      await page.getByRole("radiogroup", { name: "Test logins" }).getByText(displayName).click();
      await page.getByRole("tab", { name: "Settings" }).waitFor();
      return page;
    });
  },
});
