import type { ReactElement } from "react";
import { Text } from "../../../components/Text";

export function Wordmark(): ReactElement {
  return (
    <Text variant="heading" maxFontSizeMultiplier={1.3}>
      On
      <Text variant="heading" color="accent" maxFontSizeMultiplier={1.3}>
        Level
      </Text>
    </Text>
  );
}
