import type { ReactElement } from "react";
import { View } from "react-native";
import { Screen } from "../../../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../../../components/Skeleton";

const LABELLED_FIELD_COUNT = 3;

export function SetupLoadingScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <Skeleton>
        <View className="flex-row gap-2">
          <SkeletonBlock className="h-11 flex-1" />
          <SkeletonBlock className="h-11 flex-1" />
        </View>
        {Array.from({ length: LABELLED_FIELD_COUNT }, (_, index) => (
          <View key={index} className="gap-2 pt-2">
            <SkeletonBlock className="h-3 w-24" />
            <SkeletonBlock className="h-11" />
          </View>
        ))}
        <SkeletonBlock className="h-56" />
      </Skeleton>
    </Screen>
  );
}
