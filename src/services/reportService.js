/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

/**
 * `dayCount` is 1, 7 or 30, and includes today.
 * @returns {Promise<Schemas["WaitTimeReportResponse"]>}
 */
export const getWaitTimes = (httpClient, dayCount) =>
  httpClient.get("/reports/wait-times", { params: { days: dayCount } });
