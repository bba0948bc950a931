import type { ReactElement } from "react";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";

export function ItemSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-3 w-28" />
      <SkeletonBlock className="h-6 w-3/4" />
      <SkeletonBlock className="h-3 w-36" />
      <SkeletonBlock className="my-1 h-44 w-full" />
      <SkeletonBlock className="h-4 w-full" />
      <SkeletonBlock className="h-4 w-full" />
      <SkeletonBlock className="h-4 w-1/2" />
    </Skeleton>
  );
}
