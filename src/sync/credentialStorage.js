import { z } from "zod";
import { createStoredValue } from "./storedValue";

/**
 * Every token is stored with the `serverUrl` of the server that issued it. Version 1.0.0 stored none, so its
 * tokens get `presetServerUrl`, which can be null.
 * @param secureStorage Encrypted with the Android Keystore on a phone.
 */
export const createCredentialStorage = ({ secureStorage, presetServerUrl, logError }) => {
  const tokenSchema = z.object({ sessionToken: z.string(), serverUrl: z.url().default(presetServerUrl) });
  const bareTokenSchema = z.string().transform((sessionToken) => tokenSchema.parse({ sessionToken }));
  const createValue = (key, schema) => createStoredValue({ storage: secureStorage, key, schema, logError });

  return {
    credentials: createValue("roomcue.credentials", tokenSchema.extend({ memberId: z.string() })),
    unrevokedTokens: createValue("roomcue.unrevokedTokens", z.array(tokenSchema.or(bareTokenSchema))),
  };
};
