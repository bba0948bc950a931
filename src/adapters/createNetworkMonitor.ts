import * as Network from "expo-network";
import type { NetworkMonitor, NetworkState } from "../ports/NetworkMonitor";

function toNetworkState({ isConnected, type }: Network.NetworkState): NetworkState {
  return {
    // An undefined value means "not known yet", which is not offline.
    isConnected: isConnected !== false,
    isWifi: type === Network.NetworkStateType.WIFI || type === Network.NetworkStateType.ETHERNET,
  };
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    getState: async () => toNetworkState(await Network.getNetworkStateAsync()),
    subscribe: (listener) => {
      const subscription = Network.addNetworkStateListener((state) => listener(toNetworkState(state)));
      return () => subscription.remove();
    },
  };
}
