import type { ReactElement } from "react";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";

/** The slot row and two round cards. */
export function DrawSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-6 w-48" />
      <SkeletonBlock className="h-14" />
      <SkeletonBlock className="h-64" />
      <SkeletonBlock className="h-64" />
    </Skeleton>
  );
}

/** The generator's two groups of rows. */
export function GeneratorSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-44" />
      <SkeletonBlock className="mt-4 h-5 w-32" />
      <SkeletonBlock className="h-40" />
    </Skeleton>
  );
}

/** The paste button and the text field. */
export function PostedDrawSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-12" />
      <SkeletonBlock className="mt-1 h-4 w-12" />
      <SkeletonBlock className="h-32" />
    </Skeleton>
  );
}
