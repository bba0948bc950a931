import type { ReactElement } from "react";
import type { Discipline } from "../../../api/types";
import { RowGroup } from "../../../components/RowGroup";
import { Sheet } from "../../../components/Sheet";
import { StepperRow } from "../../../components/StepperRow";
import { SwitchRow } from "../../../components/SwitchRow";
import { MySlotRow } from "../../formations/components/MySlotRow";
import { WORKING_TIMES_SEC } from "../../timer/core/TimerSession";
import { MAX_TARGET_SCORE, MIN_TARGET_SCORE } from "../core/rehearsalSettings";
import { useRehearsalSettings } from "../hooks/useRehearsalSettings";

interface SettingsSheetProps {
  discipline: Discipline;
  isOpen: boolean;
  onClose: () => void;
}

export function SettingsSheet({ discipline, ...sheet }: SettingsSheetProps): ReactElement {
  const { settings, updateSettings } = useRehearsalSettings();
  const targetScore = settings.targetScoreByDiscipline[discipline];
  const workingTimeSec = WORKING_TIMES_SEC[discipline].standard;

  return (
    <Sheet {...sheet} title="Rehearsal settings">
      <RowGroup>
        <StepperRow
          title="Target score"
          subtitle={`${(workingTimeSec / targetScore).toFixed(1)} s a point`}
          unit="points"
          value={targetScore}
          minimum={MIN_TARGET_SCORE}
          maximum={MAX_TARGET_SCORE}
          onChange={(value) =>
            updateSettings(({ targetScoreByDiscipline }) => ({
              targetScoreByDiscipline: { ...targetScoreByDiscipline, [discipline]: value },
            }))
          }
        />
        <SwitchRow
          title="Beat on each point"
          subtitle="A tap you can feel with your eyes closed"
          value={settings.hasHapticBeat}
          onChange={(hasHapticBeat) => updateSettings(() => ({ hasHapticBeat }))}
        />
        <SwitchRow
          title="Vertical blocks"
          subtitle="Fly over and under where a block allows it"
          value={settings.technique === "vertical"}
          onChange={(isVertical) => updateSettings(() => ({ technique: isVertical ? "vertical" : "onLevel" }))}
        />
      </RowGroup>
      <RowGroup>
        <MySlotRow discipline={discipline} />
      </RowGroup>
    </Sheet>
  );
}
