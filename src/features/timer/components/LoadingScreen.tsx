import type { ReactElement } from "react";
import { Screen } from "../../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";

export function LoadingScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <Skeleton>
        <SkeletonBlock className="h-28" />
        <SkeletonBlock className="h-11 w-2/3" />
        <SkeletonBlock className="h-56" />
      </Skeleton>
    </Screen>
  );
}
