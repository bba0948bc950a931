import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { openSubscriptionSettings } from "./openSubscriptionSettings";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

test("opens the subscriptions page of the platform's store", async () => {
  await openSubscriptionSettings();

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://apps.apple.com/account/subscriptions",
      android: "https://play.google.com/store/account/subscriptions",
    }),
  );
});
