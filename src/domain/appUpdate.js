const isOlder = (version, otherVersion) => version.localeCompare(otherVersion, "en", { numeric: true }) < 0;

/**
 * @param {string} appVersion
 * @param serverInfo The response of `GET /server-info`.
 * @returns {"current" | "available" | "required"}
 */
export const getUpdateStatus = (appVersion, { version, minimumAppVersion }) => {
  if (isOlder(appVersion, minimumAppVersion)) return "required";
  return isOlder(appVersion, version) ? "available" : "current";
};
