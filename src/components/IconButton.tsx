import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import type { ColorName } from "../theme/colors";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const STYLE_BY_VARIANT = {
  plain: { className: "bg-transparent", color: "primary" },
  filled: { className: "bg-input", color: "primary" },
  active: { className: "bg-accent-soft", color: "accent" },
  primary: { className: "bg-accent", color: "on-accent" },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps extends Omit<TouchableProps, "children" | "style"> {
  icon: LucideIcon;
  variant?: keyof typeof STYLE_BY_VARIANT;
  color?: ColorName;
  /** The diameter of the target in points. */
  size?: number;
}

export function IconButton({
  icon,
  variant = "plain",
  color,
  size = 44,
  className = "",
  ...props
}: IconButtonProps): ReactElement {
  const style = STYLE_BY_VARIANT[variant];
  return (
    <Touchable
      className={`items-center justify-center rounded-full ${style.className} ${className}`}
      style={{ width: size, height: size }}
      {...props}
    >
      <Icon icon={icon} size={Math.round(size * 0.48)} color={color ?? style.color} />
    </Touchable>
  );
}
