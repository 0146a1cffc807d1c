import { chooseDatabasePrefix, dropTestDatabases } from "../../support/testDatabases";
import { exportWebApp } from "./exportWebApp";

/** Playwright's global setup. It returns the global teardown. */
const setUpRun = () => {
  chooseDatabasePrefix();
  exportWebApp();
  return dropTestDatabases;
};

export default setUpRun;
