import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";
import { TextField } from "../../../components/TextField";
import { countCharacters } from "../core/textLimits";

interface CountedTextFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  limits: { max: number };
}

/** Accepts text past the limit and marks it, because cutting a paste short would lose its end unnoticed. */
export function CountedTextField({ limits, ...field }: CountedTextFieldProps): ReactElement {
  const characterCount = countCharacters(field.value);
  return (
    <View>
      <TextField {...field} />
      <Text
        variant="caption"
        color={characterCount > limits.max ? "danger" : "secondary"}
        isTabular
        accessibilityLabel={`${characterCount} of ${limits.max} characters`}
        className="absolute right-0 top-0"
      >
        {`${characterCount.toLocaleString("en")} / ${limits.max.toLocaleString("en")}`}
      </Text>
    </View>
  );
}
