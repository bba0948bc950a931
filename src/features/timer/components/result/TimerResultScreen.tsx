import type { ReactElement } from "react";
import { ErrorState } from "../../../../components/ErrorState";
import { NotFoundScreen } from "../../../../components/NotFoundScreen";
import { Screen } from "../../../../components/Screen";
import { useTimerSession } from "../../hooks/useTimerSession";
import { LoadingScreen } from "../LoadingScreen";
import { TimerResult } from "./TimerResult";

export function TimerResultScreen({ sessionId }: { sessionId: string }): ReactElement {
  const { session, isSaved, isLoading, error, reload } = useTimerSession(sessionId);
  if (session) return <TimerResult key={session.id} session={session} isSaved={isSaved} />;
  if (isLoading) return <LoadingScreen title="Result" />;
  if (!error) return <NotFoundScreen message="This result has been deleted, or was timed on another phone." />;
  return (
    <Screen title="Result">
      <ErrorState title="Couldn't open this result" error={error} onRetry={() => void reload()} />
    </Screen>
  );
}
