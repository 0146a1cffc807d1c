/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

const BYTE_ORDER_MARK = "\ufeff";

/**
 * The dates are office days as "YYYY-MM-DD", and both are included.
 * @returns {Promise<Schemas["WaitTimeReportResponse"]>}
 */
export const getWaitTimes = (httpClient, { startDate, endDate }) =>
  httpClient.get("/reports/wait-times", { params: { startDate, endDate } });

/** An error response is JSON, although the successful one is not. */
const parseBody = (body, headers) =>
  headers["content-type"]?.startsWith("application/json") ? JSON.parse(body) : body;

/** Resolves to the text of a CSV file. It starts with a byte order mark, without which Excel garbles accents. */
export const getRequestsCsv = async (httpClient, { startDate, endDate }) => {
  const text = await httpClient.get("/reports/requests.csv", {
    params: { startDate, endDate },
    responseType: "text",
    transformResponse: parseBody,
  });
  // Decoding the response usually removes the mark that the server sent.
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
};
