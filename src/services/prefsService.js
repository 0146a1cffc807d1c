/** @typedef {import("./apiSchema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["DevicePrefsResponse"][]>} */
export const listPrefs = (httpClient) => httpClient.get("/prefs");

/** @returns {Promise<Schemas["DevicePrefsResponse"]>} */
export const savePrefs = (httpClient, deviceId, prefs) => httpClient.put(`/prefs/${deviceId}`, prefs);

export const sendTestAlert = (httpClient, deviceId) => httpClient.post(`/prefs/${deviceId}/test-alert`);
