import { execFileSync } from "node:child_process";
import path from "node:path";
import { PROJECT_DIRECTORY } from "../../support/serverProcess";

export const WEB_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  process.env.TEST_WEB_DIRECTORY ?? "dist/test-web",
);

export const EXPO_TEST_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Playwright's global setup: the browser tests run the production export. */
const exportWebApp = () => {
  execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", WEB_DIRECTORY], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_TEST_ENVIRONMENT },
  });
};

export default exportWebApp;
