import type { ReactElement } from "react";
import { getErrorMessage } from "../../../api/getErrorMessage";
import { Notice } from "../../../components/Notice";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { useDraws } from "../hooks/useDraws";
import { CurrentRoundCard } from "./home/CurrentRoundCard";
import { NoDrawCard } from "./home/NoDrawCard";

/** Home's top card, in every state. It fills the width between the screen's gutters. */
export function CurrentDrawCard(): ReactElement {
  const { status, currentRound, error, reload } = useDraws();
  if (status === "loading") {
    return (
      <Skeleton>
        <SkeletonBlock className="h-44" />
      </Skeleton>
    );
  }
  if (status === "error")
    return <Notice tone="danger" message={getErrorMessage(error)} action={{ label: "Retry", onPress: reload }} />;
  return currentRound ? <CurrentRoundCard round={currentRound} /> : <NoDrawCard />;
}
