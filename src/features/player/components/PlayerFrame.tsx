import { Stack, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ThemeScope } from "../../../theme/ThemeScope";
import { useIsLandscape, useRestorePortraitOnBack, useRestorePortraitOnBlur } from "../hooks/useOrientation";

// A swipe back would take drags from the scrub bar and the zoomed picture.
const SCREEN_OPTIONS = { gestureEnabled: false, animation: "slide_from_bottom" } as const;

/** The black, safe-area page around a video, in either theme. */
export function PlayerFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isLandscape = useIsLandscape();
  useRestorePortraitOnBlur();
  useRestorePortraitOnBack();
  return (
    <ThemeScope scheme="dark" className="flex-1 bg-black">
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && <StatusBar style="light" hidden={isLandscape} />}
      <View style={{ flex: 1, paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}>
        {children}
      </View>
    </ThemeScope>
  );
}
