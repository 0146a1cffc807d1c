import { createStore } from "zustand/vanilla";
import { createHttpClient } from "../services/httpClient";
import { createCredentialStorage } from "./credentialStorage";
import { loadDevice } from "./device";
import { OUTBOX_RECORD_NAME } from "./outbox";
import { createQueryClient } from "./queryClient";
import { createSession } from "./session";
import { createSessionRevoker } from "./sessionRevoker";
import { SIGN_OUT_REASONS } from "./signOutReasons";

/**
 * Owns who is signed in on this device. Its store holds `isStarted`, the `session` or null, and the
 * `signOutReason` when the server ended the last session.
 */
export const createClient = (adapters) => {
  const { serverUrl, secureStorage, scheduler } = adapters;
  const store = createStore(() => ({ isStarted: false, session: null, signOutReason: null }));
  const credentialStorage = createCredentialStorage(secureStorage);
  const sessionRevoker = createSessionRevoker({ serverUrl, scheduler, credentialStorage });
  let device = null;
  let sessionToken = null;
  let lastOperation = Promise.resolve();

  /** Runs operations one after another, so that a 401 cannot interleave with a sign-in or a sign-out. */
  const runExclusively = (operation) => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };

  const openSession = async (credentials) => {
    const session = createSession({
      credentials,
      device,
      adapters,
      onUnauthorized: (code) => runExclusively(() => handleUnauthorized(session, code)),
    });
    await session.load();
    sessionToken = credentials.sessionToken;
    store.setState({ isStarted: true, session, signOutReason: null });
    session.start();
  };

  const eraseSession = async (session, { keptNames } = {}) => {
    await session.stop();
    // A storage failure must not leave a stopped session on the screen.
    await Promise.allSettled([
      credentialStorage.removeCredentials(),
      session.memberStorage.clear({ keptNames }),
    ]);
  };

  const handleUnauthorized = async (session, code) => {
    if (store.getState().session !== session) return;
    const signOutReason = SIGN_OUT_REASONS.includes(code) ? code : "session_expired";
    // Pending actions wait for the same member's next sign-in.
    await eraseSession(session, {
      keptNames: signOutReason === "session_expired" ? [OUTBOX_RECORD_NAME] : [],
    });
    store.setState({ session: null, signOutReason });
  };

  const saveAndOpenSession = async (reply) => {
    const credentials = { sessionToken: reply.sessionToken, memberId: reply.member.id };
    const { session: previousSession } = store.getState();
    if (previousSession) {
      await eraseSession(previousSession);
      await sessionRevoker.revoke(sessionToken);
    }
    await credentialStorage.saveCredentials(credentials);
    await openSession(credentials);
  };

  /** @param reply The server's `{ sessionToken, member }`. Any current member is signed out. */
  const signIn = (reply) => runExclusively(() => saveAndOpenSession(reply));

  /**
   * For a call that revokes the current session and answers with a new one. The 401 that the revocation
   * causes is ignored, and a failed call leaves the current session as it is.
   */
  const replaceSession = (requestSession) =>
    runExclusively(async () => saveAndOpenSession(await requestSession()));

  const signOut = () =>
    runExclusively(async () => {
      const { session } = store.getState();
      if (!session) return;
      await eraseSession(session);
      await sessionRevoker.revoke(sessionToken);
      store.setState({ session: null, signOutReason: null });
    });

  /** Resumes the stored session, if there is one. May be called again after `stop`. */
  const start = () =>
    runExclusively(async () => {
      if (store.getState().isStarted) return;
      device = await loadDevice(adapters);
      await sessionRevoker.start();
      const credentials = await credentialStorage.loadCredentials();
      if (credentials) await openSession(credentials);
      else store.setState({ isStarted: true });
    });

  /** Closes the socket and stops all timers and writes. The member stays signed in. */
  const stop = () =>
    runExclusively(async () => {
      sessionRevoker.stop();
      await store.getState().session?.stop();
      store.setState({ isStarted: false, session: null });
    });

  return {
    store,
    // These two serve the screens before sign-in, whose tokens are dropped when the screen closes.
    httpClient: createHttpClient({ serverUrl }),
    queryClient: createQueryClient({ gcTime: 0 }),
    start,
    stop,
    signIn,
    replaceSession,
    signOut,
  };
};
