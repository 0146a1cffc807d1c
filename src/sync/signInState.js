import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { MINUTE_MS } from "../constants/durations";
import { createStoredValue } from "./storedValue";

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

const storedStateSchema = z.object({
  // The server that the member last confirmed or signed in to.
  serverUrl: z.url().nullable(),
  // Set while the code screen is shown.
  codeRequest: z
    .object({
      identity: z.looseObject({ email: z.string() }),
      requestedAt: z.number(),
      // The limit on codes that the request exceeded, or null if the server accepted it.
      exceededLimit: z.number().nullable(),
    })
    .nullable(),
  // Set from the end of a session that the member did not end here, until it is dismissed.
  signOutReport: z
    .object({ reason: z.string(), unsentActions: z.array(z.string()), isOutboxKept: z.boolean() })
    .nullable(),
});

/** The state of the screens before sign-in. It is stored, so that it survives a reload or a restart. */
export const createSignInState = ({ secureStorage, presetServerUrl, canChangeServer, logError }) => {
  const store = createStore(() => ({ serverUrl: presetServerUrl, codeRequest: null, signOutReport: null }));
  const storedState = createStoredValue({
    // An activation's `identity` holds the invite token.
    storage: secureStorage,
    key: "roomcue.signInState",
    schema: storedStateSchema,
    logError,
  });

  const update = (changes) => {
    store.setState(changes);
    return storedState.save(store.getState());
  };

  const load = async () => {
    const state = await storedState.load();
    if (!state) return;
    const serverUrl = canChangeServer && state.serverUrl ? state.serverUrl : presetServerUrl;
    store.setState({ ...state, serverUrl });
    if (state.codeRequest && Date.now() - state.codeRequest.requestedAt >= CODE_LIFETIME_MS) {
      await update({ codeRequest: null });
    }
  };

  return { store, load, update };
};
