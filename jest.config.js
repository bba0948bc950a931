const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@sentry",
  "@shopify",
  "@jsamr",
  "nativewind",
  "jose",
  "marked",
  "github-slugger",
  "lucide",
  "standard-navigation",
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/src/testing/setUpJest.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createPhoneProject("ios"),
    createPhoneProject("android"),
    {
      displayName: "node",
      roots: ["<rootDir>/content", "<rootDir>/scripts"],
      testMatch: ["**/*.test.ts"],
      transform: { "\\.ts$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }] },
    },
  ],
};
