import { createPhoneAdapters } from "./src/composition/createPhoneAdapters";
import { createServices } from "./src/composition/createServices";
import { registerApp } from "./src/composition/registerApp";

// metro.config.js refuses to build a release without this variable.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";

registerApp(createServices(createPhoneAdapters(apiUrl)));
