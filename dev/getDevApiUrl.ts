import Constants from "expo-constants";
import { Platform } from "react-native";

const DEV_API_PORT = 4000;

/** The dev server runs on the host that Metro was reached on. Browser tests name their own server in local storage. */
export function getDevApiUrl(): string {
  if (Platform.OS === "web") return localStorage.getItem("dev/apiUrl") ?? `http://${location.hostname}:${DEV_API_PORT}`;
  return `http://${new URL(`http://${Constants.expoConfig?.hostUri}`).hostname}:${DEV_API_PORT}`;
}
