import { useState, type ReactElement } from "react";
import { ErrorState } from "../../../../components/ErrorState";
import { NotFoundScreen } from "../../../../components/NotFoundScreen";
import { Screen } from "../../../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../../../components/Skeleton";
import { useTimerSession } from "../../hooks/useTimerSession";
import { TimerResult } from "./TimerResult";

export function TimerResultScreen({ sessionId }: { sessionId: string }): ReactElement {
  const { session, isSaved, isLoading, error, reload } = useTimerSession(sessionId);
  const [hasShownSession, setHasShownSession] = useState(false);
  if (session && !hasShownSession) setHasShownSession(true);

  if (session) return <TimerResult key={session.id} session={session} isSaved={isSaved} />;
  // The screen stays visible while it slides away after Delete or Discard.
  if (hasShownSession) return <Screen title="Result">{null}</Screen>;
  if (isLoading) {
    return (
      <Screen title="Result">
        <Skeleton>
          <SkeletonBlock className="h-48" />
          <SkeletonBlock className="h-9 w-1/2" />
          <SkeletonBlock className="h-72" />
        </Skeleton>
      </Screen>
    );
  }
  if (!error) return <NotFoundScreen message="This result has been deleted, or was timed on another phone." />;
  return (
    <Screen title="Result">
      <ErrorState title="Couldn't open this result" error={error} onRetry={() => void reload()} />
    </Screen>
  );
}
