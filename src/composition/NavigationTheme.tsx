import { DefaultTheme, ThemeProvider } from "expo-router";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { useTheme } from "../theme/ThemeScope";

/** Colours the navigators' containers and the native root view, which show during a transition or a rotation. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactElement {
  const { scheme, colors } = useTheme();
  const { background } = colors;
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: scheme === "dark", colors: { ...DefaultTheme.colors, background } }),
    [scheme, background],
  );
  useEffect(() => void setBackgroundColorAsync(background), [background]);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
