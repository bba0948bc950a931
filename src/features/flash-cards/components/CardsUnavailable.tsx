import type { ReactElement } from "react";
import { ErrorState } from "../../../components/ErrorState";
import { Screen } from "../../../components/Screen";
import { SkeletonList } from "../../../components/Skeleton";
import { PoolUnavailable } from "../../formations/components/PoolUnavailable";
import { useFlashCards } from "../hooks/useFlashCards";

/** The screen to show until both the saved progress and the pool have loaded. */
export function CardsUnavailable({ title }: { title: string }): ReactElement {
  const { status, error, reload } = useFlashCards();
  const skeleton = <SkeletonList rowCount={3} />;
  return (
    <Screen title={title}>
      {status === "error" && <ErrorState title="Your progress didn't load" error={error} onRetry={reload} />}
      {status === "loading" && skeleton}
      {status === "ready" && <PoolUnavailable skeleton={skeleton} />}
    </Screen>
  );
}
