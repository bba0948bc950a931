import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../composition/ServicesContext";
import { useTheme } from "../theme/ThemeScope";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function OfflineBanner(): ReactElement | null {
  const { colors } = useTheme();
  const { connectivity } = useServices();
  const { isOffline, isRetrying } = useStore(connectivity.store);
  if (!isOffline) return null;

  return (
    <Touchable
      accessibilityLabel="Offline – showing saved content. Retry"
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={() => void connectivity.retry()}
      className="min-h-8 flex-row items-center gap-1.5 bg-input px-4 py-1"
    >
      <Icon icon={WifiOff} size={14} />
      <Text variant="captionStrong" aria-live="polite" className="flex-1">
        Offline – showing saved content
      </Text>
      <View className="min-w-9 items-end">
        {isRetrying ? (
          <ActivityIndicator aria-label="Retrying" size="small" color={colors.primary} />
        ) : (
          <Text variant="captionStrong" className="underline">
            Retry
          </Text>
        )}
      </View>
    </Touchable>
  );
}
