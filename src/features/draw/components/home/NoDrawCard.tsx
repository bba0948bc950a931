import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../../components/Card";
import { StarIllustration } from "../../../../components/formations/StarIllustration";
import { Text } from "../../../../components/Text";
import { NewDrawButtons } from "../NewDrawButtons";

export function NoDrawCard(): ReactElement {
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <StarIllustration size={76} />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" role="heading">
            Start with a draw
          </Text>
          <Text variant="caption" color="secondary">
            Paste the one your meet posted, or generate one, and watch round 1 fly.
          </Text>
        </View>
      </View>
      <NewDrawButtons />
    </Card>
  );
}
