const { expo } = require("../app.json");

// Native settings come from the development build, which is made from the repository root.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" },
};
