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

// People leave out a web link's scheme, and so does a browser's address bar.
const WEB_LINK_PATTERN =
  /(?:(?<origin>https?:\/\/[^\s/]+)|(?:^|[\s<("])(?<host>[\w.:-]+))\/app\/(?<path>activate|pair)\/?[?#](?<query>\S+)/i;
// Any other scheme is the app's or Expo Go's. Such a link names its server in a parameter, if at all.
const APP_LINK_PATTERN = /\b(?!https?:)\w+:\/\/(?:\S*\/)?(?<path>activate|pair)\/?[?#](?<query>\S+)/i;
// Outlook's Safe Links and Gmail replace a link with a redirect that has it in a parameter.
const REDIRECT_PARAMETER_PATTERN = /[?&](?:url|q)=(https?[^\s&]+)/i;

const DAMAGED_LINK = { kind: "damaged" };

/** Returns the decoded target of the redirect in `text`, or `text` if it has none. */
const unwrapRedirect = (text) => {
  const encodedUrl = text.match(REDIRECT_PARAMETER_PATTERN)?.[1];
  // Unlike `decodeURIComponent`, `URLSearchParams` does not throw on a truncated escape sequence.
  return encodedUrl ? new URLSearchParams(`url=${encodedUrl}`).get("url") : text;
};

/** Returns the complete `SignInLink` in `text`, which may have other text around it, or null. */
export const findSignInLink = (text) => {
  const linkText = unwrapRedirect(text);
  const match = WEB_LINK_PATTERN.exec(linkText) ?? APP_LINK_PATTERN.exec(linkText);
  if (!match) return null;
  const { origin, host, path, query } = match.groups;
  const kind = path.toLowerCase() === LINK_FORMATS.pairing.path ? "pairing" : "activation";
  const parameters = new URLSearchParams(query.replace("#", "&"));
  const secret = parameters.get(LINK_FORMATS[kind].parameterName)?.match(/^[\w-]+/)?.[0];
  if (!secret) return null;
  const serverAddress = origin ?? host ?? parameters.get("server");
  if (serverAddress === null) return { kind, secret, serverUrl: null };
  const serverUrl = parseServerAddress(serverAddress);
  return serverUrl ? { kind, secret, serverUrl } : null;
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

/** Returns the `SignInLink` for a `url` that the system passed to the app, or null if it is an ordinary address. */
export const parseIncomingUrl = (url) => {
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
