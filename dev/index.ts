import "@expo/metro-runtime";
import { createElement } from "react";
import { Platform } from "react-native";
import { createPhoneAdapters } from "../src/composition/createPhoneAdapters";
import { createServices } from "../src/composition/createServices";
import { registerApp } from "../src/composition/registerApp";
import { createBrowserStandIns } from "./browser/createBrowserStandIns";
import { ignoreMediaPlayRejections } from "./browser/ignoreMediaPlayRejections";
import { createFakeBilling } from "./FakeBilling";
import { FakeStoreOverlay } from "./FakeStoreOverlay";
import { getDevApiUrl } from "./getDevApiUrl";

const isBrowser = Platform.OS === "web";
if (isBrowser) ignoreMediaPlayRejections();

const adapters = {
  ...createPhoneAdapters(getDevApiUrl()),
  ...(isBrowser ? createBrowserStandIns() : {}),
};
const billing = createFakeBilling(adapters);

const services = createServices({ ...adapters, billing, openSubscriptionSettings: billing.openSubscriptions });
registerApp(services, createElement(FakeStoreOverlay, { billing }));
