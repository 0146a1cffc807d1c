import { create as createAxiosInstance, getAdapter } from "axios";
import { NETWORK_TIMEOUT_MS } from "../constants/durations";
import { isKnownErrorCode } from "../domain/errorMessages";

// The messages of Android's and Node's TLS errors. A browser does not reveal why a call failed.
const CERTIFICATE_ERROR_PATTERN = /CertPathValidator|Chain validation failed|\scertificate\b|^certificate\s/i;

/** React Native puts the message of a native network error in `responseText`. */
const getTransportErrorCode = ({ message, request, response }) => {
  const cause = request?.responseText || message;
  return !response && CERTIFICATE_ERROR_PATTERN.test(cause) ? "bad_certificate" : "network_error";
};

/**
 * Every failed call rejects with this. Only a response with an error `code` comes from the server; `status` is
 * null after a timeout, a network error or a proxy's own page.
 */
export class ApiError extends Error {
  constructor(axiosError) {
    const { message, response } = axiosError;
    const serverError = response?.data?.code ? response.data : null;
    super(serverError?.message ?? message);
    this.name = "ApiError";
    this.status = serverError ? response.status : null;
    this.code = serverError?.code ?? getTransportErrorCode(axiosError);
    this.details = serverError ?? {};
  }

  get isRetryable() {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

/** Wraps an axios adapter, so that a locked phone's CPU runs until each call has ended. */
const addWakeLock = (sendRequest, scheduler) => async (config) => {
  const releaseWakeLock = scheduler.acquireWakeLock(config.timeout);
  try {
    return await sendRequest(config);
  } finally {
    releaseWakeLock();
  }
};

/** The screens before sign-in pass only `serverUrl`. */
export const createHttpClient = ({ serverUrl, sessionToken, onUnauthorized, logError, scheduler }) => {
  const httpClient = createAxiosInstance({
    baseURL: serverUrl,
    timeout: NETWORK_TIMEOUT_MS,
    // A body that is not JSON then rejects the call, whatever its status.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });

  if (scheduler)
    httpClient.defaults.adapter = addWakeLock(getAdapter(httpClient.defaults.adapter), scheduler);

  httpClient.interceptors.request.use((config) => {
    if (sessionToken) config.headers.setAuthorization(`Bearer ${sessionToken}`);
    return config;
  });

  httpClient.interceptors.response.use(
    ({ status, data }) => {
      if (status === 200 && !data)
        throw new ApiError({ message: "The response with status 200 has no body" });
      return data;
    },
    (axiosError) => {
      const error = new ApiError(axiosError);
      if (error.status === 401) onUnauthorized?.(error.code);
      if (!isKnownErrorCode(error.code)) logError?.(error, `The server responded with code ${error.code}`);
      throw error;
    },
  );

  return httpClient;
};
