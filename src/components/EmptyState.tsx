import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Button } from "./Button";
import { StarIllustration } from "./formations/StarIllustration";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the formation picture. */
  icon?: LucideIcon;
  action?: { label: string; icon?: LucideIcon; isLoading?: boolean; onPress: () => void };
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps): ReactElement {
  const isShortScreen = useWindowDimensions().height < 700;
  return (
    <View className={`grow items-center justify-center gap-2 px-4 ${isShortScreen ? "py-3" : "py-10"}`}>
      {icon ? (
        <View className="h-20 w-20 items-center justify-center rounded-full bg-input">
          <Icon icon={icon} size={34} color="secondary" />
        </View>
      ) : (
        <StarIllustration size={isShortScreen ? 104 : 156} />
      )}
      <Text variant="heading" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="secondary" className="max-w-xs text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3 min-w-40" />}
    </View>
  );
}
