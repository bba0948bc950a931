import type { ReactElement } from "react";
import { Skeleton, SkeletonBlock } from "../../../../components/Skeleton";

/** The shape of a `MessageBubble`. */
export function MessageSkeleton({ fromCoach = false }: { fromCoach?: boolean }): ReactElement {
  const alignmentClass = fromCoach ? "self-start" : "self-end";
  return (
    <Skeleton>
      <SkeletonBlock className={`h-3 w-28 ${alignmentClass}`} />
      <SkeletonBlock className={`h-24 w-5/6 ${alignmentClass}`} />
    </Skeleton>
  );
}
