const { createMetroConfig } = require("./createMetro.config");

// Expo sets NODE_ENV to production whenever it bundles a release.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === "production" && !/^https:\/\/[^/\s]+\/?$/.test(apiUrl ?? "")) {
  throw new Error(`EXPO_PUBLIC_API_URL must be the server's https origin in a release build; received ${apiUrl}`);
}

module.exports = createMetroConfig(__dirname);
