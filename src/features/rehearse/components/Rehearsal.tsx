import { useIsFocused } from "expo-router";
import { useKeepAwake } from "expo-keep-awake";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import type { FormationModel } from "../../../core/formations/types";
import { useDiagramOptions } from "../../formations/hooks/useDiagramOptions";
import { WORKING_TIMES_SEC } from "../../timer/core/TimerSession";
import { paceDive } from "../core/pacing";
import type { RehearsalRound } from "../core/parseRehearsalParameters";
import { useDivePlan } from "../hooks/useDivePlan";
import { useRehearsalSettings } from "../hooks/useRehearsalSettings";
import { RehearsalPlayer, type PlayerControls } from "./RehearsalPlayer";
import { RehearsalSkeleton } from "./RehearsalSkeleton";

interface RehearsalProps extends PlayerControls {
  round: RehearsalRound;
  formations: FormationModel[];
}

/** A screen stays mounted under the next one, so the lock has its own component. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function Rehearsal({ round, formations, ...controls }: RehearsalProps): ReactElement {
  const { discipline, codes } = round;
  const isFocused = useIsFocused();
  const { highlightedSlot, isMirrored } = useDiagramOptions(discipline);
  const { settings, isLoading } = useRehearsalSettings();
  const plan = useDivePlan(formations, settings.technique, isMirrored);
  const targetScore = settings.targetScoreByDiscipline[discipline];
  const workingTimeMs = WORKING_TIMES_SEC[discipline].standard * 1000;
  const timeline = useMemo(
    () => plan && paceDive(plan, { targetScore, workingTimeMs }),
    [plan, targetScore, workingTimeMs],
  );

  return (
    <>
      {isFocused && <KeepAwake />}
      {timeline && !isLoading ? (
        <RehearsalPlayer
          {...controls}
          dive={{ timeline, discipline, codes, flyer: highlightedSlot }}
          hasHapticBeat={settings.hasHapticBeat}
        />
      ) : (
        <View className="p-4">
          <RehearsalSkeleton />
        </View>
      )}
    </>
  );
}
