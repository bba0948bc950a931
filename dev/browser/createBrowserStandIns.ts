import type { Session } from "../../src/api/types";
import type { Adapters } from "../../src/composition/Adapters";
import type { NetworkMonitor, NetworkState } from "../../src/ports/NetworkMonitor";
import type { TokenStore } from "../../src/ports/TokenStore";
import { createBrowserFileStore } from "./createBrowserFileStore";
import { createBrowserShareSheet } from "./createBrowserShareSheet";

const SESSION_KEY = "dev/session";

function createBrowserTokenStore(): TokenStore {
  return {
    readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? "null") as Session | null,
    writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
    deleteSession: async () => localStorage.removeItem(SESSION_KEY),
  };
}

/** `dev/network` in local storage overrides the browser's state with `offline` or `cellular`. */
function createBrowserNetworkMonitor(): NetworkMonitor {
  const getState = (): NetworkState => {
    const network = localStorage.getItem("dev/network") ?? (navigator.onLine ? "wifi" : "offline");
    return { isConnected: network !== "offline", isWifi: network === "wifi" };
  };
  return {
    getState: async () => getState(),
    subscribe: (listener) => {
      const controller = new AbortController();
      for (const eventName of ["online", "offline"]) {
        window.addEventListener(eventName, () => listener(getState()), { signal: controller.signal });
      }
      return () => controller.abort();
    },
  };
}

/** Replaces the adapters whose native modules do not exist in the browser preview. */
export function createBrowserStandIns(): Partial<Adapters> {
  return {
    tokenStore: createBrowserTokenStore(),
    fileStore: createBrowserFileStore(),
    shareSheet: createBrowserShareSheet(),
    networkMonitor: createBrowserNetworkMonitor(),
    clearTemporaryFiles: async () => undefined,
    lockOrientation: async () => undefined,
  };
}
