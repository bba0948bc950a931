import * as SecureStore from "expo-secure-store";
import type { Session } from "../api/types";
import type { TokenStore } from "../ports/TokenStore";

const SESSION_KEY = "onlevel.session.v1";

/** A malformed value counts as no session: reading it again cannot succeed, and signing in replaces it. */
function parseSession(text: string | null): Session | null {
  try {
    const session = JSON.parse(text ?? "null") as Partial<Session> | null;
    return session?.accessToken && session.refreshToken && session.user?.id ? (session as Session) : null;
  } catch {
    return null;
  }
}

export function createSecureTokenStore(): TokenStore {
  // The default class is unreadable on a locked phone, where a background download can wake the app.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    readSession: async () => parseSession(await SecureStore.getItemAsync(SESSION_KEY, options)),
    writeSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), options),
    deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, options),
  };
}
