import { createContext, useCallback, useContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "./Text";

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and a screen's footer. */
const TOAST_BOTTOM_OFFSET = 88;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error("useToast requires a ToastProvider");
});

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string }>();
  const showToast = useCallback<ShowToast>((message) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          pointerEvents="none"
          className="absolute inset-x-4 items-center"
          style={{ bottom: insets.bottom + TOAST_BOTTOM_OFFSET }}
        >
          <View className="rounded-control bg-primary px-4 py-3">
            <Text variant="label" color="background" role="status">
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

/** Returns a function that shows a short confirmation or failure above the current screen. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}
