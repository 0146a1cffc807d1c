import { createExportFixture } from "./exportWebApp";
import { test as baseTest } from "./fixtures";

/** Serves the app with stand-ins for a phone's adapters. The spec files that use it share one export. */
export const test = baseTest.extend({ webDirectory: createExportFixture("phoneApp") });

export { expect } from "./fixtures";
