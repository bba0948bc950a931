import type { Discipline, TechniqueName } from "../../../core/formations/types";

export const MIN_TARGET_SCORE = 3;
export const MAX_TARGET_SCORE = 60;

export interface RehearsalSettings {
  targetScoreByDiscipline: Record<Discipline, number>;
  technique: TechniqueName;
  hasHapticBeat: boolean;
}

export const DEFAULT_REHEARSAL_SETTINGS: RehearsalSettings = {
  targetScoreByDiscipline: { "4way": 12, "8way": 12 },
  technique: "onLevel",
  hasHapticBeat: true,
};
