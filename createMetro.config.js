const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The Metro configuration of an Expo project root: the repository root for releases, `dev/` for development. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [
    config.resolver.blockList,
    ...["server", ".data", "output", "test-results"].map(
      (name) => new RegExp(`^${join(__dirname, name, "/").replace(/[^\w/]/g, "\\$&")}`),
    ),
  ].flat();
  return withNativeWind(config, {
    input: join(__dirname, "global.css"),
    configPath: join(__dirname, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
