import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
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

const EXPORT_TIMEOUT_MS = 600000;

const exportProject = (projectDirectory, outputDirectory) =>
  execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", outputDirectory], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_TEST_ENVIRONMENT },
  });

export const generateServiceWorker = (exportDirectory) =>
  execFileSync(process.execPath, ["scripts/generateServiceWorker.js", exportDirectory], {
    cwd: PROJECT_DIRECTORY,
  });

/** A worker fixture whose value is the directory with the web export of `test/e2e/<projectName>`. */
export const createExportFixture = (projectName) => [
  async ({}, provide) => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), `roomcue-${projectName}-`));
    exportProject(path.join(PROJECT_DIRECTORY, "test/e2e", projectName), outputDirectory);
    await provide(outputDirectory);
    rmSync(outputDirectory, { recursive: true });
  },
  { scope: "worker", timeout: EXPORT_TIMEOUT_MS },
];

/** The browser tests run the production export. */
export const exportWebApp = () => {
  exportProject(PROJECT_DIRECTORY, WEB_DIRECTORY);
  generateServiceWorker(WEB_DIRECTORY);
};
