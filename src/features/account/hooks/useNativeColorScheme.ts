import { colorScheme } from "nativewind";
import { useEffect } from "react";
import type { ThemePreference } from "../../../composition/createServices";

/** Passes `preference` to `Appearance.setColorScheme`, so that the system's own menus and pickers match the app. */
export function useNativeColorScheme(preference: ThemePreference): void {
  useEffect(() => colorScheme.set(preference), [preference]);
}
