// The databases of one run of a suite share a prefix, so that one Python process drops them all at its end.
import { randomBytes } from "node:crypto";
import { runServerProgram } from "./serverProcess";

const createRandomId = () => randomBytes(6).toString("hex");

const runFixtureCommand = (option, name) =>
  runServerProgram("python", ["-m", "dev.fixture_server", option, "--database", name]);

/** For a global setup. The workers inherit the prefix through the environment. */
export const chooseDatabasePrefix = () => {
  process.env.TEST_DATABASE_PREFIX = `roomcue_test_${createRandomId()}_`;
};

export const createDatabaseName = () => process.env.TEST_DATABASE_PREFIX + createRandomId();

/** Resolves to the address of a new, empty database. */
export const createDatabase = () => runFixtureCommand("--create", createDatabaseName());

/** For a global teardown. */
export const dropTestDatabases = () => runFixtureCommand("--drop-all", process.env.TEST_DATABASE_PREFIX);
