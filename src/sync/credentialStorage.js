import { z } from "zod";
import { credentialsSchema } from "./recordSchemas";

const CREDENTIALS_KEY = "roomcue.credentials";
const UNREVOKED_TOKENS_KEY = "roomcue.unrevokedTokens";

/** @param secureStorage `getItem`, `setItem` and `removeItem`; the Android Keystore on a phone. */
export const createCredentialStorage = (secureStorage) => {
  const readValue = async (key, schema) => {
    try {
      return schema.parse(JSON.parse(await secureStorage.getItem(key)));
    } catch {
      // Missing, corrupt, or encrypted with a key that Android has discarded.
      return null;
    }
  };

  // With full storage the session goes on from memory, and the app's storage banner tells the member.
  const writeValue = (key, value) => secureStorage.setItem(key, JSON.stringify(value)).catch(() => {});

  return {
    loadCredentials: () => readValue(CREDENTIALS_KEY, credentialsSchema),
    saveCredentials: (credentials) => writeValue(CREDENTIALS_KEY, credentials),
    removeCredentials: () => secureStorage.removeItem(CREDENTIALS_KEY),
    loadUnrevokedTokens: async () => (await readValue(UNREVOKED_TOKENS_KEY, z.array(z.string()))) ?? [],
    saveUnrevokedTokens: (sessionTokens) => writeValue(UNREVOKED_TOKENS_KEY, sessionTokens),
  };
};
