import type { ReactElement } from "react";
import { View } from "react-native";
import { SkeletonBlock, SkeletonList } from "../../../components/Skeleton";

export function DownloadsSkeleton(): ReactElement {
  return (
    <>
      <View aria-hidden className="gap-5 opacity-60">
        <View className="h-[74px] rounded-card bg-border" />
        <SkeletonBlock className="h-5 w-32" />
      </View>
      <SkeletonList />
    </>
  );
}
