import { useState, type ReactElement, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useTheme } from "../theme/ThemeScope";
import { Text } from "./Text";
import { useIosAnnouncement } from "./useIosAnnouncement";

interface TextFieldProps extends Omit<TextInputProps, "onFocus"> {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, className = "", onBlur, ...props }: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? "border-accent" : "border-control";
  const message = error ?? hint;
  useIosAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
      <TextInput
        accessibilityLabel={label}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={2}
        keyboardAppearance={scheme}
        textAlignVertical={props.multiline ? "top" : "center"}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`rounded-control border bg-input px-3.5 py-3 font-regular text-[16px] text-primary outline-none ${props.multiline ? "min-h-28" : "min-h-12"} ${error ? "border-danger" : validBorderClass} ${className}`}
        {...props}
      />
      {message !== undefined && (
        <Text
          variant="caption"
          color={error ? "danger" : "secondary"}
          role={error ? "alert" : undefined}
          aria-live={error ? "polite" : undefined}
        >
          {message}
        </Text>
      )}
    </View>
  );
}
