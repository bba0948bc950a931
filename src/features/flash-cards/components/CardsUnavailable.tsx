import type { ReactElement } from "react";
import { ErrorState } from "../../../components/ErrorState";
import { Screen } from "../../../components/Screen";
import { PoolUnavailable } from "../../formations/components/PoolUnavailable";
import { useFlashCards } from "../hooks/useFlashCards";

/** The screen to show until both the saved progress and the pool have loaded. */
export function CardsUnavailable({ title, skeleton }: { title: string; skeleton: ReactElement }): ReactElement {
  const { status, error, reload } = useFlashCards();
  return (
    <Screen title={title}>
      {status === "error" && <ErrorState title="Your progress didn't load" error={error} onRetry={reload} />}
      {status === "loading" && skeleton}
      {status === "ready" && <PoolUnavailable skeleton={skeleton} />}
    </Screen>
  );
}
