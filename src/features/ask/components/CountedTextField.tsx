import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";
import { TextField } from "../../../components/TextField";
import { countCharacters, type TextRule } from "../core/textRules";

interface CountedTextFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  rule: TextRule;
}

/** Accepts text past the limit and marks it, because cutting a paste short would lose its end unnoticed. */
export function CountedTextField({ rule, ...field }: CountedTextFieldProps): ReactElement {
  const characterCount = countCharacters(field.value);
  return (
    <View>
      <TextField {...field} />
      {characterCount > 0 && (
        <Text
          variant="caption"
          color={characterCount > rule.maxLength ? "danger" : "secondary"}
          isTabular
          accessibilityLabel={`${characterCount} of ${rule.maxLength} characters`}
          className="absolute right-0 top-0"
        >
          {`${characterCount.toLocaleString("en")} / ${rule.maxLength.toLocaleString("en")}`}
        </Text>
      )}
    </View>
  );
}
