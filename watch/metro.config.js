const { getDefaultConfig } = require("expo/metro-config");

// The watch app also imports parts of the phone app's `src/`, and the bridge module.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [require("node:path").dirname(__dirname)] };
