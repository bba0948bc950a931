import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement } from "react";
import type { Discipline } from "../../../api/types";
import { DisableFullScreenBackSwipe } from "../../../components/DisableFullScreenBackSwipe";
import { IconButton } from "../../../components/IconButton";
import { NotFoundScreen } from "../../../components/NotFoundScreen";
import { Screen } from "../../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../../components/Skeleton";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { useFormations } from "../../catalogue/hooks/useFormations";
import { FormationTimes } from "../../timer-trends/components/FormationTimes";
import { getFormationTitle } from "../core/getFormationTitle";
import { FormationClasses } from "./FormationClasses";
import { FormationHeading } from "./FormationHeading";
import { FormationItems } from "./FormationItems";
import { FormationStudy } from "./FormationStudy";
import { PoolUnavailable } from "./PoolUnavailable";

function FormationSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock className="h-6 w-1/2" />
      <SkeletonBlock className="h-72" />
      <SkeletonBlock className="h-12" />
    </Skeleton>
  );
}

export function FormationScreen({ discipline, code }: { discipline: Discipline; code: string }): ReactElement {
  const formations = useFormations(discipline);
  const index = formations.findIndex((candidate) => candidate.code === code);
  const formation = formations[index];

  if (formations.length === 0) {
    return (
      <Screen title="Formation">
        <PoolUnavailable skeleton={<FormationSkeleton />} />
      </Screen>
    );
  }
  if (!formation)
    return <NotFoundScreen message={`That code is not in the ${DISCIPLINE_LABELS[discipline]} dive pool.`} />;

  const showNeighbor = (offset: number): void =>
    router.setParams({ code: formations.at((index + offset) % formations.length)?.code });
  return (
    <Screen
      title={getFormationTitle(formation)}
      actions={
        <>
          <IconButton icon={ChevronUp} accessibilityLabel="Previous formation" onPress={() => showNeighbor(-1)} />
          <IconButton icon={ChevronDown} accessibilityLabel="Next formation" onPress={() => showNeighbor(1)} />
        </>
      }
    >
      <DisableFullScreenBackSwipe />
      <FormationHeading formation={formation} />
      <FormationStudy formation={formation} />
      <FormationTimes discipline={discipline} code={code} />
      <FormationClasses formation={formation} />
      <FormationItems formation={formation} />
    </Screen>
  );
}
