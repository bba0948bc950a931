import { renderHook } from "@testing-library/react-native";
import { Appearance } from "react-native";
import { useNativeColorScheme } from "./useNativeColorScheme";

test("passes the chosen theme to the system", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  renderHook(() => useNativeColorScheme("dark"));

  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});
