import { openURL } from "expo-linking";
import { Platform } from "react-native";

const APP_STORE_URL = "https://apps.apple.com/account/subscriptions";
const PLAY_STORE_URL = "https://play.google.com/store/account/subscriptions";

export async function openSubscriptionSettings(): Promise<void> {
  await openURL(Platform.OS === "ios" ? APP_STORE_URL : PLAY_STORE_URL);
}
