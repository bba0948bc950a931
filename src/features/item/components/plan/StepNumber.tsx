import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../../components/Text";

/** Ties a picture in the strip to its rows in the tables. */
export function StepNumber({ stepIndex }: { stepIndex: number }): ReactElement {
  return (
    <View className="h-[22px] min-w-[22px] items-center justify-center rounded-full bg-primary">
      <Text variant="captionStrong" color="background" isTabular maxFontSizeMultiplier={1.2}>
        {stepIndex + 1}
      </Text>
    </View>
  );
}
