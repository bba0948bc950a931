import { createStore, type StoreApi } from "zustand/vanilla";
import type { NetworkMonitor, NetworkState } from "../ports/NetworkMonitor";

const PROBE_INTERVAL_MS = 15_000;

export interface ConnectivityState {
  /** The phone has no network, or the last request received no answer from the server. */
  isOffline: boolean;
  isWifi: boolean;
  isRetrying: boolean;
}

export interface Connectivity {
  store: StoreApi<ConnectivityState>;
  reportReachability: (isReachable: boolean) => void;
  /** Asks the server at once, whatever the phone reports about its network. */
  retry: () => Promise<void>;
  /** Calls `listener` whenever failed work is worth repeating: on a new network, on foreground, or when the server answers again. */
  subscribeToReconnect: (listener: () => void) => () => void;
}

interface Dependencies {
  networkMonitor: NetworkMonitor;
  subscribeToForeground: (listener: () => void) => () => void;
  probeServer: () => Promise<unknown>;
}

export function createConnectivity({ networkMonitor, subscribeToForeground, probeServer }: Dependencies): Connectivity {
  const store = createStore<ConnectivityState>(() => ({ isOffline: false, isWifi: false, isRetrying: false }));
  const listeners = new Set<() => void>();
  let probeTimeout: ReturnType<typeof setTimeout> | undefined;

  async function probe(): Promise<void> {
    clearTimeout(probeTimeout);
    probeTimeout = undefined;
    const [result] = await Promise.allSettled([probeServer()]);
    if (result.status === "fulfilled") listeners.forEach((listener) => listener());
    else scheduleProbe();
  }

  function scheduleProbe(): void {
    probeTimeout ??= setTimeout(() => void probe(), PROBE_INTERVAL_MS);
  }

  // A success does not notify the listeners: one failing and one working route would refetch each other without end.
  function reportReachability(isReachable: boolean): void {
    const isOffline = !isReachable;
    if (store.getState().isOffline !== isOffline) store.setState({ isOffline });
    if (!isReachable) scheduleProbe();
  }

  function applyNetworkState({ isConnected, isWifi }: NetworkState): void {
    store.setState({ isWifi });
    if (!isConnected) reportReachability(false);
  }

  function handleNetworkChange(state: NetworkState): void {
    applyNetworkState(state);
    if (state.isConnected) void probe();
  }

  networkMonitor.subscribe(handleNetworkChange);
  // Android's last event can wrongly say offline after the app was frozen; a direct query is correct.
  subscribeToForeground(() => void networkMonitor.getState().then(handleNetworkChange, probe));
  void networkMonitor.getState().then(applyNetworkState, probe);

  return {
    store,
    reportReachability,
    retry: async () => {
      store.setState({ isRetrying: true });
      await probe();
      store.setState({ isRetrying: false });
    },
    subscribeToReconnect: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
