import { getUpdateStatus } from "../domain/appUpdate";
import { ApiError } from "../services/httpClient";
import { getServerInfo } from "../services/serverService";

/**
 * Returns a handler for a failed delivery, which always rethrows. A server that no longer supports
 * `appVersion` may reject a valid action, so its rejection becomes a retryable error, and the entry stays in
 * the outbox for the updated app.
 */
export const createUpdateGuard = ({ httpClient, appVersion, logError }) => {
  const isUpdateRequired = async () => {
    try {
      return getUpdateStatus(appVersion, await getServerInfo(httpClient)) === "required";
    } catch (error) {
      logError(error, "Fetching the server's version failed");
      return false;
    }
  };

  return async (error) => {
    const isRejection = error instanceof ApiError && !error.isRetryable && error.status !== 401;
    if (isRejection && (await isUpdateRequired())) {
      throw new ApiError({ message: `The server does not support app version ${appVersion}` });
    }
    throw error;
  };
};
