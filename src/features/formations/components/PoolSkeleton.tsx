import type { ReactElement } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { RANDOM_COLUMN_COUNT } from "../core/listPoolRows";

const ROW_COUNT = 4;

export function PoolSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-9 w-3/4" />
      <SkeletonBlock className="h-5 w-24" />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2 pb-1">
          {Array.from({ length: RANDOM_COLUMN_COUNT }, (_, columnIndex) => (
            <View key={columnIndex} className="flex-1 gap-2">
              <SkeletonBlock className="aspect-square" />
              <SkeletonBlock className="h-4 w-3/4" />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}
