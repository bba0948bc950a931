import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Jest has no layout, so FlashList is told the size of a phone screen and of a row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Screens are tested alone, so navigation is recorded on `router` instead of performed.
jest.mock("expo-router", () => {
  const { useEffect } = jest.requireActual("react");
  const router = Object.fromEntries(
    ["push", "navigate", "replace", "back", "dismissTo", "setParams"].map((name) => [name, jest.fn()]),
  );
  return {
    router: { ...router, canGoBack: () => true },
    Stack: { Screen: () => null },
    useIsFocused: () => true,
    useFocusEffect: (effect: () => void) => useEffect(effect, [effect]),
    useNavigation: () => ({ dispatch: jest.fn(), setOptions: jest.fn() }),
  };
});
jest.mock("expo-router/react-navigation", () => ({ usePreventRemove: jest.fn() }));

// Timers only advance when a test says so, and none outlives its test.
beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "Date"] });
});
afterEach(() => jest.clearAllTimers());
