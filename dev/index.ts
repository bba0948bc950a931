import "@expo/metro-runtime";
import { Platform } from "react-native";
import { createPhoneAdapters } from "../src/composition/createPhoneAdapters";
import { createServices } from "../src/composition/createServices";
import { registerApp } from "../src/composition/registerApp";
import { createBrowserStandIns } from "./browser/createBrowserStandIns";
import { getDevApiUrl } from "./getDevApiUrl";

const adapters = {
  ...createPhoneAdapters(getDevApiUrl()),
  ...(Platform.OS === "web" ? createBrowserStandIns() : {}),
};

registerApp(createServices(adapters));
