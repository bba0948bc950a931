import { act } from "@testing-library/react-native";
import { BackHandler, Dimensions, Platform } from "react-native";
import { createTestPhone } from "../../../testing/createTestPhone";
import { renderScreen } from "../../../testing/renderScreen";
import { PlayerFrame } from "./PlayerFrame";

const PORTRAIT_WINDOW = Dimensions.get("window");
const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 844, height: 390 };

/** `pressBack` returns whether a listener intercepted the press, which otherwise closes the screen. */
async function renderOnAndroid(window: typeof PORTRAIT_WINDOW) {
  const listeners = new Set<() => unknown>();
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener as () => unknown);
    return { remove: () => listeners.delete(listener as () => unknown) };
  });
  const lockOrientation = jest.fn(async () => undefined);
  await renderScreen(<PlayerFrame>{null}</PlayerFrame>, await createTestPhone({ lockOrientation }).launchSignedIn());
  act(() => Dimensions.set({ window }));
  return { lockOrientation, pressBack: () => [...listeners].some((listener) => listener()) };
}

describe("Android's back action", () => {
  test("is not intercepted in portrait", async () => {
    const { pressBack } = await renderOnAndroid(PORTRAIT_WINDOW);
    expect(pressBack()).toBe(false);
  });

  test("leaves full screen instead of closing the player", async () => {
    const { pressBack, lockOrientation } = await renderOnAndroid(LANDSCAPE_WINDOW);
    expect(pressBack()).toBe(true);
    expect(lockOrientation).toHaveBeenCalledWith("portrait");
  });

  test("is intercepted only once when the system stays in landscape", async () => {
    const { pressBack } = await renderOnAndroid(LANDSCAPE_WINDOW);
    expect([pressBack(), pressBack()]).toEqual([true, false]);
  });
});
