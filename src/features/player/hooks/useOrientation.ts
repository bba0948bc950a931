import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform, useWindowDimensions } from "react-native";
import { useServices } from "../../../composition/ServicesContext";

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** The rest of the app is portrait only. */
export function useRestorePortraitOnBlur(): void {
  const { lockOrientation } = useServices();
  useFocusEffect(useCallback(() => () => void lockOrientation("portrait"), [lockOrientation]));
}

/** In landscape, Android's back action returns to portrait instead of closing the screen. */
export function useRestorePortraitOnBack(): void {
  const { lockOrientation } = useServices();
  const isLandscape = useIsLandscape();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android" || !isLandscape) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        // A tablet can ignore the orientation lock, so only the first press is intercepted.
        subscription.remove();
        void lockOrientation("portrait");
        return true;
      });
      return () => subscription.remove();
    }, [isLandscape, lockOrientation]),
  );
}
