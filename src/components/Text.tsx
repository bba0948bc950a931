import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/ThemeScope";

const CLASS_BY_VARIANT = {
  /** Has no size of its own: give it one, such as `text-[64px] leading-[72px]`. */
  display: "font-bold",
  title: "font-bold text-[24px] leading-[30px]",
  heading: "font-bold text-[20px] leading-[26px]",
  subheading: "font-bold text-[17px] leading-[22px]",
  body: "font-regular text-[16px] leading-[23px]",
  label: "font-semibold text-[15px] leading-[20px]",
  caption: "font-regular text-[13px] leading-[18px]",
  captionStrong: "font-semibold text-[13px] leading-[18px]",
  overline: "font-semibold text-[12px] uppercase leading-[16px] tracking-[0.5px]",
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof CLASS_BY_VARIANT;
  color?: ColorName;
  /** Gives every digit the same width, for times and counts that change. */
  isTabular?: boolean;
}

export function Text({
  variant = "body",
  color = "primary",
  isTabular = false,
  className = "",
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "display" ? 1 : 2}
      className={`${CLASS_BY_VARIANT[variant]} ${className}`}
      style={[{ color: colors[color] }, isTabular && { fontVariant: ["tabular-nums"] }, style]}
      {...props}
    />
  );
}
