// Also matches a scheme whose colon or second slash is missing.
const SCHEME_PATTERN = /^(https?)(?::\/*|\/\/)/;
// A host name, an IPv4 address or an IPv6 address, with an optional port. It excludes "@", which marks an
// email address, or a user name that disguises the host.
const HOST_PATTERN = /^(([\w-]+\.)*[\w-]+|\[[\da-f:]+\])(:\d+)?$/;

/**
 * Returns the origin of a typed or pasted server address, or null if `text` is not one. The scheme
 * defaults to HTTPS; a path and white space are ignored.
 */
export const parseServerAddress = (text) => {
  const address = text
    .normalize("NFKC")
    .replace(/[\s\u200b-\u200f]/g, "")
    .toLowerCase();
  const scheme = address.match(SCHEME_PATTERN)?.[1] ?? "https";
  const [authority] = address.replace(SCHEME_PATTERN, "").split(/[/?#]/);
  const host = authority.replace(/\.$/, "");
  const url = `${scheme}://${host}`;
  return HOST_PATTERN.test(host) && URL.canParse(url) ? new URL(url).origin : null;
};

export const formatServerHost = (serverUrl) => new URL(serverUrl).host;

export const isSchemeAllowed = (serverUrl, { isHttpAllowed }) =>
  isHttpAllowed || serverUrl.startsWith("https://");
