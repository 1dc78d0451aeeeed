const { name, slug, version, userInterfaceStyle, experiments } = require("../app.config");

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};
