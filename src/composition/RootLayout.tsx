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
import { COLORS_BY_SCHEME } from "../theme/colors";
import { FONT_ASSETS } from "../theme/fonts";
import { ThemeScope } from "../theme/ThemeScope";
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
  const contentStyle = { backgroundColor: COLORS_BY_SCHEME[scheme].background };
  return (
    <GestureHandlerRootView style={[{ flex: 1 }, contentStyle]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeScope scheme={scheme}>
        <ToastProvider>
          {sessionStatus === "unreadable" ? (
            <EmptyState
              title="Couldn't open your account"
              message="This phone's storage didn't answer. Nothing has been deleted."
              action={{ label: "Retry", onPress: () => void sessionManager.restore() }}
            />
          ) : (
            <Stack screenOptions={{ headerShown: false, contentStyle, animation: "fade" }}>
              <Stack.Protected guard={sessionStatus === "signed_in"}>
                <Stack.Screen name="(app)" />
              </Stack.Protected>
              <Stack.Protected guard={sessionStatus === "signed_out"}>
                <Stack.Screen name="welcome" />
              </Stack.Protected>
            </Stack>
          )}
        </ToastProvider>
      </ThemeScope>
    </GestureHandlerRootView>
  );
}
