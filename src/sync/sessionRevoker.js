import { createHttpClient } from "../services/httpClient";
import { revokeSession } from "../services/sessionService";
import { serializeTask } from "./serializeTask";
import { createRetryTimer } from "./timers";

/**
 * Tells the server of a sign-out, however long the device stays offline. Until it knows, the server
 * counts the member as signed in and keeps offering them requests.
 */
export const createSessionRevoker = ({ serverUrl, scheduler, credentialStorage }) => {
  let sessionTokens = [];
  let isRunning = false;

  const setSessionTokens = (newSessionTokens) => {
    sessionTokens = newSessionTokens;
    return credentialStorage.saveUnrevokedTokens(sessionTokens);
  };

  const flush = serializeTask(async () => {
    while (isRunning && sessionTokens.length > 0) {
      try {
        await revokeSession(createHttpClient({ serverUrl, sessionToken: sessionTokens[0] }));
      } catch (error) {
        if (error.isRetryable) {
          if (isRunning) retryTimer.start();
          return;
        }
      }
      retryTimer.reset();
      await setSessionTokens(sessionTokens.slice(1));
    }
  });

  const retryTimer = createRetryTimer(scheduler, flush);

  const revoke = async (sessionToken) => {
    await setSessionTokens([...sessionTokens, sessionToken]);
    flush();
  };

  const start = async () => {
    sessionTokens = await credentialStorage.loadUnrevokedTokens();
    isRunning = true;
    flush();
  };

  const stop = () => {
    isRunning = false;
    retryTimer.reset();
  };

  return { revoke, start, stop };
};
