import type { ReactElement } from "react";
import type { Discipline } from "../../../api/types";
import { OptionSheet } from "../../../components/OptionSheet";
import { DISCIPLINE_LABELS } from "../../../core/disciplines";
import { getSlots } from "../../../core/formations/slots";
import { useDiagramOptions } from "../hooks/useDiagramOptions";
import { useSaveSlot } from "../hooks/useSaveSlot";

interface SlotSheetProps {
  discipline: Discipline;
  isOpen: boolean;
  onClose: () => void;
}

/** Chooses and saves the user's slot in `discipline`. */
export function SlotSheet({ discipline, ...sheet }: SlotSheetProps): ReactElement {
  const { highlightedSlot } = useDiagramOptions(discipline);
  const saveSlot = useSaveSlot(discipline);
  const slotOptions = getSlots(discipline).map(({ name }, value) => ({ label: name, value }));
  return (
    <OptionSheet<number | undefined>
      {...sheet}
      title={`My ${DISCIPLINE_LABELS[discipline]} slot`}
      options={[...slotOptions, { label: "No slot", value: undefined }]}
      value={highlightedSlot}
      onChange={saveSlot}
    />
  );
}
