import { getUpdateStatus } from "../../src/domain/appUpdate";

test.each([
  ["1.1.9", "required"],
  ["1.2.0", "available"],
  ["1.9.0", "available"],
  ["1.10.0", "current"],
  ["2.0.0", "current"],
])("with server 1.10.0 and minimum 1.2.0, an update of app %s is %s", (appVersion, expectedStatus) => {
  expect(getUpdateStatus(appVersion, { version: "1.10.0", minimumAppVersion: "1.2.0" })).toBe(expectedStatus);
});
