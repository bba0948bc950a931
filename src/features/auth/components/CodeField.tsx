import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Text } from "../../../components/Text";
import { useTheme } from "../../../theme/ThemeScope";
import { CODE_LENGTH } from "../core/parseCodeInput";

// iOS delivers no touches to a view with an opacity of 0.01 or less, which would disable the Paste menu.
const HIDDEN_INPUT_STYLE = { opacity: 0.02, color: "transparent", fontSize: 16 };

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One box per digit, under a single invisible input that receives typing, pasting and autofill. */
export function CodeField({ code, isInvalid, onChangeText }: CodeFieldProps): ReactElement {
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isActive = isFocused && index === code.length;
          const validBorderClass = isActive ? "border-accent" : "border-control";
          return (
            <View
              key={index}
              className={`h-14 flex-1 items-center justify-center rounded-control bg-input ${isActive ? "border-2" : "border"} ${isInvalid ? "border-danger" : validBorderClass}`}
            >
              <Text variant="title" isTabular maxFontSizeMultiplier={1.4}>
                {code[index]}
              </Text>
            </View>
          );
        })}
      </View>
      {/* No `maxLength`: it would cut a pasted "004 217" before the space is removed. */}
      <TextInput
        accessibilityLabel="Six-digit code"
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, HIDDEN_INPUT_STYLE]}
      />
    </View>
  );
}
