const createMetroConfig = require("./scripts/createMetroConfig");

module.exports = createMetroConfig(__dirname);
