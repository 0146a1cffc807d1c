const { getDefaultConfig } = require("expo/metro-config");

// The watch app also imports the phone app's constants and utilities, and the bridge module.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [require("node:path").dirname(__dirname)] };
