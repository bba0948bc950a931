import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useWindowDimensions } from "react-native";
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
