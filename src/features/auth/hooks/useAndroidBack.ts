import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While the component is mounted, Android's back action calls `onBack` instead of leaving the app. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
