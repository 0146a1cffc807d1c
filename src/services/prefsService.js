export const listPrefs = (httpClient) => httpClient.get("/prefs");

export const savePrefs = (httpClient, deviceId, prefs) => httpClient.put(`/prefs/${deviceId}`, prefs);

export const sendTestAlert = (httpClient, deviceId) => httpClient.post(`/prefs/${deviceId}/test-alert`);
