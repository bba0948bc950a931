import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from "expo-network";
import { createNetworkMonitor } from "./createNetworkMonitor";

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

const { WIFI, CELLULAR, NONE } = NetworkStateType;

test.each([
  ["an unknown state", {}, { isConnected: true, isWifi: false }],
  ["airplane mode", { type: NONE, isConnected: false }, { isConnected: false, isWifi: false }],
  ["mobile data", { type: CELLULAR, isConnected: true }, { isConnected: true, isWifi: false }],
  [
    "Wi-Fi that Android has not validated",
    { type: WIFI, isConnected: true, isInternetReachable: false },
    { isConnected: true, isWifi: true },
  ],
])("reads %s", async (_, nativeState, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(nativeState);

  expect(await createNetworkMonitor().getState()).toEqual(expected);
});

test("forwards events, and removes the native listener on unsubscribe", () => {
  const remove = jest.fn();
  const addListener = jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().subscribe(listener);

  addListener.mock.lastCall?.[0]({ type: NONE, isConnected: false });
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ isConnected: false, isWifi: false }]]);
  expect(remove).toHaveBeenCalledTimes(1);
});
