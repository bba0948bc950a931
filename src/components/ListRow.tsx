import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ROW_CLASS = "min-h-14 flex-row items-center gap-3 px-4 py-2.5";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? "danger" : "accent"} />}
      <View className="flex-1 gap-0.5">
        <Text variant="label" color={isDestructive ? "danger" : "primary"}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="caption" color="secondary" numberOfLines={2} className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} size={18} color="secondary" /> : trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;

  const accessibilityLabel = [title, subtitle, value].filter(Boolean).join(", ");
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} className={ROW_CLASS}>
      {content}
    </Touchable>
  );
}
