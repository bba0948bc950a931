import * as SecureStore from "expo-secure-store";
import type { Session } from "../api/types";
import type { TokenStore } from "../ports/TokenStore";

const SESSION_KEY = "onlevel.session.v1";

export function createSecureTokenStore(): TokenStore {
  // The default class is unreadable on a locked phone, where a background download can wake the app.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readSession: async () =>
      JSON.parse((await SecureStore.getItemAsync(SESSION_KEY, options)) ?? "null") as Session | null,
    writeSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), options),
    deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, options),
  };
}
