import { createStore } from "zustand/vanilla";
import { isSchemeAllowed, parseServerAddress } from "../domain/serverAddress";
import { describeUnsentActions } from "../domain/unsentActions";
import { createHttpClient } from "../services/httpClient";
import { createCredentialStorage } from "./credentialStorage";
import { loadDevice } from "./device";
import { OUTBOX_RECORD_NAME } from "./outbox";
import { createQueryClient } from "./queryClient";
import { ORIGIN_RECORD_NAME, bindRecordsToServer } from "./recordOrigin";
import { createSession } from "./session";
import { createSessionRevoker } from "./sessionRevoker";
import { createSignInState } from "./signInState";
import { SIGN_OUT_REASONS } from "./signOutReasons";

const UNKNOWN_SERVER_REPORT = { reason: "server_unknown", unsentActions: [], isOutboxKept: true };

/** Returns null if the build has no usable address, in which case the app asks for one. */
const getPresetServerUrl = (adapters) => {
  if (!adapters.canChangeServer) return adapters.serverUrl;
  const serverUrl = parseServerAddress(adapters.serverUrl ?? "");
  return serverUrl && isSchemeAllowed(serverUrl, adapters) ? serverUrl : null;
};

/**
 * Starts and ends this device's sessions. Its store holds `isStarted`, the `session` or null, and the
 * `signOutReason` if the server ended the last session while this process ran.
 */
export const createClient = (adapters) => {
  const { scheduler, logError } = adapters;
  const store = createStore(() => ({ isStarted: false, session: null, signOutReason: null }));
  const presetServerUrl = getPresetServerUrl(adapters);
  const signInState = createSignInState({ ...adapters, presetServerUrl });
  const credentialStorage = createCredentialStorage({ ...adapters, presetServerUrl });
  const storedTokens = credentialStorage.unrevokedTokens;
  const sessionRevoker = createSessionRevoker({ storedTokens, scheduler, logError });
  let device = null;
  let currentCredentials = null;
  let lastOperation = Promise.resolve();

  const getSelectedServerUrl = () => signInState.store.getState().serverUrl;

  /** Runs operations one after another, so that a 401 cannot interleave with a sign-in or a sign-out. */
  const runExclusively = (operation) => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };

  const startSession = async (credentials) => {
    await bindRecordsToServer(credentials, adapters);
    const session = createSession({
      credentials,
      device,
      adapters,
      onUnauthorized: (code) => runExclusively(() => handleUnauthorized(session, code)),
    });
    await session.load();
    currentCredentials = credentials;
    store.setState({ isStarted: true, session, signOutReason: null });
    session.start();
    // Saved last, so that the Keystore's encryption does not delay the start.
    await Promise.all([
      credentialStorage.credentials.save(credentials),
      signInState.update({ serverUrl: credentials.serverUrl, codeRequest: null, signOutReport: null }),
    ]);
  };

  const eraseSession = async (session, { keptNames } = {}) => {
    await session.stop();
    await credentialStorage.credentials.remove();
    // A storage failure must not leave a stopped session on the screen.
    await session.memberStorage
      .clear({ keptNames })
      .catch((error) => logError(error, "Erasing the member's records failed"));
  };

  const handleUnauthorized = async (session, code) => {
    if (store.getState().session !== session) return;
    const reason = SIGN_OUT_REASONS.includes(code) ? code : "session_expired";
    // A kept outbox is delivered after the same member's next sign-in.
    const isOutboxKept = reason === "session_expired";
    const unsentActions = describeUnsentActions(session.store.getState());
    await signInState.update({ signOutReport: { reason, unsentActions, isOutboxKept } });
    await eraseSession(session, { keptNames: isOutboxKept ? [OUTBOX_RECORD_NAME, ORIGIN_RECORD_NAME] : [] });
    store.setState({ session: null, signOutReason: reason });
  };

  const endCurrentSession = async () => {
    const { session } = store.getState();
    if (!session) return;
    await eraseSession(session);
    await sessionRevoker.revoke(currentCredentials);
  };

  /**
   * Signs in with the `{ sessionToken, member }` that `requestSession({ clientId, deviceId })` gets from
   * `serverUrl`. The current session ends only if the call succeeds, and a 401 that the call causes is ignored.
   */
  const replaceSession = (requestSession, serverUrl = getSelectedServerUrl()) =>
    runExclusively(async () => {
      // `device.id` is stored, so a retry after a restart has the same `clientId`.
      const deviceIds = { clientId: device.id, deviceId: adapters.systemDeviceId ?? device.id };
      const { sessionToken, member } = await requestSession(deviceIds);
      // A pairing link that is used twice returns the session that is already running.
      if (store.getState().session && sessionToken === currentCredentials.sessionToken) return;
      await endCurrentSession();
      await startSession({ sessionToken, memberId: member.id, serverUrl });
    });

  const signOut = () =>
    runExclusively(async () => {
      if (!store.getState().session) return;
      await endCurrentSession();
      store.setState({ session: null, signOutReason: null });
    });

  /** Resumes the stored session, if there is one. May be called again after `stop`. */
  const start = () =>
    runExclusively(async () => {
      if (store.getState().isStarted) return;
      device = await loadDevice(adapters);
      const [credentials] = await Promise.all([
        credentialStorage.credentials.load(),
        signInState.load(),
        sessionRevoker.start(),
      ]);
      if (credentials?.serverUrl) {
        await startSession(credentials);
        return;
      }
      if (credentials) {
        // The token's server is unknown, so the token is discarded. The member's records stay.
        await signInState.update({ signOutReport: UNKNOWN_SERVER_REPORT });
        await credentialStorage.credentials.remove();
      }
      store.setState({ isStarted: true });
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
    signInState,
    /** For the selected server's calls that need no session. */
    get httpClient() {
      return createHttpClient({ serverUrl: getSelectedServerUrl() });
    },
    // `gcTime` is 0, so that an invite token leaves the cache when its screen closes.
    queryClient: createQueryClient({ gcTime: 0 }),
    start,
    stop,
    signIn: (sessionResponse) => replaceSession(async () => sessionResponse),
    replaceSession,
    signOut,
  };
};
