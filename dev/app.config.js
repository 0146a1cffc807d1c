const { name, slug, scheme, platforms, userInterfaceStyle, android } = require("../app.config");

module.exports = {
  name,
  slug,
  scheme,
  platforms,
  userInterfaceStyle,
  android: { package: android.package },
  web: { favicon: "../src/assets/favicon.png" },
};
