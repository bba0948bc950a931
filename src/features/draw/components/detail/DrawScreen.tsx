import { useEffect, useState, type ReactElement } from "react";
import { goBack } from "../../../../components/goBack";
import { NotFoundScreen } from "../../../../components/NotFoundScreen";
import { Screen } from "../../../../components/Screen";
import { useDraws } from "../../hooks/useDraws";
import { DrawsUnavailable } from "../DrawsUnavailable";
import { DrawSkeleton } from "../skeletons";
import { DrawDetails } from "./DrawDetails";

export function DrawScreen({ drawId }: { drawId: string }): ReactElement {
  const { status, draws, currentRound } = useDraws();
  const draw = draws.find(({ id }) => id === drawId);
  const [hasShownDraw, setHasShownDraw] = useState(false);
  if (draw && !hasShownDraw) setHasShownDraw(true);

  const isDeleted = hasShownDraw && !draw;
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  if (draw) return <DrawDetails draw={draw} isCurrent={currentRound?.draw.id === drawId} />;
  if (status === "ready" && !isDeleted) return <NotFoundScreen message="This draw isn't saved on this phone." />;
  return <Screen title="Draw">{!isDeleted && <DrawsUnavailable skeleton={<DrawSkeleton />} />}</Screen>;
}
