import type { Discipline } from "../../../api/types";
import { usePreferences } from "../../../services/usePreferences";

/** Returns the function that saves the user's slot in `discipline`. An undefined `slotIndex` clears it. */
export function useSaveSlot(discipline: Discipline): (slotIndex: number | undefined) => void {
  const [{ slotIndexByDiscipline }, savePreferences] = usePreferences();
  return (slotIndex) =>
    savePreferences({ slotIndexByDiscipline: { ...slotIndexByDiscipline, [discipline]: slotIndex } });
}
