import { useMemo } from "react";
import type { Discipline } from "../../../api/types";
import { usePreferences } from "../../../services/usePreferences";

export interface UserDiagramOptions {
  /** The user's slot index in the discipline, if they have chosen one. */
  highlightedSlot: number | undefined;
  isMirrored: boolean;
}

/** The user's slot and mirror setting, to spread into a diagram's props. */
export function useDiagramOptions(discipline: Discipline): UserDiagramOptions {
  const [{ slotIndexByDiscipline, isMirrored }] = usePreferences();
  const highlightedSlot = slotIndexByDiscipline[discipline];
  return useMemo(() => ({ highlightedSlot, isMirrored }), [highlightedSlot, isMirrored]);
}
