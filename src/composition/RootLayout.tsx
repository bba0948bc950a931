import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { EmptyState } from "../components/EmptyState";
import { ToastProvider } from "../components/Toast";
import { useNativeColorScheme } from "../features/account/hooks/useNativeColorScheme";
import { FONT_ASSETS } from "../theme/fonts";
import { ThemeScope } from "../theme/ThemeScope";
import { NavigationTheme } from "./NavigationTheme";
import { useServices } from "./ServicesContext";

export function RootLayout(): ReactElement | null {
  const { sessionManager, themeStore } = useServices();
  const sessionStatus = useStore(sessionManager.store, (state) => state.status);
  const theme = useStore(themeStore);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  useNativeColorScheme(theme.value);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  const isReady = (areFontsLoaded || fontError !== null) && sessionStatus !== "restoring" && theme.status !== "loading";
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  const scheme = theme.value === "system" ? systemScheme : theme.value;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeScope scheme={scheme} className="flex-1 bg-background">
        <ToastProvider>
          {sessionStatus === "unreadable" ? (
            <EmptyState
              title="Couldn't open your account"
              message="This phone's storage didn't answer. Nothing has been deleted."
              action={{ label: "Retry", onPress: () => void sessionManager.restore() }}
            />
          ) : (
            <NavigationTheme>
              <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
                <Stack.Protected guard={sessionStatus === "signed_in"}>
                  <Stack.Screen name="(app)" />
                </Stack.Protected>
                <Stack.Protected guard={sessionStatus === "signed_out"}>
                  <Stack.Screen name="welcome" />
                </Stack.Protected>
              </Stack>
            </NavigationTheme>
          )}
        </ToastProvider>
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
