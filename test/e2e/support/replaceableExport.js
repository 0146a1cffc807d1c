import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, readFileSync, readdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { WEB_DIRECTORY, generateServiceWorker } from "./exportWebApp";
import { test as baseTest } from "./roomFixtures";

export { expect } from "./fixtures";

export const test = baseTest.extend({
  /** A copy of the export, so that `replaceExport` affects no other worker. */
  webDirectory: [
    async ({}, provide) => {
      const directory = mkdtempSync(path.join(tmpdir(), "roomcue-export-"));
      cpSync(WEB_DIRECTORY, directory, { recursive: true });
      await provide(directory);
      rmSync(directory, { recursive: true });
    },
    { scope: "worker" },
  ],

  /** Gives the bundle another hash in its name, as an export of changed code does. Returns the new name. */
  replaceExport: async ({ webDirectory }, provide) => {
    await provide(() => {
      const bundleDirectory = path.join(webDirectory, "_expo/static/js/web");
      const oldName = readdirSync(bundleDirectory).find((name) => name.startsWith("index-"));
      const newName = `index-${randomUUID()}.js`;
      renameSync(path.join(bundleDirectory, oldName), path.join(bundleDirectory, newName));
      const htmlPath = path.join(webDirectory, "index.html");
      writeFileSync(htmlPath, readFileSync(htmlPath, "utf8").replace(oldName, newName));
      generateServiceWorker(webDirectory);
      return newName;
    });
  },
});
