import { create as createAxiosInstance } from "axios";
import { NETWORK_TIMEOUT_MS } from "../constants/durations";

/** Every failed call rejects with this. `status` is null after a timeout or a network error. */
export class ApiError extends Error {
  constructor({ message, response }) {
    super(response?.data?.message ?? message);
    this.name = "ApiError";
    this.status = response?.status ?? null;
    this.code = response?.data?.code ?? (this.isRetryable ? "network_error" : "unknown_error");
    this.details = response?.data ?? {};
  }

  get isRetryable() {
    // A 2xx status means that the connection broke while the reply's body was arriving.
    const isClientError = this.status >= 400 && this.status < 500;
    return !isClientError || this.status === 408 || this.status === 429;
  }
}

/** `sessionToken` and `onUnauthorized` are omitted for the calls that come before sign-in. */
export const createHttpClient = ({ serverUrl, sessionToken, onUnauthorized }) => {
  const httpClient = createAxiosInstance({ baseURL: serverUrl, timeout: NETWORK_TIMEOUT_MS });

  httpClient.interceptors.request.use((config) => {
    if (sessionToken) config.headers.setAuthorization(`Bearer ${sessionToken}`);
    return config;
  });

  httpClient.interceptors.response.use(
    (response) => response.data,
    (axiosError) => {
      const error = new ApiError(axiosError);
      if (error.status === 401) onUnauthorized?.(error.code);
      throw error;
    },
  );

  return httpClient;
};
