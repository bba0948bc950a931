import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

export interface TouchableProps extends Omit<PressableProps, "accessibilityLabel" | "aria-label"> {
  accessibilityLabel: string;
}

/** The base of every control: it has a label, dims while pressed and fades while disabled. */
export function Touchable({ className = "", role = "button", disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
      {...props}
    />
  );
}
