import type { ReactElement } from "react";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";

export function ItemSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-44 w-full" />
      <SkeletonBlock className="mt-1 h-6 w-3/4" />
      <SkeletonBlock className="h-4 w-full" />
      <SkeletonBlock className="h-4 w-full" />
      <SkeletonBlock className="h-4 w-1/2" />
    </Skeleton>
  );
}
