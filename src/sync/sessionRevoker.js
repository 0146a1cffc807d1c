import { createHttpClient } from "../services/httpClient";
import { revokeSession } from "../services/sessionService";
import { serializeTask } from "./serializeTask";
import { createRetryTimer } from "./timers";

/**
 * Revokes each signed-out session on its own server, and retries until that server responds. Until then the
 * server counts the member as signed in. A `token` is `{ sessionToken, serverUrl }`.
 */
export const createSessionRevoker = ({ storedTokens, scheduler, logError }) => {
  let tokens = [];
  let isRunning = false;

  const setTokens = (newTokens) => {
    tokens = newTokens;
    return storedTokens.save(tokens);
  };

  const revokeToken = async (token) => {
    try {
      await revokeSession(createHttpClient({ ...token, scheduler }));
    } catch (error) {
      // Status 401 means that the session has already ended.
      if (error.status !== 401) logError(error, `Revoking a session on ${token.serverUrl} failed`);
      if (error.isRetryable) return;
    }
    await setTokens(tokens.filter((otherToken) => otherToken !== token));
  };

  // The calls run in parallel, so that an unreachable server does not delay the others.
  const flush = serializeTask(async () => {
    if (!isRunning) return;
    await Promise.all(tokens.map(revokeToken));
    if (isRunning && tokens.length > 0) retryTimer.start();
    else retryTimer.reset();
  });

  const retryTimer = createRetryTimer(scheduler, flush);

  const revoke = async ({ sessionToken, serverUrl }) => {
    await setTokens([...tokens, { sessionToken, serverUrl }]);
    flush();
  };

  const start = async () => {
    const loadedTokens = (await storedTokens.load()) ?? [];
    tokens = loadedTokens.filter(({ serverUrl }) => serverUrl !== null);
    isRunning = true;
    flush();
  };

  const stop = () => {
    isRunning = false;
    retryTimer.reset();
  };

  return { revoke, start, stop };
};
