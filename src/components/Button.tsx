import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/ThemeScope";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const STYLE_BY_VARIANT = {
  primary: { className: "bg-accent", color: "on-accent" },
  secondary: { className: "bg-input", color: "primary" },
  danger: { className: "bg-danger-soft", color: "danger" },
  plain: { className: "bg-transparent", color: "accent" },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  /** The visible text, and the accessibility label unless `accessibilityLabel` gives a fuller one. */
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof STYLE_BY_VARIANT;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  className = "",
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const style = STYLE_BY_VARIANT[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => !isLoading && onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${style.className} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[style.color]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={style.color} />}
      <Text variant="label" color={style.color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
