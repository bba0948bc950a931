export interface NetworkState {
  isConnected: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  getState: () => Promise<NetworkState>;
  /** Returns a function that removes `listener`. */
  subscribe: (listener: (state: NetworkState) => void) => () => void;
}
