import { parseServerAddress } from "./serverAddress";

/**
 * An activation link or a pairing link.
 * @typedef {object} SignInLink
 * @property {"activation" | "pairing" | "damaged"} kind
 * @property {string} [secret] The invite token or the pairing code.
 * @property {string | null} [serverUrl] Null if the link names no server.
 */

const LINK_FORMATS = {
  activation: { path: "activate", parameterName: "token" },
  pairing: { path: "pair", parameterName: "code" },
};

// Captures a web link's origin, the last segment of the path, and the query with the fragment.
const LINK_PATTERN = /(?:(https?:\/\/[^\s/]+)\/(?:app\/)?)?\b(activate|pair)\/?[?#](\S+)/i;

const DAMAGED_LINK = { kind: "damaged" };

/** Returns the complete `SignInLink` in `text`, which may have other text around it, or null. */
export const findSignInLink = (text) => {
  const match = text.match(LINK_PATTERN);
  if (!match) return null;
  const [, origin, path, parameterText] = match;
  const kind = path.toLowerCase() === LINK_FORMATS.pairing.path ? "pairing" : "activation";
  const parameters = new URLSearchParams(parameterText.replace("#", "&"));
  const secret = parameters.get(LINK_FORMATS[kind].parameterName)?.match(/^[\w-]+/)?.[0];
  if (!secret) return null;
  const serverAddress = origin ?? parameters.get("server");
  if (serverAddress === null) return { kind, secret, serverUrl: null };
  const serverUrl = parseServerAddress(serverAddress);
  return serverUrl && { kind, secret, serverUrl };
};

/** True if `url` has a token, or its path ends in a truncated or extended link path. */
const resemblesSignInLink = (url) => {
  const [urlWithoutParameters] = url.toLowerCase().split(/[?#]/);
  const path = urlWithoutParameters.replace(/^https?:\/\/[^/]+/, "");
  const lastSegment = path.split("/").findLast(Boolean);
  const hasLinkPath =
    lastSegment !== undefined &&
    Object.values(LINK_FORMATS).some(
      (format) => format.path.startsWith(lastSegment) || lastSegment.startsWith(format.path),
    );
  return hasLinkPath || /token(=|%3d)/i.test(url);
};

/** Returns the `SignInLink` for a `url` that opened the app, or null if it is an ordinary address. */
export const parseOpenedUrl = (url) => {
  if (!url) return null;
  const link = findSignInLink(url);
  if (link) return link;
  return resemblesSignInLink(url) ? DAMAGED_LINK : null;
};

/** Returns the address of `link` in the web app, and its path in the Android app. */
export const formatSignInLink = ({ kind, secret, serverUrl }) => {
  const { path, parameterName } = LINK_FORMATS[kind];
  return {
    webUrl: `${serverUrl}/app/${path}#${parameterName}=${secret}`,
    appPath: `${path}?${new URLSearchParams({ [parameterName]: secret, server: serverUrl })}`,
  };
};
