/** @returns {"android" | "ios" | "computer"} */
export const getBrowserPlatform = ({ userAgent, maxTouchPoints }) => {
  if (userAgent.includes("Android")) return "android";
  // Safari on an iPad sends the user agent of a Mac, and no Mac has a touch screen.
  const isDesktopModeIpad = userAgent.includes("Macintosh") && maxTouchPoints > 1;
  return /iPhone|iPad/.test(userAgent) || isDesktopModeIpad ? "ios" : "computer";
};
