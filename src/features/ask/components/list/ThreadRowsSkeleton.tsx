import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../../components/Card";
import { Skeleton, SkeletonBlock } from "../../../../components/Skeleton";

const ROW_COUNT = 3;

export function ThreadRowsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} className="gap-2 p-4">
          <View className="mb-1 flex-row items-center justify-between">
            <SkeletonBlock className="h-5 w-20" />
            <SkeletonBlock className="h-3 w-12" />
          </View>
          <SkeletonBlock className="h-5 w-3/4" />
          <SkeletonBlock className="h-3 w-full" />
          <SkeletonBlock className="h-3 w-2/3" />
        </Card>
      ))}
    </Skeleton>
  );
}
