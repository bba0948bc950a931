import type { ReactElement } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { useRowThumbnailWidth } from "../hooks/useRowThumbnailWidth";

const ROW_COUNT = 7;

export function LibrarySkeleton(): ReactElement {
  const thumbnailWidth = useRowThumbnailWidth();
  return (
    <Skeleton>
      <View className="mt-1 flex-row gap-2">
        <SkeletonBlock className="h-9 w-20" />
        <SkeletonBlock className="h-9 w-20" />
        <SkeletonBlock className="h-9 w-28" />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <View style={{ width: thumbnailWidth, aspectRatio: 16 / 9 }}>
            <SkeletonBlock className="flex-1" />
          </View>
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/4" />
            <SkeletonBlock className="h-3 w-1/2" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
