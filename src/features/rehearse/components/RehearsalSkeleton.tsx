import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";

/** About the share of the window that the stage takes. A skeleton cannot grow to fill the screen. */
const STAGE_HEIGHT_RATIO = 0.46;

/** The stage, the cue, the scrubber and the playback controls. */
export function RehearsalSkeleton(): ReactElement {
  const stageHeight = Math.round(useWindowDimensions().height * STAGE_HEIGHT_RATIO);
  return (
    <Skeleton>
      <View style={{ height: stageHeight }}>
        <SkeletonBlock className="grow" />
      </View>
      <SkeletonBlock className="h-20" />
      <SkeletonBlock className="my-2 h-1.5" />
      <View className="flex-row items-center justify-center gap-6">
        <View className="h-11 w-11 rounded-full bg-border" />
        <View className="h-[52px] w-[52px] rounded-full bg-border" />
        <View className="h-11 w-11 rounded-full bg-border" />
      </View>
    </Skeleton>
  );
}
