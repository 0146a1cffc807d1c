// Adds service-worker.js to the web export in the directory that the first argument names.
const path = require("node:path");
const { generateSW } = require("workbox-build");

const MAX_FILE_SIZE_BYTES = 16 * 1024 * 1024;

const generateServiceWorker = async (exportDirectory) => {
  const { warnings } = await generateSW({
    swDest: path.join(exportDirectory, "service-worker.js"),
    importScripts: ["notification-clicks.js"],
    globDirectory: exportDirectory,
    // The tones are left to the HTTP cache: Safari needs range responses for audio, and the precache has none.
    globPatterns: ["index.html", "manifest.json", "favicon.ico", "_expo/**/*.js", "**/*.{png,ttf}"],
    // The app shows none of React Navigation's images. The default, `node_modules`, would also skip the icon font.
    globIgnores: ["**/@react-navigation/**"],
    maximumFileSizeToCacheInBytes: MAX_FILE_SIZE_BYTES,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: "index.html",
    // As on the server, a path with a file extension is not a route of the app.
    navigateFallbackDenylist: [/^[^?]*\.\w+(\?|$)/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(" ")}`);
};

generateServiceWorker(process.argv[2]);
